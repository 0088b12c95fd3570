import type { z } from 'zod';
import { agentMethods } from './features/agents';
import { connectionEvents, connectionMethods } from './features/connection';
import { questionEvents, questionMethods } from './features/questions';
import { sessionDeviceEvents, sessionEvents, sessionMethods } from './features/sessions';
import { sharingEvents, sharingMethods } from './features/sharing';

/** Requests from a device to the daemon. */
export const methods = {
    ...agentMethods,
    ...connectionMethods,
    ...questionMethods,
    ...sessionMethods,
    ...sharingMethods,
};

/** Events from the daemon to a device. */
export const daemonEvents = {
    ...connectionEvents,
    ...questionEvents,
    ...sessionEvents,
    ...sharingEvents,
};

/** Events from a device to the daemon. They have no reply and are never resent. */
export const deviceEvents = {
    ...sessionDeviceEvents,
};

export type MethodName = keyof typeof methods;
export type MethodParams<Name extends MethodName> = z.infer<(typeof methods)[Name]['params']>;
export type MethodResult<Name extends MethodName> = z.infer<(typeof methods)[Name]['result']>;

export type DaemonEventName = keyof typeof daemonEvents;
export type DaemonEventBody<Name extends DaemonEventName> = z.infer<(typeof daemonEvents)[Name]>;

export type DeviceEventName = keyof typeof deviceEvents;
export type DeviceEventBody<Name extends DeviceEventName> = z.infer<(typeof deviceEvents)[Name]>;

/** Whether `name`, as received from the peer, is an entry of one of the tables above. */
export function isNameInTable<Table extends object>(table: Table, name: string): name is string & keyof Table {
    return Object.hasOwn(table, name);
}
