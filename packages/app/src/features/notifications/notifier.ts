export type NotificationAction = 'allow' | 'deny' | 'reply';

/** iOS needs every combination of actions registered in advance. */
export const ACTIONS_BY_CATEGORY = {
    allowDenyReply: ['allow', 'deny', 'reply'],
    denyReply: ['deny', 'reply'],
    reply: ['reply'],
} satisfies Record<string, NotificationAction[]>;
export type NotificationCategory = keyof typeof ACTIONS_BY_CATEGORY;

/** A local notification or a push, as the system reports it. `data` is not validated. */
export interface DisplayedNotification {
    id: string;
    data?: unknown;
}

export interface LocalNotification extends DisplayedNotification {
    title: string;
    subtitle?: string;
    body: string;
    /** Follows `body` only where the system hides it on a locked screen. */
    command?: string;
    category?: NotificationCategory;
    data?: Record<string, string>;
}

export interface NotificationResponse extends DisplayedNotification {
    /** Omitted for a tap on the notification itself. */
    action?: NotificationAction;
    replyText?: string;
}

/** The system's notifications. */
export interface Notifier {
    hasPermission(): Promise<boolean>;
    /** Resolves when the user has decided. */
    requestPermission(): Promise<void>;
    displayNotification(notification: LocalNotification): Promise<void>;
    listNotifications(): Promise<DisplayedNotification[]>;
    cancelNotification(notificationId: string): Promise<void>;
    /** Subscribe at startup. The response that launched the app can be reported twice. */
    onResponse(listener: (response: NotificationResponse) => void): void;
}

/** Keeps the process and its sockets running in the background. It can be started only in the foreground. */
export interface ForegroundService {
    start(): Promise<void>;
    stop(): Promise<void>;
}

export interface UnlockPrompt {
    title: string;
    description?: string;
}
