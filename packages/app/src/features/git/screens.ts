import type { ScreenTable } from '@/navigation/screenTable';
import type { GitRoutes } from './routes';

export const gitScreens: ScreenTable<GitRoutes> = { Diff: () => null };
