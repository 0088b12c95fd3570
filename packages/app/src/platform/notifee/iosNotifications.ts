import notifee, { type IOSNotificationCategoryAction, IOSShowPreviewsSetting } from '@notifee/react-native';
import {
    ACTIONS_BY_CATEGORY,
    type LocalNotification,
    type NotificationAction,
} from '@/features/notifications/notifier';
import { notificationStrings } from '@/strings/notifications';

function createAction(action: NotificationAction): IOSNotificationCategoryAction {
    return {
        id: action,
        title: notificationStrings.actions[action],
        authenticationRequired: true,
        // The unlock prompt needs the app in the foreground.
        foreground: true,
        ...(action === 'reply' && {
            input: { placeholderText: notificationStrings.replyPlaceholder, buttonText: notificationStrings.send },
        }),
    };
}

export function registerIosCategories(): Promise<void> {
    return notifee.setNotificationCategories(
        Object.entries(ACTIONS_BY_CATEGORY).map(([id, actions]) => ({ id, actions: actions.map(createAction) })),
    );
}

/** Includes the command, and offers Allow, only while the Show Previews setting hides it on a locked screen. */
export async function displayIosNotification(notification: LocalNotification): Promise<void> {
    const { id, title, subtitle, body, command, category, data = {} } = notification;
    const { showPreviews } = (await notifee.getNotificationSettings()).ios;
    const isHiddenWhileLocked =
        showPreviews === IOSShowPreviewsSetting.WHEN_AUTHENTICATED || showPreviews === IOSShowPreviewsSetting.NEVER;
    const categoryId = category === 'allowDenyReply' && !isHiddenWhileLocked ? 'denyReply' : category;
    await notifee.displayNotification({
        id,
        data,
        title,
        subtitle,
        body: command !== undefined && isHiddenWhileLocked ? `${body}\n${command}` : body,
        ios: { sound: 'default', ...(categoryId && { categoryId }) },
    });
}
