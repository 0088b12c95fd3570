import type { NavigatorScreenParams } from '@react-navigation/native';
import type { TerminalPurpose } from '@sidedesk/protocol';
import type { CiRoutes } from '@/features/ci/routes';
import type { ComputerRoutes } from '@/features/computers/routes';
import type { FileRoutes } from '@/features/files/routes';
import type { GitRoutes } from '@/features/git/routes';
import type { NotificationRoutes } from '@/features/notifications/routes';
import type { PairingRoutes } from '@/features/pairing/routes';
import type { ProcessRoutes } from '@/features/processes/routes';
import type { SessionRoutes } from '@/features/sessions/routes';
import type { SubscriptionRoutes } from '@/features/subscription/routes';

export type TabRoutes = {
    Agents: undefined;
    Terminal: { purpose?: TerminalPurpose; terminalId?: string } | undefined;
    Git: undefined;
    Files: undefined;
    More: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & PairingRoutes &
    ComputerRoutes &
    SubscriptionRoutes &
    CiRoutes &
    FileRoutes &
    GitRoutes &
    ProcessRoutes &
    NotificationRoutes &
    SessionRoutes;

declare global {
    namespace ReactNavigation {
        // This is how React Navigation types `useNavigation`.
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends StackRoutes {}
    }
}
