import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addCleanup } from '@sidedesk/harness/cleanups';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { createTemporaryDirectory } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import pino from 'pino';
import { describe, expect, it, vi } from 'vitest';
import { DeviceConnections } from '../transport/DeviceConnections';
import { inhibitSleepDuringTurns, RUNNING_TIMEOUT_MS, WAITING_TIMEOUT_MS } from './inhibitSleepDuringTurns';
import { SleepInhibitor } from './SleepInhibitor';

/** An inhibitor program that keeps a lock file until its standard input closes. */
function createFakeProgram() {
    const lockPath = join(createTemporaryDirectory(), 'lock');
    return { command: ['/bin/sh', '-c', 'touch "$0"; cat; rm "$0"', lockPath], isLockHeld: () => existsSync(lockPath) };
}

function createInhibitor(commands) {
    const inhibitor = new SleepInhibitor(commands, process.env, pino({ enabled: false }));
    addCleanup(() => inhibitor.allowSleep());
    return inhibitor;
}

it('holds the lock from the start of a turn to its end', async () => {
    const { command, isLockHeld } = createFakeProgram();
    const session = await startSession(await startPairedDaemon({ inhibitorCommands: [command] }), '/ask ls');
    await waitUntil(isLockHeld);

    await session.chooseOption('allow');

    await expect.poll(isLockHeld).toBe(false);
});

it('tries the next program when one is missing or refused', async () => {
    const { command, isLockHeld } = createFakeProgram();

    createInhibitor([['/missing/program'], ['false'], command]).inhibitSleep();

    await expect.poll(isLockHeld).toBe(true);
});

it('reports that no program worked', async () => {
    const inhibitor = createInhibitor([['false']]);

    inhibitor.inhibitSleep();

    await expect.poll(() => inhibitor.getState()).toBe('failed');
});

describe('sleep', () => {
    function observeSessions() {
        vi.useFakeTimers();
        addCleanup(() => vi.useRealTimers());
        const connections = new DeviceConnections();
        const inhibitor = createInhibitor([['cat']]);
        inhibitSleepDuringTurns(connections, inhibitor);
        const setSessionState = (id, state) => connections.broadcastEvent('session.update', { id, state });
        return { connections, inhibitor, setSessionState };
    }

    it('stays inhibited while another session is running', () => {
        const { inhibitor, setSessionState } = observeSessions();
        setSessionState('first', 'running');
        setSessionState('second', 'running');

        setSessionState('first', 'idle');

        expect(inhibitor.getState()).toBe('inhibiting');
    });

    it('is allowed when the running session is deleted', () => {
        const { connections, inhibitor, setSessionState } = observeSessions();
        setSessionState('first', 'running');

        connections.broadcastEvent('session.remove', { sessionId: 'first' });

        expect(inhibitor.getState()).toBe('idle');
    });

    it.each([
        ['waiting', WAITING_TIMEOUT_MS],
        ['running', RUNNING_TIMEOUT_MS],
    ])('is allowed after the timeout of a %s session', (state, timeoutMs) => {
        const { inhibitor, setSessionState } = observeSessions();
        setSessionState('first', state);
        vi.advanceTimersByTime(timeoutMs - 1);
        expect(inhibitor.getState()).toBe('inhibiting');

        vi.advanceTimersByTime(1);

        expect(inhibitor.getState()).toBe('idle');
    });
});
