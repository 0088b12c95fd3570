import type { ScreenTable } from '@/navigation/screenTable';
import { AddDevServerScreen } from './AddDevServerScreen';
import { DevServerScreen } from './DevServerScreen';
import { ProcessesScreen } from './ProcessesScreen';
import type { ProcessRoutes } from './routes';

export const processScreens: ScreenTable<ProcessRoutes> = {
    Processes: ProcessesScreen,
    DevServer: DevServerScreen,
    AddDevServer: AddDevServerScreen,
};
