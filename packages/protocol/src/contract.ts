import type { z } from 'zod';
import { accountEndpoints } from './features/account';
import { agentMethods } from './features/agents';
import { ciMethods } from './features/ci';
import { connectionDeviceEvents, connectionEvents, connectionMethods } from './features/connection';
import { fileMethods } from './features/files';
import { gitDeviceEvents, gitEvents, gitMethods } from './features/git';
import {
    notificationDeviceEvents,
    notificationEvents,
    notificationMethods,
    pushEndpoints,
} from './features/notifications';
import { processMethods } from './features/processes';
import { questionEvents, questionMethods } from './features/questions';
import { relayMethods } from './features/relay';
import { sessionDeviceEvents, sessionEvents, sessionMethods } from './features/sessions';
import { sharingEvents, sharingMethods } from './features/sharing';
import { terminalDeviceEvents, terminalEvents, terminalMethods } from './features/terminal';

/** Requests from a device to the daemon. */
export const methods = {
    ...agentMethods,
    ...connectionMethods,
    ...questionMethods,
    ...relayMethods,
    ...ciMethods,
    ...fileMethods,
    ...gitMethods,
    ...notificationMethods,
    ...processMethods,
    ...terminalMethods,
    ...sessionMethods,
    ...sharingMethods,
};

/** Events from the daemon to a device. */
export const daemonEvents = {
    ...connectionEvents,
    ...questionEvents,
    ...gitEvents,
    ...notificationEvents,
    ...terminalEvents,
    ...sessionEvents,
    ...sharingEvents,
};

/** Events from a device to the daemon. They have no reply and are never resent. */
export const deviceEvents = {
    ...connectionDeviceEvents,
    ...gitDeviceEvents,
    ...notificationDeviceEvents,
    ...terminalDeviceEvents,
    ...sessionDeviceEvents,
};

/** The server's HTTP endpoints that clients call, in the shape of Fastify's route options. */
export const serverEndpoints = {
    ...accountEndpoints,
    ...pushEndpoints,
};

export type MethodName = keyof typeof methods;
export type MethodParams<Name extends MethodName> = z.infer<(typeof methods)[Name]['params']>;
export type MethodResult<Name extends MethodName> = z.infer<(typeof methods)[Name]['result']>;

export type DaemonEventName = keyof typeof daemonEvents;
export type DaemonEventBody<Name extends DaemonEventName> = z.infer<(typeof daemonEvents)[Name]>;

export type DeviceEventName = keyof typeof deviceEvents;
export type DeviceEventBody<Name extends DeviceEventName> = z.infer<(typeof deviceEvents)[Name]>;

export type ServerEndpointName = keyof typeof serverEndpoints;
type EndpointSchema<Name extends ServerEndpointName> = (typeof serverEndpoints)[Name]['schema'];
export type ServerEndpointBody<Name extends ServerEndpointName> =
    EndpointSchema<Name> extends { body: infer Body } ? z.input<Body> : undefined;
export type ServerEndpointResult<Name extends ServerEndpointName> = z.infer<EndpointSchema<Name>['response'][200]>;

/** Whether `name`, as received from the peer, is an entry of one of the tables above. */
export function isNameInTable<Table extends object>(table: Table, name: string): name is string & keyof Table {
    return Object.hasOwn(table, name);
}
