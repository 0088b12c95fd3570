import { ComputerConnection, type ConnectionStatus, type PairingKeys } from '@sidedesk/client';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import type { DaemonEventBody, DaemonEventName, NetworkAddress } from '@sidedesk/protocol';
import { stopAfterTest } from './cleanups';
import { startTestDaemon, type TestDaemon, type TestDaemonOptions } from './testDaemon';
import { completePairing } from './testPairing';

/** A connection that has not been started. */
export function createClient(keys: PairingKeys, ...addresses: NetworkAddress[]): ComputerConnection {
    return stopAfterTest(
        new ComputerConnection({ environment: nodeClientEnvironment, keys, getAddresses: () => addresses }),
    );
}

export function waitForStatus(client: ComputerConnection, expectedStatus: ConnectionStatus): Promise<void> {
    return new Promise((resolve) => {
        const checkStatus = (): void => {
            if (client.getStatus() === expectedStatus) {
                unsubscribe();
                resolve();
            }
        };
        const unsubscribe = client.onStatusChange(checkStatus);
        checkStatus();
    });
}

/** Resolves with the next matching event. Call it before the action that causes the event. */
export function waitForEvent<Name extends DaemonEventName>(
    client: ComputerConnection,
    name: Name,
    isMatch: (body: DaemonEventBody<Name>) => boolean = () => true,
): Promise<DaemonEventBody<Name>> {
    return new Promise((resolve) => {
        const unsubscribe = client.onEvent(name, (body) => {
            if (isMatch(body)) {
                unsubscribe();
                resolve(body);
            }
        });
    });
}

export async function connectClient(client: ComputerConnection): Promise<ComputerConnection> {
    client.connect();
    await waitForStatus(client, 'connected');
    return client;
}

export interface PairedDaemon {
    daemon: TestDaemon;
    client: ComputerConnection;
    keys: PairingKeys;
}

/** A daemon in this process and a paired, connected client. */
export async function startPairedDaemon(options?: TestDaemonOptions): Promise<PairedDaemon> {
    const daemon = await startTestDaemon(options);
    const { keys } = await completePairing(daemon);
    return { daemon, keys, client: await connectClient(createClient(keys, daemon.address)) };
}
