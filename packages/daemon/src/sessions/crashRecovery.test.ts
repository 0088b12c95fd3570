import { startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { connectClient, createClient, waitForStatus } from '@sidedesk/harness/testClient';
import { installFakeAgentAs } from '@sidedesk/harness/testHome';
import { completePairing } from '@sidedesk/harness/testPairing';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';
import { readProcessStartTime } from '../system/processTree';

async function startKillableSession(prompt) {
    const daemon = await startDaemonProcess();
    installFakeAgentAs(daemon.home, 'gemini');
    const client = await connectClient(createClient((await completePairing(daemon)).keys, daemon.address));
    async function killAndRestartDaemon() {
        daemon.cli.child.kill('SIGKILL');
        await Promise.all([daemon.cli.exited, waitForStatus(client, 'unreachable')]);
        await startDaemonProcess(daemon.home, daemon.address.port);
        await connectClient(client);
    }
    return { session: await startSession({ daemon, client }, prompt, 'gemini'), killAndRestartDaemon };
}

it('expires a pending question', async () => {
    const { session, killAndRestartDaemon } = await startKillableSession('/ask ls');
    await session.waitForQuestion();

    await killAndRestartDaemon();

    const record = (await session.readContents()).find(({ role }) => role === 'question');
    expect(record.question.resolution).toEqual({ state: 'expired' });
});

it('marks an acknowledged message that the agent never received as failed', async () => {
    const { session, killAndRestartDaemon } = await startKillableSession('/work 600000');
    await session.sendMessage('queued text');

    await killAndRestartDaemon();

    expect(await session.readContents()).toContainEqual(
        expect.objectContaining({ text: 'queued text', delivery: 'failed' }),
    );
});

it('ends an agent that outlived the daemon', async () => {
    const { session, killAndRestartDaemon } = await startKillableSession('/pid');
    await session.waitForState('idle');
    const agentPid = Number((await session.readContents()).at(-1).text);
    await session.sendMessage('/ask-and-continue ls');
    await session.chooseOption('allow');

    await killAndRestartDaemon();

    await expect.poll(() => readProcessStartTime(agentPid)).toBeUndefined();
});
