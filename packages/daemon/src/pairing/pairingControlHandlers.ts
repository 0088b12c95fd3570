import type { ControlCall } from '../control/controlCall';
import type { Device, DeviceConnections } from '../transport/DeviceConnections';
import type { DeviceStore } from './DeviceStore';
import type { PairingService } from './PairingService';
import type { PairingOutcome, PairingProgress } from './PairingWindow';

export interface PairingControlHandlers {
    'pairing.run': (params: undefined, call: ControlCall<PairingProgress>) => Promise<PairingOutcome>;
    'devices.list': () => (Device & { isConnected: boolean })[];
    'devices.revoke': (params: { deviceId: string }) => void;
}

export function createPairingControlHandlers(
    pairing: PairingService,
    devices: DeviceStore,
    connections: DeviceConnections,
): PairingControlHandlers {
    return {
        'pairing.run': (_params, call) => pairing.runPairing(call.reportProgress, call.signal),
        'devices.list': () =>
            devices.listDevices().map((device) => ({
                ...device,
                isConnected: connections.listDeviceConnections(device.id).length > 0,
            })),
        'devices.revoke': ({ deviceId }) => devices.revokeDevice(deviceId),
    };
}
