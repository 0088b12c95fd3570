import { spawn } from 'node:child_process';

/** `read` returns when the daemon's end of the pipe closes, which also happens when the daemon is killed. */
const REAPER_SCRIPT = 'read -r _; pkill -HUP -s "$1" && sleep 1 && pkill -KILL -s "$1"';

/**
 * Ends what is left of the process session `sessionId` when the returned function is called or the daemon dies. This
 * reaches processes that ignore a hangup or have lost their parent. Only Linux can select processes by session.
 */
export function startSessionReaper(sessionId: number): () => Promise<void> {
    if (process.platform !== 'linux') {
        return () => Promise.resolve();
    }
    const reaper = spawn('/bin/sh', ['-c', REAPER_SCRIPT, 'sidedesk-reaper', String(sessionId)], {
        detached: true,
        stdio: ['pipe', 'ignore', 'ignore'],
    });
    const exited = new Promise((resolve) => reaper.on('exit', resolve).on('error', resolve));
    return async () => {
        reaper.stdin.destroy();
        await exited;
    };
}
