import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { DaemonContext } from '../daemonContext';
import { closeAsUnpaired, type Device } from '../transport/DeviceConnections';

const DEVICE_ID_BYTES = 4;
const SELECT_DEVICES = 'SELECT id, name, paired_at AS pairedAt FROM devices';

export class DeviceStore extends EventEmitter<{ revoke: [] }> {
    constructor(private readonly context: DaemonContext) {
        super();
    }

    addDevice(name: string, publicKey: Uint8Array): Device {
        const device = { id: randomBytes(DEVICE_ID_BYTES).toString('hex'), name, pairedAt: this.context.getTime() };
        this.context.database
            .prepare('INSERT INTO devices (id, name, public_key, paired_at) VALUES (@id, @name, @publicKey, @pairedAt)')
            .run({ ...device, publicKey });
        return device;
    }

    listDevices(): Device[] {
        return this.context.database.prepare<[], Device>(`${SELECT_DEVICES} ORDER BY paired_at`).all();
    }

    findDeviceByKey(publicKey: Uint8Array): Device | undefined {
        return this.context.database
            .prepare<[Uint8Array], Device>(`${SELECT_DEVICES} WHERE public_key = ?`)
            .get(publicKey);
    }

    /** Deletes the device's key and every row that references it, and closes its connections. */
    revokeDevice(deviceId: string): void {
        const { changes } = this.context.database.prepare('DELETE FROM devices WHERE id = ?').run(deviceId);
        if (changes === 0) {
            throw new Error(`No paired device has the id "${deviceId}". See "sidedesk devices list".`);
        }
        for (const connection of this.context.connections.listDeviceConnections(deviceId)) {
            void closeAsUnpaired(connection.channel);
        }
        this.emit('revoke');
    }
}
