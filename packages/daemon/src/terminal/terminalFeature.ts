import type { terminalDeviceEvents, terminalMethods } from '@sidedesk/protocol';
import type { AgentCatalog } from '../agents/AgentCatalog';
import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';

export interface TerminalFeature {
    requestHandlers: RequestHandlers<typeof terminalMethods>;
    eventHandlers: EventHandlers<typeof terminalDeviceEvents>;
    stop: () => unknown;
}

export function createTerminalFeature(_context: DaemonContext, _agentCatalog: AgentCatalog): TerminalFeature {
    return { requestHandlers: {}, eventHandlers: {}, stop: () => undefined };
}
