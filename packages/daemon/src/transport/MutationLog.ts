import type { ReplyFrame } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';

const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Applies each mutation once, by device and request id, and repeats its reply to a resend. */
export class MutationLog {
    private readonly runningMutations = new Map<string, Promise<ReplyFrame>>();

    constructor(private readonly context: Pick<DaemonContext, 'database' | 'getTime'>) {}

    async runOnce(deviceId: string, requestId: string, runMutation: () => Promise<ReplyFrame>): Promise<ReplyFrame> {
        const { database, getTime } = this.context;
        const key = `${deviceId}/${requestId}`;
        const earlierReply = this.runningMutations.get(key) ?? this.findStoredReply(deviceId, requestId);
        if (earlierReply) {
            return earlierReply;
        }

        database.prepare('DELETE FROM mutations WHERE received_at < ?').run(getTime() - RETENTION_MS);
        // Recorded before it runs: after a crash, a resend must not repeat an effect that may have happened.
        database
            .prepare('INSERT INTO mutations (device_id, request_id, received_at) VALUES (?, ?, ?)')
            .run(deviceId, requestId, getTime());
        const replyPromise = runMutation();
        this.runningMutations.set(key, replyPromise);
        const reply = await replyPromise;
        this.runningMutations.delete(key);
        database
            .prepare('UPDATE mutations SET reply_json = ? WHERE device_id = ? AND request_id = ?')
            .run(JSON.stringify(reply), deviceId, requestId);
        return reply;
    }

    private findStoredReply(deviceId: string, requestId: string): ReplyFrame | undefined {
        const replyJson = this.context.database
            .prepare<string[], string | null>('SELECT reply_json FROM mutations WHERE device_id = ? AND request_id = ?')
            .pluck()
            .get(deviceId, requestId);
        if (replyJson === null) {
            const message = `The daemon stopped during request "${requestId}"`;
            return { type: 'error', id: requestId, code: 'outcome_unknown', message };
        }
        return replyJson === undefined ? undefined : (JSON.parse(replyJson) as ReplyFrame);
    }
}
