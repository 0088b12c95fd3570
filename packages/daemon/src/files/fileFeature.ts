import type { fileDeviceEvents, fileMethods } from '@sidedesk/protocol';

import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';

export interface FileFeature {
    requestHandlers: RequestHandlers<typeof fileMethods>;
    eventHandlers: EventHandlers<typeof fileDeviceEvents>;
    stop: () => unknown;
}

export function createFileFeature(_context: DaemonContext): FileFeature {
    return { requestHandlers: {}, eventHandlers: {}, stop: () => undefined };
}
