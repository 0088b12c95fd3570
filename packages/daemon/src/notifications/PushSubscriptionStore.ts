import type { PushSubscription } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

/** A device has a subscription while its push notifications are on. */
export class PushSubscriptionStore {
    constructor(private readonly database: Database) {}

    saveSubscription(deviceId: string, subscription: PushSubscription): void {
        this.database
            .prepare('INSERT OR REPLACE INTO push_subscriptions (device_id, subscription_json) VALUES (?, ?)')
            .run(deviceId, JSON.stringify(subscription));
    }

    deleteSubscription(deviceId: string): void {
        this.database.prepare('DELETE FROM push_subscriptions WHERE device_id = ?').run(deviceId);
    }

    listSubscriptions(): { deviceId: string; subscription: PushSubscription }[] {
        return this.database
            .prepare<[], { deviceId: string; json: string }>(
                'SELECT device_id AS deviceId, subscription_json AS json FROM push_subscriptions',
            )
            .all()
            .map(({ deviceId, json }) => ({ deviceId, subscription: JSON.parse(json) as PushSubscription }));
    }
}
