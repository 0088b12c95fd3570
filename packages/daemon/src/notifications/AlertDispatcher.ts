import { type Alert, getBackoffDelayMs, type PushSubscription } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { PushSubscriptionStore } from './PushSubscriptionStore';
import { requestPush } from './requestPush';

/** Outlasts the longest reconnection backoff. No device is notified of an older event. */
export const ALERT_LIFETIME_MS = 60_000;

interface Delivery {
    alert: Alert;
    expiresAt: number;
    /** The devices that have acknowledged the alert or were sent a push. */
    notifiedDeviceIds: Set<string>;
    pushTimer?: NodeJS.Timeout;
}

/** Delivers each alert to each device once: over its connection if it acknowledges in time, and otherwise as a push. */
export class AlertDispatcher {
    /** By alert id. */
    private readonly deliveries = new Map<string, Delivery>();

    constructor(
        private readonly context: DaemonContext,
        private readonly subscriptions: PushSubscriptionStore,
    ) {}

    dispatchAlert(alert: Alert): void {
        const { connections, getTime, limits } = this.context;
        const delivery: Delivery = { alert, expiresAt: getTime() + ALERT_LIFETIME_MS, notifiedDeviceIds: new Set() };
        this.deleteExpiredDeliveries();
        this.deliveries.set(alert.id, delivery);
        connections.broadcastEvent('alert.available', {});
        this.schedulePushes(delivery, limits.alertAcknowledgementTimeoutMs);
    }

    listUndeliveredAlerts(deviceId: string): Alert[] {
        this.deleteExpiredDeliveries();
        return [...this.deliveries.values()]
            .filter(({ notifiedDeviceIds }) => !notifiedDeviceIds.has(deviceId))
            .map(({ alert }) => alert);
    }

    acknowledgeAlert(alertId: string, deviceId: string): void {
        this.deliveries.get(alertId)?.notifiedDeviceIds.add(deviceId);
    }

    cancelAlerts(isMatch: (alert: Alert) => boolean): void {
        this.deleteDeliveries(({ alert }) => isMatch(alert));
    }

    private deleteExpiredDeliveries(): void {
        this.deleteDeliveries(({ expiresAt }) => expiresAt <= this.context.getTime());
    }

    private deleteDeliveries(isMatch: (delivery: Delivery) => boolean): void {
        for (const { alert, pushTimer } of [...this.deliveries.values()].filter(isMatch)) {
            clearTimeout(pushTimer);
            this.deliveries.delete(alert.id);
        }
    }

    private schedulePushes(delivery: Delivery, delayMs: number, failureCount = 0): void {
        const handleFailure = (error: unknown): void => {
            this.context.logger.warn({ err: error }, 'A push request failed');
            this.deleteExpiredDeliveries();
            if (this.deliveries.has(delivery.alert.id)) {
                this.schedulePushes(delivery, getBackoffDelayMs(failureCount), failureCount + 1);
            }
        };
        delivery.pushTimer = setTimeout(() => void this.sendPushes(delivery).catch(handleFailure), delayMs);
    }

    private async sendPushes(delivery: Delivery): Promise<void> {
        const requests = this.subscriptions
            .listSubscriptions()
            .map(({ deviceId, subscription }) => this.sendPush(delivery, deviceId, subscription));
        // A retry must not overlap another device's unfinished request.
        await Promise.allSettled(requests);
        await Promise.all(requests);
    }

    private async sendPush(
        { alert, notifiedDeviceIds }: Delivery,
        deviceId: string,
        subscription: PushSubscription,
    ): Promise<void> {
        if (notifiedDeviceIds.has(deviceId) || !subscription.alertKinds.includes(alert.kind)) {
            return;
        }
        if ((await requestPush(subscription, alert)) === 'sent') {
            notifiedDeviceIds.add(deviceId);
        } else {
            this.subscriptions.deleteSubscription(deviceId);
        }
    }
}
