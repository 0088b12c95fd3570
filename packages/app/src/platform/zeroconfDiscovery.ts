import { MDNS_SERVICE_TYPE } from '@sidedesk/protocol';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { DiscoveredComputer, Discovery } from '@/services';

/** A link-local IPv6 address needs a zone, which a WebSocket URL cannot hold. */
const LINK_LOCAL_PATTERN = /^fe80:|%/i;

function convertService({ name, txt, addresses, port }: Service): DiscoveredComputer {
    return {
        name: txt.name ?? name,
        fingerprint: txt.fingerprint ?? name,
        isPairing: txt.pairing === '1',
        addresses: addresses.filter((host) => !LINK_LOCAL_PATTERN.test(host)).map((host) => ({ host, port })),
    };
}

export const zeroconfDiscovery: Discovery = {
    startScan: ({ onComputersChange, onError }) => {
        const zeroconf = new Zeroconf();
        const computersByServiceName = new Map<string, DiscoveredComputer>();
        zeroconf.on('resolved', (service) => {
            computersByServiceName.set(service.name, convertService(service));
            onComputersChange([...computersByServiceName.values()]);
        });
        zeroconf.on('remove', (serviceName) => {
            computersByServiceName.delete(serviceName);
            onComputersChange([...computersByServiceName.values()]);
        });
        zeroconf.on('error', (error) => {
            // One service that fails to resolve does not stop the scan.
            if (!error.serviceName) {
                onError();
            }
        });
        zeroconf.scan({ type: MDNS_SERVICE_TYPE });
        return () => {
            zeroconf.stop();
            zeroconf.removeDeviceListeners();
        };
    },
};
