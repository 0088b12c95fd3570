import type { gitDeviceEvents, gitMethods } from '@sidedesk/protocol';

import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';

export interface GitFeature {
    requestHandlers: RequestHandlers<typeof gitMethods>;
    eventHandlers: EventHandlers<typeof gitDeviceEvents>;
    stop: () => unknown;
}

export function createGitFeature(_context: DaemonContext): GitFeature {
    return { requestHandlers: {}, eventHandlers: {}, stop: () => undefined };
}
