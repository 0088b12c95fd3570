import type { DaemonContext } from '../daemonContext';
import type { SleepInhibitor, SleepInhibitorState } from '../power/SleepInhibitor';
import type { ShellStatus } from '../system/LoginShell';

export interface DaemonControlHandlers {
    /** Replies before the daemon has stopped. */
    'daemon.stop': () => void;
    'shell.getStatus': () => Promise<ShellStatus>;
    'sleep.getState': () => SleepInhibitorState;
}

export function createDaemonControlHandlers(
    { loginShell }: DaemonContext,
    sleepInhibitor: SleepInhibitor,
    requestStop: () => void,
): DaemonControlHandlers {
    return {
        // Deferred, so that the reply is sent before the control socket closes.
        'daemon.stop': () => void setImmediate(requestStop),
        'shell.getStatus': () => loginShell.getStatus(),
        'sleep.getState': () => sleepInhibitor.getState(),
    };
}
