import { isTurnInProgress } from '@sidedesk/protocol';
import type { Cleanup } from '../daemonContext';
import type { DeviceConnections } from '../transport/DeviceConnections';
import type { SleepInhibitor } from './SleepInhibitor';

/** A hung agent or an unanswered question must not keep the computer awake indefinitely. */
export const RUNNING_TIMEOUT_MS: number = 12 * 60 * 60_000;
export const WAITING_TIMEOUT_MS: number = 60 * 60_000;

/** Inhibits sleep while any session has a turn in progress. Each update of a session restarts its timeout. */
export function inhibitSleepDuringTurns(connections: DeviceConnections, inhibitor: SleepInhibitor): Cleanup {
    const timersBySessionId = new Map<string, NodeJS.Timeout>();

    function addSession(sessionId: string, timeoutMs: number): void {
        clearTimeout(timersBySessionId.get(sessionId));
        timersBySessionId.set(sessionId, setTimeout(() => removeSession(sessionId), timeoutMs).unref());
        inhibitor.inhibitSleep();
    }

    function removeSession(sessionId: string): void {
        clearTimeout(timersBySessionId.get(sessionId));
        timersBySessionId.delete(sessionId);
        if (timersBySessionId.size === 0) {
            inhibitor.allowSleep();
        }
    }

    connections.onBroadcast('session.update', (session) => {
        if (isTurnInProgress(session)) {
            addSession(session.id, session.state === 'waiting' ? WAITING_TIMEOUT_MS : RUNNING_TIMEOUT_MS);
        } else {
            removeSession(session.id);
        }
    });
    connections.onBroadcast('session.remove', ({ sessionId }) => removeSession(sessionId));
    return () => [...timersBySessionId.keys()].forEach(removeSession);
}
