import type { ScreenTable } from '@/navigation/screenTable';
import type { FileRoutes } from './routes';

export const fileScreens: ScreenTable<FileRoutes> = { File: () => null };
