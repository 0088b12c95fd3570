import type { ComputerConnection } from '@sidedesk/client';
import { hasErrorCode, ProtocolError } from '@sidedesk/protocol';
import { createStore } from 'zustand';
import type { PairingStorage, RelayGrant } from './PairingStorage';

/** Whether this device may reach one computer through the relay. Remote access is on while there is a grant. */
export class RemoteAccess {
    readonly store = createStore<{ grant?: RelayGrant }>(() => ({}));

    constructor(
        private readonly connection: ComputerConnection,
        private readonly storage: PairingStorage,
        private readonly fingerprint: string,
        private readonly serverUrl: string | undefined,
    ) {
        connection.onHello(({ hasRelayToken }) => {
            // The two sides disagree when a change was cut short. A failure here is retried on the next `hello`.
            if (hasRelayToken !== (this.store.getState().grant !== undefined)) {
                this.turnOff().catch(() => undefined);
            }
        });
    }

    /** Ignores a grant for another server, which must not be sent this server's session token. */
    async load(): Promise<void> {
        const grant = await this.storage.readRelayGrant(this.fingerprint);
        if (grant?.serverUrl === this.serverUrl) {
            this.store.setState({ grant });
        }
    }

    async turnOn(): Promise<void> {
        const { serverUrl } = this;
        if (serverUrl === undefined) {
            throw new ProtocolError('server_unreachable', 'serverUrl is not configured');
        }
        const { relayToken } = await this.connection.sendRequest('relay.enable', { serverUrl });
        await this.saveGrant({ serverUrl, relayToken });
    }

    async turnOff(): Promise<void> {
        await this.saveGrant(undefined);
        try {
            await this.connection.sendRequest('relay.disable', {});
        } catch (error) {
            // On a relayed connection, the relay may disconnect before the reply arrives.
            if (!hasErrorCode(error, 'unreachable')) {
                throw error;
            }
        }
    }

    private async saveGrant(grant: RelayGrant | undefined): Promise<void> {
        await this.storage.writeRelayGrant(this.fingerprint, grant);
        this.store.setState({ grant });
    }
}
