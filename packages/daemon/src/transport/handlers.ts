import type { DeviceEventBody, DeviceEventName, MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import type { DeviceConnection } from './DeviceConnections';

/** One handler for each method in `MethodTable`. */
export type RequestHandlers<MethodTable> = {
    [Name in keyof MethodTable & MethodName]: (
        params: MethodParams<Name>,
        connection: DeviceConnection,
    ) => MethodResult<Name> | Promise<MethodResult<Name>>;
};

/** One handler for each device event in `EventTable`. */
export type EventHandlers<EventTable> = {
    [Name in keyof EventTable & DeviceEventName]: (body: DeviceEventBody<Name>, connection: DeviceConnection) => void;
};
