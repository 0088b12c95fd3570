import type { ComputerConnection } from './ComputerConnection';
import { resolveWithin } from './resolveWithin';

const STEP_TIMEOUT_MS = 3000;

function waitForStatusChange(connection: ComputerConnection): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = connection.onStatusChange(() => {
            unsubscribe();
            resolve();
        });
    });
}

/** Makes the daemon revoke this device if it is reachable, then stops `connection`. */
export async function revokePairing(connection: ComputerConnection): Promise<void> {
    if (connection.getStatus() === 'stopped') {
        connection.connect();
    }
    if (connection.getStatus() === 'connecting') {
        await resolveWithin(STEP_TIMEOUT_MS, waitForStatusChange(connection));
    }
    if (connection.getStatus() === 'connected') {
        connection.sendEvent('unpair', {});
        await resolveWithin(STEP_TIMEOUT_MS, waitForStatusChange(connection));
    }
    connection.stop();
}
