import type { ciDeviceEvents, ciMethods } from '@sidedesk/protocol';

import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';

export type CiControlHandlers = object;

export interface CiFeature {
    requestHandlers: RequestHandlers<typeof ciMethods>;
    eventHandlers: EventHandlers<typeof ciDeviceEvents>;
    controlHandlers: CiControlHandlers;
    stop: () => unknown;
}

export function createCiFeature(_context: DaemonContext): CiFeature {
    return { requestHandlers: {}, eventHandlers: {}, controlHandlers: {}, stop: () => undefined };
}
