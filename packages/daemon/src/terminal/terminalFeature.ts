import {
    MAX_TERMINAL_SIZE,
    MIN_TERMINAL_SIZE,
    ProtocolError,
    type terminalDeviceEvents,
    type terminalMethods,
    type TerminalSize,
} from '@sidedesk/protocol';
import type { AgentCatalog } from '../agents/AgentCatalog';
import type { DaemonContext } from '../daemonContext';
import type { DeviceConnection } from '../transport/DeviceConnections';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';
import { resolveTerminalProgram } from './terminalProgram';
import { TerminalRegistry } from './TerminalRegistry';

export interface TerminalFeature {
    requestHandlers: RequestHandlers<typeof terminalMethods>;
    eventHandlers: EventHandlers<typeof terminalDeviceEvents>;
    stop: () => Promise<void>;
}

function assertTerminalSize(size: TerminalSize): void {
    for (const dimension of ['columnCount', 'rowCount'] as const) {
        const [minimum, maximum] = [MIN_TERMINAL_SIZE[dimension], MAX_TERMINAL_SIZE[dimension]];
        if (size[dimension] < minimum || size[dimension] > maximum) {
            const message = `${dimension} must be from ${minimum} to ${maximum}, received ${size[dimension]}`;
            throw new ProtocolError('invalid_terminal_size', message);
        }
    }
}

export function createTerminalFeature(context: DaemonContext, agentCatalog: AgentCatalog): TerminalFeature {
    const registry = new TerminalRegistry(context);
    const watchedConnections = new WeakSet<DeviceConnection>();

    function detachOnClose(connection: DeviceConnection): void {
        if (!watchedConnections.has(connection)) {
            watchedConnections.add(connection);
            connection.onClose(() => registry.detachConnection(connection));
        }
    }

    return {
        requestHandlers: {
            'term.list': () => ({ terminals: registry.listTerminals() }),
            'term.open': async ({ purpose, size }) => {
                assertTerminalSize(size);
                const program = await resolveTerminalProgram(context, agentCatalog, purpose);
                return { terminalId: await registry.openTerminal(program, size) };
            },
            'term.close': async ({ terminalId }) => {
                await registry.closeTerminal(terminalId);
                return {};
            },
            'term.attach': ({ terminalId, size }, connection) => {
                assertTerminalSize(size);
                registry.getTerminal(terminalId).viewers.addViewer(connection, size);
                detachOnClose(connection);
                return {};
            },
            'term.resize': ({ terminalId, size }, connection) => {
                assertTerminalSize(size);
                registry.getTerminal(terminalId).viewers.setViewerSize(connection, size);
                return {};
            },
            'term.history': ({ terminalId, startLine }, connection) => {
                registry.getTerminal(terminalId).viewers.sendScrollbackPage(connection, startLine);
                return {};
            },
        },
        // An event can cross the closing of its terminal.
        eventHandlers: {
            'term.input': ({ terminalId, text }, connection) =>
                registry.findTerminal(terminalId)?.writeInput(connection, text),
            'term.ack': ({ terminalId }, connection) =>
                registry.findTerminal(terminalId)?.viewers.handleAcknowledgement(connection),
            'term.detach': ({ terminalId }, connection) =>
                registry.findTerminal(terminalId)?.viewers.removeViewer(connection),
        },
        stop: () => registry.stop(),
    };
}
