import { generateRandomId, type PushData } from '@sidedesk/protocol';
import { EventEmitter } from 'eventemitter3';
import type { DisplayedNotification } from '@/features/notifications/notifier';
import type { Push } from '@/features/notifications/push';
import type { AppServices } from '@/services';

const STORAGE_KEY = 'fakePushToken';
const NOTIFICATION_ID_PREFIX = 'push-';

export interface FakePush extends Push {
    /** Displays the pushes that the fake push sender at `serverUrl` has queued for this device. */
    deliverPushes(serverUrl: string): Promise<void>;
}

/** Like a real push, a fake one has the server's text and no actions. */
export function createFakePush({
    crypto,
    lifecycle,
    notifier,
    preferenceStorage,
}: Pick<AppServices, 'crypto' | 'lifecycle' | 'notifier' | 'preferenceStorage'>): FakePush {
    const emitter = new EventEmitter<{ receive: [DisplayedNotification]; tap: [DisplayedNotification] }>();
    notifier.onResponse((response) => {
        if (response.id.startsWith(NOTIFICATION_ID_PREFIX)) {
            emitter.emit('tap', response);
        }
    });

    async function registerDevice(): Promise<string> {
        const pushToken = (await preferenceStorage.getItem(STORAGE_KEY)) ?? generateRandomId(crypto);
        await preferenceStorage.setItem(STORAGE_KEY, pushToken);
        return pushToken;
    }

    async function deliverPushes(serverUrl: string): Promise<void> {
        const response = await fetch(`${serverUrl}/fake-pushes/${await registerDevice()}`);
        const messages = (await response.json()) as { title: string; body: string; data: PushData }[];
        for (const { title, body, data } of messages) {
            const id = NOTIFICATION_ID_PREFIX + generateRandomId(crypto);
            await notifier.displayNotification({ id, title, body, data });
            if (lifecycle.isForeground()) {
                emitter.emit('receive', { id, data });
            }
        }
    }

    return {
        isAvailable: true,
        registerDevice,
        deliverPushes,
        onReceive: (listener) => void emitter.on('receive', listener),
        onTap: (listener) => void emitter.on('tap', listener),
    };
}
