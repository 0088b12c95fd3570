import type { ErrorCode } from '@sidedesk/protocol';
import type { Stores } from '../storage/createStores';

export interface DeviceCredentials {
    computerId: string;
    sessionTokenHash: string;
    relayTokenHash: string;
}

/** Why `credentials` do not permit a relayed connection now, or undefined when they do. */
export function findAccessRefusal(
    { sessions, entitlements, registrations }: Stores,
    { computerId, sessionTokenHash, relayTokenHash }: DeviceCredentials,
): ErrorCode | undefined {
    const accountId = sessions.findAccountId(sessionTokenHash);
    if (!accountId) {
        return 'signed_out';
    }
    if (!entitlements.getEntitlement(accountId).active) {
        return 'subscription_required';
    }
    // The same code as for an offline computer, so that a caller cannot learn which ids exist.
    return registrations.hasTokenHash(computerId, relayTokenHash) ? undefined : 'unreachable';
}
