import { networkInterfaces } from 'node:os';
import type { NetworkAddress } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RelayLinks, RelayStatus } from '../relay/RelayLinks';
import { DAEMON_VERSION } from '../version';

export interface DaemonStatus {
    computerName: string;
    fingerprint: string;
    version: string;
    pid: number;
    stateDirectory: string;
    /** What a user can type on a phone. */
    addresses: NetworkAddress[];
    /** Empty while remote access is off for every device. */
    relays: RelayStatus[];
}

export interface StatusControlHandlers {
    'status.get': () => DaemonStatus;
}

interface ListenerDescription {
    computerName: string;
    fingerprint: string;
    host?: string;
    port: number;
}

function listLanHosts(): string[] {
    return Object.values(networkInterfaces())
        .flatMap((addresses) => addresses ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
}

export function createStatusControlHandlers(
    { stateDirectory }: DaemonContext,
    { computerName, fingerprint, host, port }: ListenerDescription,
    relayLinks: RelayLinks,
): StatusControlHandlers {
    return {
        'status.get': () => ({
            computerName,
            fingerprint,
            version: DAEMON_VERSION,
            pid: process.pid,
            stateDirectory,
            addresses: (host ? [host] : listLanHosts()).map((listeningHost) => ({ host: listeningHost, port })),
            relays: relayLinks.listStatuses(),
        }),
    };
}
