import { networkInterfaces } from 'node:os';
import type { NetworkAddress } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RelayStatus } from '../relay/RelayLink';
import type { RelayLinks } from '../relay/RelayLinks';
import type { Advertiser, AdvertiserState } from '../transport/mdnsAdvertiser';
import { DAEMON_VERSION } from '../version';

export interface DaemonStatus {
    computerName: string;
    fingerprint: string;
    version: string;
    pid: number;
    stateDirectory: string;
    /** What a user can type on a phone. */
    addresses: NetworkAddress[];
    advertiserState: AdvertiserState | 'off';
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
    advertiser?: Advertiser;
}

function listLanHosts(): string[] {
    return Object.values(networkInterfaces())
        .flatMap((addresses) => addresses ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
}

export function createStatusControlHandlers(
    { stateDirectory }: DaemonContext,
    { computerName, fingerprint, host, port, advertiser }: ListenerDescription,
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
            advertiserState: advertiser?.getState() ?? 'off',
            relays: relayLinks.listStatuses(),
        }),
    };
}
