import notifee, { AuthorizationStatus, type Event, type EventDetail, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ACTIONS_BY_CATEGORY, type NotificationResponse, type Notifier } from '@/features/notifications/notifier';
import { displayAndroidNotification } from './androidNotifications';
import { displayIosNotification, registerIosCategories } from './iosNotifications';

function observeResponses(onResponse: (response: NotificationResponse) => void): void {
    function handlePress({ notification, pressAction, input }: EventDetail): void {
        // When Android restores the app from Recents, it reports the old notification again, without `pressAction`.
        if (notification?.id !== undefined && pressAction) {
            const action = ACTIONS_BY_CATEGORY.allowDenyReply.find((candidate) => candidate === pressAction.id);
            onResponse({ id: notification.id, data: notification.data, action, replyText: input });
        }
    }

    function handleEvent({ type, detail }: Event): void {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
            handlePress(detail);
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(async (event) => handleEvent(event));
    // iOS queues the press that launched the app. Android may send its event before JavaScript runs.
    if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((initialPress) => handlePress(initialPress ?? {}));
    }
}

/** Call it once, while the entry module runs: Notifee keeps a single background handler. */
export function createNotifeeNotifier(): Notifier {
    const listeners: ((response: NotificationResponse) => void)[] = [];
    observeResponses((response) => listeners.forEach((listener) => listener(response)));
    if (Platform.OS === 'ios') {
        void registerIosCategories();
    }
    return {
        hasPermission: async () =>
            (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
        requestPermission: async () => {
            await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
        },
        displayNotification: Platform.OS === 'ios' ? displayIosNotification : displayAndroidNotification,
        listNotifications: async () =>
            (await notifee.getDisplayedNotifications()).flatMap(({ id, notification }) =>
                id === undefined ? [] : { id, data: notification.data },
            ),
        cancelNotification: (notificationId) => notifee.cancelDisplayedNotification(notificationId),
        onResponse: (listener) => void listeners.push(listener),
    };
}
