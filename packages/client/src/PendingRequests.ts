import { methods, type MethodName, ProtocolError, type ReplyFrame, type RequestFrame } from '@sidedesk/protocol';

/** How long after a drop an unanswered mutation may still be resent. Later, it would surprise the user. */
export const MUTATION_RESEND_TIMEOUT_MS = 60_000;

interface PendingRequest {
    frame: RequestFrame & { name: MethodName };
    resolve: (body: unknown) => void;
    reject: (error: ProtocolError) => void;
}

/** The requests that were sent and have no reply yet. */
export class PendingRequests {
    private readonly requests = new Map<string, PendingRequest>();
    private resendDeadline = Infinity;
    private resendTimer?: ReturnType<typeof setTimeout>;

    hasRequests(): boolean {
        return this.requests.size > 0;
    }

    waitForReply(frame: PendingRequest['frame']): Promise<unknown> {
        return new Promise((resolve, reject) => this.requests.set(frame.id, { frame, resolve, reject }));
    }

    handleReply(reply: ReplyFrame): void {
        const request = this.requests.get(reply.id);
        this.requests.delete(reply.id);
        if (reply.type === 'response') {
            request?.resolve(reply.body);
        } else {
            request?.reject(new ProtocolError(reply.code, reply.message));
        }
    }

    /** Rejects the queries, and keeps the mutations for `takeFramesToResend`. */
    handleDisconnection(): void {
        for (const { frame } of this.requests.values()) {
            if (methods[frame.name].kind === 'query') {
                const message = `The connection dropped during "${frame.name}"`;
                this.handleReply({ type: 'error', id: frame.id, code: 'unreachable', message });
            }
        }
        this.resendDeadline = Date.now() + MUTATION_RESEND_TIMEOUT_MS;
        this.resendTimer = setTimeout(() => this.rejectAll(), MUTATION_RESEND_TIMEOUT_MS);
    }

    takeFramesToResend(): RequestFrame[] {
        // The timer does not fire while the app is suspended.
        if (Date.now() > this.resendDeadline) {
            this.rejectAll();
        }
        clearTimeout(this.resendTimer);
        this.resendDeadline = Infinity;
        return [...this.requests.values()].map((request) => request.frame);
    }

    rejectAll(): void {
        clearTimeout(this.resendTimer);
        for (const { frame, reject } of this.requests.values()) {
            reject(new ProtocolError('outcome_unknown', `The connection ended before the reply to "${frame.name}"`));
        }
        this.requests.clear();
    }
}
