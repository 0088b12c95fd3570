import type { NavigatorScreenParams } from '@react-navigation/native';
import type { PairingRoutes } from '@/features/pairing/routes';
import type { SessionRoutes } from '@/features/sessions/routes';

export type TabRoutes = {
    Agents: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & PairingRoutes & SessionRoutes;

declare global {
    namespace ReactNavigation {
        // This is how React Navigation types `useNavigation`.
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends StackRoutes {}
    }
}
