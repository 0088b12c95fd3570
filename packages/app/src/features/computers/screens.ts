import type { ScreenTable } from '@/navigation/screenTable';
import { ComputerScreen } from './ComputerScreen';
import { ComputersScreen } from './ComputersScreen';
import type { ComputerRoutes } from './routes';

export const computerScreens: ScreenTable<ComputerRoutes> = {
    Computers: ComputersScreen,
    Computer: ComputerScreen,
};
