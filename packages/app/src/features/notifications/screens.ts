import type { ScreenTable } from '@/navigation/screenTable';
import type { NotificationRoutes } from './routes';

export const notificationScreens: ScreenTable<NotificationRoutes> = { Notifications: () => null };
