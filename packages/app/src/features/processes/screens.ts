import type { ScreenTable } from '@/navigation/screenTable';
import type { ProcessRoutes } from './routes';

export const processScreens: ScreenTable<ProcessRoutes> = { Processes: () => null };
