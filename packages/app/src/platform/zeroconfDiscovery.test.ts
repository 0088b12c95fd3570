import Zeroconf from 'react-native-zeroconf';
import { zeroconfDiscovery } from './zeroconfDiscovery';

jest.mock('react-native-zeroconf', () => {
    const { EventEmitter } = require('node:events');
    return class MockZeroconf extends EventEmitter {
        scan(options) {
            MockZeroconf.lastScan = { zeroconf: this, options };
        }
    };
});

const SERVICE = {
    name: 'sidedesk-ab',
    port: 7420,
    addresses: ['192.0.2.1', 'fe80::1%en0'],
    txt: { name: 'Studio', fingerprint: 'ab', pairing: '1' },
};

function startScan() {
    const listener = { onComputersChange: jest.fn(), onError: jest.fn() };
    zeroconfDiscovery.startScan(listener);
    return { ...listener, ...Zeroconf.lastScan };
}

it('scans for the Sidedesk service type', () => {
    expect(startScan().options).toEqual({ type: 'sidedesk' });
});

it('reports a resolved computer without its link-local addresses', () => {
    const { zeroconf, onComputersChange } = startScan();

    zeroconf.emit('resolved', SERVICE);

    expect(onComputersChange).toHaveBeenLastCalledWith([
        { name: 'Studio', fingerprint: 'ab', isPairing: true, addresses: [{ host: '192.0.2.1', port: 7420 }] },
    ]);
});

it('drops a computer that left the network', () => {
    const { zeroconf, onComputersChange } = startScan();
    zeroconf.emit('resolved', SERVICE);

    zeroconf.emit('remove', SERVICE.name);

    expect(onComputersChange).toHaveBeenLastCalledWith([]);
});

it('reports an error of the scan, but not of one service', () => {
    const { zeroconf, onError } = startScan();

    zeroconf.emit('error', { code: 'TIMEOUT', serviceName: SERVICE.name });
    zeroconf.emit('error', { code: -65570 });

    expect(onError).toHaveBeenCalledTimes(1);
});
