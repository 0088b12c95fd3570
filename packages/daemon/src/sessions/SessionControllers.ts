import { SessionController } from './SessionController';
import type { SessionServices } from './sessionServices';

/** Creates each session's controller on first use. */
export class SessionControllers {
    private readonly controllers = new Map<string, SessionController>();

    constructor(private readonly services: SessionServices) {}

    getController(sessionId: string): SessionController {
        const controller = this.controllers.get(sessionId) ?? new SessionController(sessionId, this.services);
        this.controllers.set(sessionId, controller);
        return controller;
    }

    findController(sessionId: string): SessionController | undefined {
        return this.controllers.get(sessionId);
    }

    deleteSession(sessionId: string): void {
        this.controllers.get(sessionId)?.finishSession();
        this.controllers.delete(sessionId);
        this.services.sessionStore.deleteSession(sessionId);
    }

    /** Also called at the daemon's start, for the sessions that a crash left active. */
    stopSessions(): void {
        const sessionIds = new Set([
            ...this.services.sessionStore.listActiveSessions().map(({ id }) => id),
            // A crash can come after a message is stored and before its session becomes active.
            ...this.services.messageStore.listSessionIdsWithUnconfirmedMessages(),
        ]);
        sessionIds.forEach((sessionId) => this.getController(sessionId).handleDaemonStop());
        this.controllers.forEach((controller) => controller.agent.release());
    }
}
