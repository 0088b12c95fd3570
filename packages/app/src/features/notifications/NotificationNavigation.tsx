export function NotificationNavigation(): null {
    return null;
}
