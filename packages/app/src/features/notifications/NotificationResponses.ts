import { createStore } from 'zustand';
import type { CoreRuntime } from '@/runtime/coreRuntime';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { findNotificationTarget } from './notificationTarget';
import type { NotificationResponse } from './notifier';
import { sendNotificationAnswer } from './sendNotificationAnswer';

const MAX_HANDLED_ID_COUNT = 20;

interface ResponseState {
    /** The session to open as soon as the navigator of `computer` is mounted. */
    destination?: { computer: PairedComputer; sessionId: string };
    /** An answer that was not delivered, until the user has dismissed the notice. */
    failure?: { error: unknown; isReply: boolean };
}

/** Handles taps, actions and replies, also when they arrive before any screen is mounted. */
export class NotificationResponses {
    readonly store = createStore<ResponseState>(() => ({}));

    constructor(private readonly runtime: CoreRuntime) {
        const { notifier, push } = runtime.services;
        notifier.onResponse((response) => void this.handleResponse(response));
        push.onTap((notification) => void this.handleResponse(notification));
        push.onReceive(({ data }) => findNotificationTarget(runtime.computers, data)?.computer?.resumeConnection());
    }

    private async handleResponse({ id, data, action, replyText: rawText = '' }: NotificationResponse): Promise<void> {
        const { computers, services } = this.runtime;
        await computers.waitUntilLoaded();
        const target = findNotificationTarget(computers, data);
        if (!target?.computer || !this.claimNotification(id)) {
            return;
        }
        const { computer, sessionId, questionId } = target;
        this.openSession(computer, sessionId);

        const replyText = rawText.trim();
        const isReply = action === 'reply';
        if (action === undefined || questionId === undefined || (isReply && replyText === '')) {
            return;
        }
        try {
            await sendNotificationAnswer(services, computer, { sessionId, questionId, action, replyText });
        } catch (error) {
            this.store.setState({ failure: { error, isReply } });
        }
    }

    /** False when a response to this notification was already handled, in this launch or an earlier one. */
    private claimNotification(notificationId: string): boolean {
        const { preferences } = this.runtime;
        const earlierIds = preferences.store.getState().handledNotificationIds;
        if (earlierIds.includes(notificationId)) {
            return false;
        }
        const handledNotificationIds = [notificationId, ...earlierIds].slice(0, MAX_HANDLED_ID_COUNT);
        // Even after a failed write, the daemon takes only one answer to a question.
        preferences.updateValues({ handledNotificationIds }).catch(() => undefined);
        return true;
    }

    private openSession(computer: PairedComputer, sessionId: string): void {
        const { account, computers } = this.runtime;
        if (account.store.getState().isEntitled) {
            // The selection changes at once. A failed write only loses it at the next launch.
            computers.selectComputer(computer).catch(() => undefined);
        }
        computer.resumeConnection();
        this.store.setState({ destination: { computer, sessionId } });
    }
}
