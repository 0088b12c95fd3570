import type { ConnectionMode, ConnectionStatus } from '@sidedesk/client';

export const connectionStrings = {
    statusLabels: {
        connected: 'Local',
        connecting: 'Connecting',
        stopped: 'Offline',
        unreachable: 'Offline',
        unpaired: 'Unpaired',
        app_outdated: 'Needs update',
        daemon_outdated: 'Needs update',
    } satisfies Record<ConnectionStatus, string>,
    relayLabel: 'Relay',
    unreachableTitle: 'Unreachable',
    unreachableDescription: 'Showing the last known state. Reconnecting…',
    relayBlockedDescription: 'Reconnecting on this network. Remote access needs a signed-in subscription.',
    viewPlan: 'View plan',
    pairAgain: 'Pair again',
};

export function describeConnection(status: ConnectionStatus, mode?: ConnectionMode): string {
    return status === 'connected' && mode === 'relay'
        ? connectionStrings.relayLabel
        : connectionStrings.statusLabels[status];
}

export const connectionErrorStrings = {
    app_outdated: 'Update this app to connect to your computer.',
    authentication_failed: 'That is not the computer this phone was talking to.',
    daemon_outdated: 'Update Sidedesk on your computer to connect.',
    disk_full: 'The disk on your computer is full. Free some space and try again.',
    frame_too_large: 'That is too large to send.',
    internal: 'Something went wrong. Try again.',
    invalid_frame: 'The app and your computer did not understand each other. Update Sidedesk on both.',
    not_found: 'That no longer exists on your computer.',
    not_shared: 'Not shared',
    outcome_unknown: 'The connection dropped before your computer confirmed. Check the result before trying again.',
    permission_denied: 'Your account on the computer is not allowed to open that.',
    rate_limited: 'Too many attempts. Wait a minute and try again.',
    unknown_method: 'Update Sidedesk on your computer to use this.',
    unpaired: 'This device was unpaired on your computer.',
    unreachable: 'Could not reach your computer. Check that Sidedesk is running there and both are on the same Wi-Fi.',
};
