import type { MethodName, ReplyFrame, RequestFrame } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import { isDiskFullError } from '../systemErrors';

const RETENTION_MS = 24 * 60 * 60 * 1000;

/** A user needs these to free space, and repeating one after a crash is harmless. */
const METHODS_ALLOWED_ON_FULL_DISK: string[] = [
    'term.open',
    'term.close',
    'proc.stop',
    'proc.devServer.stop',
] satisfies MethodName[];

/** Applies each mutation once, by device and request id, and repeats its reply to a resend. */
export class MutationLog {
    /** Those of running mutations, and those that a full disk kept out of the database. */
    private readonly unstoredReplies = new Map<string, Promise<ReplyFrame>>();

    constructor(private readonly context: Pick<DaemonContext, 'database' | 'getTime' | 'logger'>) {}

    async runOnce(
        deviceId: string,
        { id: requestId, name }: RequestFrame,
        runMutation: () => Promise<ReplyFrame>,
    ): Promise<ReplyFrame> {
        const key = `${deviceId}/${requestId}`;
        const earlierReply = this.unstoredReplies.get(key) ?? this.findStoredReply(deviceId, requestId);
        if (earlierReply) {
            return earlierReply;
        }

        try {
            // Recorded before it runs: after a crash, a resend must not repeat an effect that may have happened.
            this.storeRequest(deviceId, requestId);
        } catch (error) {
            if (!isDiskFullError(error) || !METHODS_ALLOWED_ON_FULL_DISK.includes(name)) {
                throw error;
            }
        }
        const replyPromise = runMutation();
        this.unstoredReplies.set(key, replyPromise);
        const reply = await replyPromise;
        if (this.storeReply(deviceId, reply)) {
            this.unstoredReplies.delete(key);
        }
        return reply;
    }

    private storeRequest(deviceId: string, requestId: string): void {
        const { database, getTime } = this.context;
        database.prepare('DELETE FROM mutations WHERE received_at < ?').run(getTime() - RETENTION_MS);
        database
            .prepare('INSERT INTO mutations (device_id, request_id, received_at) VALUES (?, ?, ?)')
            .run(deviceId, requestId, getTime());
    }

    /** Returns whether it was stored. It never throws: an error would make the user repeat a mutation that succeeded. */
    private storeReply(deviceId: string, reply: ReplyFrame): boolean {
        try {
            const { changes } = this.context.database
                .prepare('UPDATE mutations SET reply_json = ? WHERE device_id = ? AND request_id = ?')
                .run(JSON.stringify(reply), deviceId, reply.id);
            return changes > 0;
        } catch (error) {
            this.context.logger.error({ err: error }, 'Cannot store the reply to a mutation');
            return false;
        }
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
