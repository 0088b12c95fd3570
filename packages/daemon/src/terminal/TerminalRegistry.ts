import { MAX_TERMINAL_COUNT, ProtocolError, type TerminalSize, type TerminalSummary } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { DeviceConnection } from '../transport/DeviceConnections';
import type { TerminalProgram } from './terminalProgram';
import type { TerminalSession } from './TerminalSession';

/** Some programs animate their title. */
const TITLE_BROADCAST_DELAY_MS = 500;

/** The open terminals. One whose program has ended stays here, with its screen, until a device closes it. */
export class TerminalRegistry {
    private readonly terminals = new Map<string, TerminalSession>();
    private readonly pendingClosures = new Set<Promise<void>>();
    private titleTimer?: NodeJS.Timeout;
    private isStopped = false;

    constructor(private readonly context: Pick<DaemonContext, 'connections' | 'getTime'>) {}

    listTerminals(): TerminalSummary[] {
        return [...this.terminals.values()].map((terminal) => terminal.getSummary());
    }

    findTerminal(terminalId: string): TerminalSession | undefined {
        return this.terminals.get(terminalId);
    }

    getTerminal(terminalId: string): TerminalSession {
        const terminal = this.findTerminal(terminalId);
        if (!terminal) {
            throw new ProtocolError('not_found', `No terminal has the id "${terminalId}"`);
        }
        return terminal;
    }

    /** Returns the new terminal's id. */
    async openTerminal(program: TerminalProgram, size: TerminalSize): Promise<string> {
        const { TerminalSession } = await import('./TerminalSession');
        if (this.isStopped) {
            throw new ProtocolError('unreachable', 'The daemon is stopping');
        }
        if (this.terminals.size >= MAX_TERMINAL_COUNT) {
            throw new ProtocolError('too_many_terminals', `At most ${MAX_TERMINAL_COUNT} terminals can be open`);
        }
        const terminal = new TerminalSession(program, size, this.context.getTime());
        terminal.on('exit', () => this.broadcastList());
        terminal.on('titleChange', () => {
            this.titleTimer ??= setTimeout(() => this.broadcastList(), TITLE_BROADCAST_DELAY_MS);
        });
        this.terminals.set(terminal.id, terminal);
        this.broadcastList();
        return terminal.id;
    }

    /** Does nothing for a terminal that is already closed. */
    async closeTerminal(terminalId: string): Promise<void> {
        const closure = this.findTerminal(terminalId)?.close();
        if (closure) {
            this.terminals.delete(terminalId);
            this.broadcastList();
            this.pendingClosures.add(closure);
            await closure.finally(() => this.pendingClosures.delete(closure));
        }
    }

    detachConnection(connection: DeviceConnection): void {
        this.terminals.forEach(({ viewers }) => viewers.removeViewer(connection));
    }

    async stop(): Promise<void> {
        this.isStopped = true;
        const closures = [...this.terminals.keys()].map((terminalId) => this.closeTerminal(terminalId));
        await Promise.all([...closures, ...this.pendingClosures]);
    }

    private broadcastList(): void {
        clearTimeout(this.titleTimer);
        this.titleTimer = undefined;
        this.context.connections.broadcastEvent('term.update', { terminals: this.listTerminals() });
    }
}
