import type { CryptoProvider, StandardWebSocket } from '@sidedesk/protocol';

/** What the client needs from the platform that it runs on. */
export interface ClientEnvironment {
    crypto: CryptoProvider;
    createWebSocket: (url: string) => StandardWebSocket;
}

/** The keys of one pairing, in hex. */
export interface PairingKeys {
    devicePrivateKey: string;
    devicePublicKey: string;
    daemonPublicKey: string;
}
