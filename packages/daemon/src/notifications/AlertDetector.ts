import { randomUUID } from 'node:crypto';
import { type AgentSession, isTurnInProgress, type Question } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { AlertDispatcher } from './AlertDispatcher';

/** Decides which changes of sessions and questions are alerts. */
export class AlertDetector {
    /** The last state of each session whose turn is in progress, by session id. */
    private readonly turnStates = new Map<string, AgentSession['state']>();
    /** By session id. */
    private readonly presenceTimers = new Map<string, NodeJS.Timeout>();

    constructor(
        private readonly context: DaemonContext,
        private readonly dispatcher: AlertDispatcher,
    ) {
        context.connections.onBroadcast('question', (question) => this.handleQuestion(question));
        context.connections.onBroadcast('session.update', (session) => this.handleSessionUpdate(session));
    }

    confirmPresence(sessionId: string): void {
        this.cancelPresenceCheck(sessionId);
        this.dispatcher.cancelAlerts((alert) => alert.sessionId === sessionId);
    }

    stop(): void {
        this.presenceTimers.forEach((timer) => clearTimeout(timer));
        this.dispatcher.cancelAlerts(() => true);
    }

    private handleQuestion({ id, sessionId, resolution }: Question): void {
        if (resolution.state === 'pending') {
            this.dispatcher.dispatchAlert({ id, kind: 'question', sessionId });
        } else {
            this.dispatcher.cancelAlerts((alert) => alert.id === id);
        }
    }

    private handleSessionUpdate(session: AgentSession): void {
        const { id: sessionId, state } = session;
        const previousState = this.turnStates.get(sessionId);
        if (isTurnInProgress(session)) {
            this.turnStates.set(sessionId, state);
            // The outcome of the previous turn is obsolete.
            this.cancelPresenceCheck(sessionId);
            this.dispatcher.cancelAlerts((alert) => alert.sessionId === sessionId && alert.kind !== 'question');
            return;
        }
        this.turnStates.delete(sessionId);
        if (previousState !== undefined && state === 'failed') {
            this.dispatcher.dispatchAlert({ id: randomUUID(), kind: 'failed', sessionId });
        } else if (previousState === 'running' && state === 'idle') {
            this.handleFinishedTurn(session);
        }
    }

    private handleFinishedTurn({ id: sessionId, isUnattended }: AgentSession): void {
        const dispatchAlert = (): void => {
            this.presenceTimers.delete(sessionId);
            this.dispatcher.dispatchAlert({ id: randomUUID(), kind: 'finished', sessionId });
        };
        if (isUnattended) {
            dispatchAlert();
        } else {
            const { connections, limits } = this.context;
            connections.broadcastEvent('presence.check', { sessionId });
            this.presenceTimers.set(sessionId, setTimeout(dispatchAlert, limits.alertAcknowledgementTimeoutMs));
        }
    }

    private cancelPresenceCheck(sessionId: string): void {
        clearTimeout(this.presenceTimers.get(sessionId));
        this.presenceTimers.delete(sessionId);
    }
}
