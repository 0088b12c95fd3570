import type { ScreenTable } from '@/navigation/screenTable';
import { FileScreen } from './FileScreen';
import type { FileRoutes } from './routes';

export const fileScreens: ScreenTable<FileRoutes> = { File: FileScreen };
