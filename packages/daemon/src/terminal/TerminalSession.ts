import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { TerminalSize, TerminalSummary } from '@sidedesk/protocol';
import type { DeviceConnection } from '../transport/DeviceConnections';
import { Emulator } from './Emulator';
import { PtyProcess } from './PtyProcess';
import type { TerminalProgram } from './terminalProgram';
import { TerminalViewers } from './TerminalViewers';

/** The id is in every frame, so it is short. */
const ID_BYTES = 6;
const MAX_TITLE_LENGTH = 120;

/** One terminal: a program, the emulator that holds its screen, and the attached devices. */
export class TerminalSession extends EventEmitter<{ titleChange: []; exit: [] }> {
    readonly id = randomBytes(ID_BYTES).toString('base64url');
    readonly viewers: TerminalViewers;
    private readonly emulator: Emulator;
    private readonly ptyProcess: PtyProcess;
    private title = '';

    constructor(
        private readonly program: TerminalProgram,
        size: TerminalSize,
        private readonly startedAt: number,
    ) {
        super();
        this.emulator = new Emulator(size);
        this.viewers = new TerminalViewers(this.id, this.emulator, (newSize) => this.ptyProcess.resizeWindow(newSize));
        this.ptyProcess = new PtyProcess(program, size, (output) => {
            this.emulator.writeOutput(output);
            this.viewers.handleOutput();
        });
        this.emulator.on('reply', (text) => this.ptyProcess.writeInput(text));
        this.emulator.on('title', (title) => this.setTitle(title.slice(0, MAX_TITLE_LENGTH).trim()));
        void this.ptyProcess.exited.then(() => this.emit('exit'));
    }

    getSummary(): TerminalSummary {
        const { id, title, startedAt } = this;
        const { name: programName, purposeType, workingDirectory } = this.program;
        return { id, purposeType, programName, title, workingDirectory, startedAt, exit: this.ptyProcess.exit };
    }

    /** Drops input that arrives late on a connection that the device has since replaced. */
    writeInput(connection: DeviceConnection, text: string): void {
        if (this.viewers.hasViewer(connection)) {
            this.viewers.handleInput(connection);
            this.ptyProcess.writeInput(text);
        }
    }

    async close(): Promise<void> {
        this.removeAllListeners();
        this.viewers.removeAllViewers();
        await this.ptyProcess.terminateTree();
        this.emulator.dispose();
    }

    private setTitle(title: string): void {
        if (title !== this.title) {
            this.title = title;
            this.emit('titleChange');
        }
    }
}
