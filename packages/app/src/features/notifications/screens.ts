import type { ScreenTable } from '@/navigation/screenTable';
import { NotificationsScreen } from './NotificationsScreen';
import type { NotificationRoutes } from './routes';

export const notificationScreens: ScreenTable<NotificationRoutes> = { Notifications: NotificationsScreen };
