import type { NetworkAddress } from '@sidedesk/protocol';
import type { ClientEnvironment, PairingKeys } from './clientEnvironment';

export type ConnectionMode = 'local' | 'relay';

export interface RelayRoute {
    serverUrl: string;
    computerId: string;
    sessionToken: string;
    relayToken: string;
}

export interface ComputerConnectionOptions {
    environment: ClientEnvironment;
    keys: PairingKeys;
    /** Read before each attempt. The addresses are tried in parallel. */
    getAddresses: () => NetworkAddress[];
    /** Read before each attempt. Without a route the server is never contacted. */
    getRelayRoute?: () => RelayRoute | undefined;
    /** Called when the relay refuses the account's session or entitlement. The refusal is not authenticated. */
    onAccountRefusal?: () => void;
}
