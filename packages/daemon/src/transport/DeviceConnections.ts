import { EventEmitter } from 'node:events';
import type { DaemonEventBody, DaemonEventName, SecureChannel } from '@sidedesk/protocol';

export interface Device {
    id: string;
    name: string;
    pairedAt: number;
}

/** An authenticated connection. One device can briefly have two, while its old socket times out. */
export class DeviceConnection {
    constructor(
        readonly device: Device,
        readonly channel: SecureChannel,
    ) {}

    /** Features release their per-connection state here. `listener` is also called if the connection has already closed. */
    onClose(listener: () => void): void {
        void this.channel.socket.closed.then(listener);
    }

    sendEvent<Name extends DaemonEventName>(name: Name, body: DaemonEventBody<Name>): void {
        this.channel.sendFrame({ type: 'event', name, body });
    }
}

/** Tells the device, under encryption, that its key is not paired, then closes the channel. */
export function closeAsUnpaired(channel: SecureChannel): Promise<void> {
    channel.sendFrame({ type: 'event', name: 'unpaired', body: {} });
    return channel.flushAndClose();
}

export class DeviceConnections {
    private readonly connections = new Set<DeviceConnection>();
    private readonly broadcastEmitter = new EventEmitter();

    addConnection(connection: DeviceConnection): void {
        this.connections.add(connection);
    }

    removeConnection(connection: DeviceConnection): void {
        this.connections.delete(connection);
    }

    listDeviceConnections(deviceId: string): DeviceConnection[] {
        return [...this.connections].filter((connection) => connection.device.id === deviceId);
    }

    broadcastEvent<Name extends DaemonEventName>(name: Name, body: DaemonEventBody<Name>): void {
        this.connections.forEach((connection) => connection.sendEvent(name, body));
        this.broadcastEmitter.emit(name, body);
    }

    /** Lets one feature observe what another tells the devices. */
    onBroadcast<Name extends DaemonEventName>(name: Name, listener: (body: DaemonEventBody<Name>) => void): void {
        this.broadcastEmitter.on(name, listener);
    }
}
