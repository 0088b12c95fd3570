import { rmSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { createHomeWithProfile, installFakeAgentAs } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import pino from 'pino';
import { expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from '../agents/builtInAgents';
import { LoginShell } from './LoginShell';

const logger = pino({ enabled: false });

/** A home whose shell prints a banner and then waits for `releaseShell`. */
function createBlockedHome() {
    const home = createHomeWithProfile('echo Welcome; while [ -e ~/blocked ]; do sleep 0.05; done');
    const flagPath = join(home.homeDirectory, 'blocked');
    writeFileSync(flagPath, '');
    return { home, releaseShell: () => rmSync(flagPath) };
}

it('serves requests while the shell is starting', async () => {
    const { client } = await startPairedDaemon({ home: createBlockedHome().home });

    expect((await client.sendRequest('share.list', {})).directories).toHaveLength(1);
});

it('starts an agent that is only on the PATH of a slow, noisy shell', async () => {
    const { home, releaseShell } = createBlockedHome();
    installFakeAgentAs(home, 'gemini');
    const sessionPromise = startSession(
        await startPairedDaemon({ home, agents: BUILT_IN_AGENTS }),
        '/say hi',
        'gemini',
    );

    releaseShell();

    expect(await (await sessionPromise).waitForState('idle')).toMatchObject({ agentName: 'Gemini CLI' });
});

it('reports a timeout and probes again on the next call', async () => {
    const { home, releaseShell } = createBlockedHome();
    const shell = new LoginShell(home.environment, 4000, logger);
    await expect(shell.getEnvironment()).rejects.toMatchObject({ code: 'shell_timeout' });

    releaseShell();

    expect((await shell.getEnvironment()).PATH).toContain(home.binDirectory);
});

it('keeps a multi-line value from a profile that reads standard input', async () => {
    const home = createHomeWithProfile("read line; export GREETING=$'one\\nTWO=2'");

    expect((await new LoginShell(home.environment, 30_000, logger).getEnvironment()).GREETING).toBe('one\nTWO=2');
});

it("uses the account's shell when SHELL is not set", () => {
    expect(new LoginShell({}, 30_000, logger).path).toBe(userInfo().shell);
});
