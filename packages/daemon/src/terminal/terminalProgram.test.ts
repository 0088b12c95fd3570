import { appendFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { basename, join } from 'node:path';
import { openShell, openTerminal } from '@sidedesk/harness/TestTerminal';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { createTestHome, writeFileWithParents } from '@sidedesk/harness/testHome';
import { expect, it } from 'vitest';

const REPORTING_SCRIPT = '#!/bin/sh\nbasename "$PWD"\nprintf "<%s>" "$@"\n';

/** `git` and the agent `helper` print the name of their directory and then their arguments. */
async function startReportingDaemon() {
    const terminalArguments = { agent: ['chat'], signIn: ['auth', 'login'] };
    const setup = await startPairedDaemon({
        agents: [{ ...createFakeAgent(), id: 'helper', command: 'helper', terminalArguments }],
    });
    for (const commandName of ['git', 'helper']) {
        writeFileWithParents(join(setup.daemon.home.binDirectory, commandName), REPORTING_SCRIPT, 0o755);
    }
    return setup;
}

/** The daemon ignores whichever path field the purpose does not have. */
function addPath(purpose, path) {
    return { ...purpose, workingDirectory: path, repositoryPath: path };
}

it.each([
    [{ type: 'agent', agentId: 'helper' }, 'corner-shop', '<chat>'],
    [{ type: 'signIn', agentId: 'helper' }, expect.stringMatching(/^sidedesk-/), '<auth><login>'],
    [{ type: 'pull' }, 'corner-shop', '<pull>'],
    [{ type: 'push', remote: '--force', refspec: 'a; $(b)' }, 'corner-shop', '<push><--><--force><a; $(b)>'],
])('runs the command for %j', async (purpose, expectedDirectoryName, expectedArguments) => {
    const { daemon, client } = await startReportingDaemon();

    const terminal = await openTerminal(client, addPath(purpose, daemon.home.projectDirectory));

    await expect.poll(() => terminal.listScreenLines().slice(0, 2)).toEqual([expectedDirectoryName, expectedArguments]);
});

it.each([
    { type: 'shell' },
    { type: 'agent', agentId: 'helper' },
    { type: 'pull' },
    { type: 'push', remote: 'origin', refspec: 'main' },
])('refuses the purpose $type outside the shared directories', async (purpose) => {
    const { daemon, client } = await startReportingDaemon();

    const opening = openTerminal(client, addPath(purpose, daemon.home.homeDirectory));

    await expect(opening).rejects.toMatchObject({ code: 'not_shared' });
});

it('refuses an agent that is not installed', async () => {
    const { client } = await startPairedDaemon();

    const opening = openTerminal(client, { type: 'signIn', agentId: 'missing' });

    await expect(opening).rejects.toMatchObject({ code: 'agent_not_installed' });
});

it("gives a shell the user's aliases", async () => {
    const home = createTestHome();
    appendFileSync(join(home.homeDirectory, '.bash_profile'), 'alias greet="echo hello"\n');
    const terminal = await openShell((await startPairedDaemon({ home })).client);

    await terminal.runCommand('greet');

    expect(terminal.listScreenLines()).toContain('hello');
});

it('describes this terminal, not the one that started the daemon', async () => {
    const home = createTestHome();
    const environment = { ...home.environment, TERM: 'screen', TMUX: 'outer' };
    const terminal = await openShell((await startPairedDaemon({ home, environment })).client);

    await terminal.runCommand('echo "$TERM,$COLORTERM,$TMUX"');

    expect(terminal.listScreenLines()).toContain('xterm-256color,truecolor,');
});

it("uses the account's login shell when SHELL is unset", async () => {
    const home = createTestHome();
    const environment = { HOME: home.homeDirectory, PATH: '/usr/bin:/bin' };
    const { client } = await startPairedDaemon({ home, environment });

    await openTerminal(client, { type: 'shell' });

    const { terminals } = await client.sendRequest('term.list', {});
    expect(terminals).toMatchObject([{ programName: basename(userInfo().shell) }]);
});
