import type { ScreenTable } from '@/navigation/screenTable';
import type { CiRoutes } from './routes';

export const ciScreens: ScreenTable<CiRoutes> = { Pipelines: () => null };
