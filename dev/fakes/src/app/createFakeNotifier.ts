import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand';
import type { LocalNotification, NotificationResponse, Notifier } from '@/features/notifications/notifier';
import type { BackingStorage } from './fakeStorages';

const STORAGE_KEY = 'fakeNotifier';

type UserInput = Pick<NotificationResponse, 'action' | 'replyText'>;

interface FakeNotifierState {
    isPermitted: boolean;
    notifications: LocalNotification[];
    launchResponse?: NotificationResponse;
}

export interface FakeNotifier extends Notifier {
    store: StoreApi<FakeNotifierState>;
    setPermission(isPermitted: boolean): void;
    /** Without `input`, a tap on the notification itself. */
    pressNotification(notificationId: string, input?: UserInput): void;
    /** Like `pressNotification` while the app is not running: its next launch receives the response, twice. */
    pressBeforeLaunch(notificationId: string, input?: UserInput): void;
}

/** Like the system's notifications, it outlasts the app: its state is in `storage`. */
export function createFakeNotifier(storage: BackingStorage): FakeNotifier {
    const emitter = new EventEmitter<{ response: [NotificationResponse] }>();
    const storedState = JSON.parse(storage[STORAGE_KEY] ?? '{}') as Partial<FakeNotifierState>;
    const store = createStore<FakeNotifierState>(() => ({ isPermitted: true, notifications: [], ...storedState }));
    store.subscribe((state) => (storage[STORAGE_KEY] = JSON.stringify(state)));

    function removeNotification(notificationId: string): void {
        store.setState(({ notifications }) => ({
            notifications: notifications.filter(({ id }) => id !== notificationId),
        }));
    }

    function createResponse(notificationId: string, input?: UserInput): NotificationResponse {
        const notification = store.getState().notifications.find(({ id }) => id === notificationId);
        if (!notification) {
            throw new Error(`notificationId "${notificationId}" is not displayed`);
        }
        return { id: notificationId, data: notification.data, ...input };
    }

    const { launchResponse } = storedState;
    if (launchResponse) {
        store.setState({ launchResponse: undefined });
        queueMicrotask(() => {
            // Once as the initial notification, and once as a press event.
            emitter.emit('response', launchResponse);
            emitter.emit('response', launchResponse);
        });
    }

    return {
        store,
        hasPermission: async () => store.getState().isPermitted,
        requestPermission: async () => undefined,
        displayNotification: async (notification) => {
            if (store.getState().isPermitted) {
                store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
            }
        },
        listNotifications: async () => store.getState().notifications,
        cancelNotification: async (notificationId) => removeNotification(notificationId),
        onResponse: (listener) => void emitter.on('response', listener),
        setPermission: (isPermitted) => store.setState({ isPermitted }),
        pressNotification: (notificationId, input) => {
            emitter.emit('response', createResponse(notificationId, input));
            removeNotification(notificationId);
        },
        pressBeforeLaunch: (notificationId, input) => {
            store.setState({ launchResponse: createResponse(notificationId, input) });
            removeNotification(notificationId);
        },
    };
}
