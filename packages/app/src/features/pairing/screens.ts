import type { ScreenTable } from '@/navigation/screenTable';
import { ManualAddressScreen } from './ManualAddressScreen';
import { PairScreen } from './PairScreen';
import type { PairingRoutes } from './routes';
import { WelcomeScreen } from './WelcomeScreen';

export const pairingScreens: ScreenTable<PairingRoutes> = {
    Welcome: WelcomeScreen,
    ManualAddress: ManualAddressScreen,
    Pair: PairScreen,
};
