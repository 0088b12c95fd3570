import notifee, { type AndroidAction, AndroidImportance } from '@notifee/react-native';
import {
    ACTIONS_BY_CATEGORY,
    type ForegroundService,
    type LocalNotification,
    type NotificationAction,
} from '@/features/notifications/notifier';
import { notificationStrings } from '@/strings/notifications';
import { appTheme } from '@/theme/appTheme';

/** plugins/withAndroidNotifications.js adds the icon. Without a `pressAction`, a tap does not open the app. */
const COMMON_OPTIONS = {
    smallIcon: 'notification_icon',
    color: appTheme.colors.accent,
    pressAction: { id: 'default' },
};

/** On Android, Notifee parses a notification's text as HTML. */
function escapeHtml(text: string): string {
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function createAction(action: NotificationAction): AndroidAction {
    return {
        title: notificationStrings.actions[action],
        // The unlock prompt needs an activity.
        pressAction: { id: action, launchActivity: 'default' },
        ...(action === 'reply' && {
            input: { placeholder: notificationStrings.replyPlaceholder, allowGeneratedReplies: false },
        }),
    };
}

/** Omits the command, since by default Android shows even a private notification in full on the lock screen. */
export async function displayAndroidNotification(notification: LocalNotification): Promise<void> {
    const { id, title, subtitle, body, category, data = {} } = notification;
    const channelId = await notifee.createChannel({
        id: 'agents',
        name: notificationStrings.agentChannel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });
    await notifee.displayNotification({
        id,
        data,
        title: escapeHtml(title),
        subtitle: subtitle && escapeHtml(subtitle),
        body: escapeHtml(body),
        android: {
            ...COMMON_OPTIONS,
            channelId,
            importance: AndroidImportance.HIGH,
            showTimestamp: true,
            actions: category && ACTIONS_BY_CATEGORY[category].map(createAction),
        },
    });
}

export function createAndroidForegroundService(): ForegroundService {
    let endTask: (() => void) | undefined;
    // React Native runs timers in the background only while a task is pending, and the heartbeats need them.
    notifee.registerForegroundService(() => new Promise((resolve) => (endTask = resolve)));
    return {
        start: async () => {
            const channelId = await notifee.createChannel({
                id: 'connection',
                name: notificationStrings.connectionChannel,
                importance: AndroidImportance.LOW,
                badge: false,
            });
            await notifee.displayNotification({
                id: 'connection',
                title: notificationStrings.foregroundServiceTitle,
                android: { ...COMMON_OPTIONS, channelId, asForegroundService: true, ongoing: true, autoCancel: false },
            });
        },
        stop: async () => {
            await notifee.stopForegroundService();
            endTask?.();
        },
    };
}
