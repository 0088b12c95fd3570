import type { Alert } from '@sidedesk/protocol';
import type { CoreRuntime } from '@/runtime/coreRuntime';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { createAlertNotification } from './createAlertNotification';
import { findNotificationTarget, type NotificationTarget } from './notificationTarget';
import { TaskQueue } from './TaskQueue';

/** One session's chat, or without `sessionId` the Agents tab, which shows every question and state. */
export interface VisibleScreen {
    computer: PairedComputer;
    sessionId?: string;
}

/** Displays the computers' alerts as local notifications, and withdraws those that are obsolete. */
export class AlertPresenter {
    private visibleScreen?: VisibleScreen;

    constructor(private readonly runtime: CoreRuntime) {
        runtime.computers.onComputerAdded((computer) => this.observeComputer(computer));
        runtime.computers.onComputerRemoved(() => this.requestWithdrawal());
        runtime.services.lifecycle.onForegroundChange(() => this.requestWithdrawal());
    }

    setVisibleScreen(screen: VisibleScreen | undefined): void {
        this.visibleScreen = screen;
        this.requestWithdrawal();
    }

    private observeComputer(computer: PairedComputer): void {
        const { connection } = computer;
        // Overlapping runs would display an alert twice, or withdraw it before it is displayed.
        const queue = new TaskQueue();
        const queueWithdrawal = (): void => void queue.runTask(() => this.withdrawObsoleteNotifications());

        connection.onEvent('alert.available', () => void queue.runTask(() => this.receiveAlerts(computer)));
        connection.onHello(() => {
            // A user who has just opened the app sees there what happened meanwhile.
            const isSilent = this.runtime.services.lifecycle.isForeground();
            void queue.runTask(() => this.receiveAlerts(computer, { isSilent }));
            queueWithdrawal();
        });
        connection.onEvent('question', queueWithdrawal);
        connection.onEvent('presence.check', ({ sessionId }) => {
            if (this.isSessionVisible(computer, sessionId)) {
                connection.sendEvent('presence.confirm', { sessionId });
            }
        });
    }

    /** After a failure the alert stays unacknowledged, so the daemon pushes it. */
    private async receiveAlerts(computer: PairedComputer, { isSilent = false } = {}): Promise<void> {
        const { connection } = computer;
        const { alerts } = await connection.sendRequest('alert.list', {});
        for (const alert of alerts) {
            if (this.isSessionVisible(computer, alert.sessionId)) {
                connection.sendEvent('presence.confirm', { sessionId: alert.sessionId });
            } else if (!isSilent) {
                await this.displayAlert(computer, alert);
            }
            connection.sendEvent('alert.acknowledge', { alertId: alert.id });
        }
    }

    private async displayAlert(computer: PairedComputer, alert: Alert): Promise<void> {
        const { notifier } = this.runtime.services;
        const isEnabled = this.runtime.preferences.store.getState().alertKinds.includes(alert.kind);
        const notification = createAlertNotification(computer, alert);
        if (isEnabled && notification && (await notifier.hasPermission())) {
            await notifier.displayNotification(notification);
        }
    }

    private isSessionVisible(computer: PairedComputer, sessionId: string): boolean {
        const screen = this.getForegroundScreen();
        return screen?.computer === computer && (screen.sessionId === undefined || screen.sessionId === sessionId);
    }

    private getForegroundScreen(): VisibleScreen | undefined {
        return this.runtime.services.lifecycle.isForeground() ? this.visibleScreen : undefined;
    }

    /** After a failure the notifications stay until the next withdrawal. */
    private requestWithdrawal(): void {
        if (this.runtime.computers.store.getState().loadState === 'ready') {
            this.withdrawObsoleteNotifications().catch(() => undefined);
        }
    }

    private async withdrawObsoleteNotifications(): Promise<void> {
        const { notifier } = this.runtime.services;
        for (const { id, data } of await notifier.listNotifications()) {
            const target = findNotificationTarget(this.runtime.computers, data);
            if (target && this.isObsolete(target)) {
                await notifier.cancelNotification(id);
            }
        }
    }

    private isObsolete({ computer, kind, sessionId, questionId }: NotificationTarget): boolean {
        if (!computer || this.getForegroundScreen()?.sessionId === sessionId) {
            return true;
        }
        // The cached questions of a computer that is not connected may be older than the notification.
        if (kind !== 'question' || computer.connection.getStatus() !== 'connected') {
            return false;
        }
        const { pendingQuestions } = computer.overview.getState();
        return !pendingQuestions.some((question) =>
            questionId === undefined ? question.sessionId === sessionId : question.id === questionId,
        );
    }
}
