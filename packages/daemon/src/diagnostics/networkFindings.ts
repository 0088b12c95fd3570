import { once } from 'node:events';
import { createServer } from 'node:net';
import { formatAddress, type NetworkAddress } from '@sidedesk/protocol';
import type { RelayStatus } from '../relay/RelayLink';
import { describeListenError } from '../transport/describeListenError';
import type { AdvertiserState } from '../transport/mdnsAdvertiser';
import type { Finding } from './finding';

const NO_NETWORK_REMEDY = 'Connect this computer to Wi-Fi or Ethernet.';
const LOOPBACK_HOST_PATTERN = /^(127\.|::1$|localhost$)/;

/** For a daemon that is not running: whether it could listen. */
export async function checkPort(port: number, host?: string): Promise<Finding> {
    const server = createServer((socket) => socket.destroy());
    try {
        await once(server.listen(port, host), 'listening');
        return { summary: `${port} is free` };
    } catch (error) {
        return { summary: `cannot listen on ${port}`, remedy: describeListenError(error, port, host) };
    } finally {
        server.close();
    }
}

export function describeListener(addresses: NetworkAddress[]): Finding {
    if (addresses.length === 0) {
        return { summary: 'this computer has no network address', remedy: NO_NETWORK_REMEDY };
    }
    const summary = `listening at ${addresses.map(formatAddress).join(', ')}`;
    return addresses.every(({ host }) => LOOPBACK_HOST_PATTERN.test(host))
        ? { summary, remedy: 'A phone on your network cannot reach this address. Start Sidedesk without --host.' }
        : { summary };
}

export function describeDiscovery(state: AdvertiserState | 'off', addresses: NetworkAddress[]): Finding {
    const remedy =
        'Connect to a network, allow Node.js to use it (UDP port 5353; "Local Network" on macOS) and restart Sidedesk. Or enter the address on your phone.';
    switch (state) {
        case 'announced':
            // The responder also succeeds without a network, and announces when one appears.
            return addresses.length > 0
                ? { summary: 'announced on the local network (mDNS)' }
                : { summary: 'waiting for a network (mDNS)', remedy: NO_NETWORK_REMEDY };
        case 'off':
            return { summary: 'off (--no-mdns), so enter the address on your phone' };
        case 'starting':
            return { summary: 'not announced yet (mDNS)', remedy: `Wait a few seconds. If this stays: ${remedy}` };
        case 'failed':
            return { summary: 'the announcement failed (mDNS)', remedy };
    }
}

export function describeRelay({ serverUrl, isConnected, failureCode }: RelayStatus): Finding {
    if (isConnected) {
        return { summary: `connected to ${serverUrl}` };
    }
    if (!failureCode) {
        return { summary: `connecting to ${serverUrl}` };
    }
    return {
        summary: `not connected to ${serverUrl} (${failureCode})`,
        remedy: 'Check the internet connection, and that no firewall or VPN blocks that server. Sidedesk keeps trying.',
    };
}
