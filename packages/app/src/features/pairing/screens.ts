import type { ScreenTable } from '@/navigation/screenTable';
import { AddComputerScreen } from './AddComputerScreen';
import { ManualAddressScreen } from './ManualAddressScreen';
import { PairScreen } from './PairScreen';
import type { PairingRoutes } from './routes';
import { WelcomeScreen } from './WelcomeScreen';

export const pairingScreens: ScreenTable<PairingRoutes> = {
    Welcome: WelcomeScreen,
    AddComputer: AddComputerScreen,
    ManualAddress: ManualAddressScreen,
    Pair: PairScreen,
};
