import type { NetworkAddress } from '@sidedesk/protocol';

export type PairingRoutes = {
    Welcome: undefined;
    AddComputer: undefined;
    ManualAddress: undefined;
    Pair: { name: string; addresses: NetworkAddress[] };
};
