import { startDaemonProcess, startPairedDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { connectClient, waitForStatus } from '@sidedesk/harness/testClient';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';
import { openDatabase } from '../storage/openDatabase';
import { readProcessStartTime } from '../system/processTree';
import { MessageStore } from './MessageStore';

async function startKillableSession(prompt) {
    const { daemon, client } = await startPairedDaemonProcess();
    async function killAndRestartDaemon(changeStoredState?) {
        daemon.cli.child.kill('SIGKILL');
        await Promise.all([daemon.cli.exited, waitForStatus(client, 'unreachable')]);
        changeStoredState?.(daemon.home.stateDirectory);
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

it('marks a message as failed that was stored before its session became active', async () => {
    const { session, killAndRestartDaemon } = await startKillableSession('/say hi');
    await session.waitForState('idle');
    const content = { role: 'user', text: 'queued text', delivery: 'queued' };

    await killAndRestartDaemon((stateDirectory) => {
        const database = openDatabase(stateDirectory);
        new MessageStore(database).appendMessage({ id: 'message', sessionId: session.id, createdAt: 0, content });
        database.close();
    });

    expect(await session.readContents()).toContainEqual({ ...content, delivery: 'failed' });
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
