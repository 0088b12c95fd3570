import type { processDeviceEvents, processMethods } from '@sidedesk/protocol';

import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';

export type ProcessControlHandlers = object;

export interface ProcessFeature {
    requestHandlers: RequestHandlers<typeof processMethods>;
    eventHandlers: EventHandlers<typeof processDeviceEvents>;
    controlHandlers: ProcessControlHandlers;
    stop: () => unknown;
}

export function createProcessFeature(_context: DaemonContext): ProcessFeature {
    return { requestHandlers: {}, eventHandlers: {}, controlHandlers: {}, stop: () => undefined };
}
