import { ProtocolError, type TerminalSize } from '@sidedesk/protocol';
import type { DeviceConnection } from '../transport/DeviceConnections';
import type { Emulator } from './Emulator';
import { FrameEncoder } from './FrameEncoder';
import { FramePacer } from './FramePacer';

interface Viewer {
    connection: DeviceConnection;
    size: TerminalSize;
    encoder: FrameEncoder;
    pacer: FramePacer;
}

function isSameSize(first: TerminalSize, second: TerminalSize): boolean {
    return first.columnCount === second.columnCount && first.rowCount === second.rowCount;
}

/** The devices attached to one terminal. */
export class TerminalViewers {
    /** Ordered by their latest input. The first is the device in use, and the terminal has its size. */
    private viewers: Viewer[] = [];

    constructor(
        private readonly terminalId: string,
        private readonly emulator: Emulator,
        private readonly onResize: (size: TerminalSize) => void,
    ) {}

    addViewer(connection: DeviceConnection, size: TerminalSize): void {
        const viewer: Viewer = {
            connection,
            size,
            encoder: new FrameEncoder(this.emulator),
            pacer: new FramePacer({
                sendFrame: () => this.sendFrame(viewer),
                isUpdating: () => this.emulator.isUpdating(),
            }),
        };
        // A device that reconnects takes over from its half-open connection.
        const previousViewer = this.viewers.find((other) => other.connection.device.id === connection.device.id);
        if (previousViewer) {
            previousViewer.pacer.stop();
            this.viewers[this.viewers.indexOf(previousViewer)] = viewer;
        } else {
            this.viewers.push(viewer);
        }
        this.setViewerSize(connection, size);
    }

    removeViewer(connection: DeviceConnection): void {
        this.findViewer(connection)?.pacer.stop();
        this.viewers = this.viewers.filter((viewer) => viewer.connection !== connection);
        this.applySize();
    }

    removeAllViewers(): void {
        this.viewers.splice(0).forEach(({ pacer }) => pacer.stop());
    }

    hasViewer(connection: DeviceConnection): boolean {
        return this.findViewer(connection) !== undefined;
    }

    setViewerSize(connection: DeviceConnection, size: TerminalSize): void {
        const viewer = this.getViewer(connection);
        viewer.size = size;
        this.applySize();
        viewer.pacer.handleChange();
    }

    sendScrollbackPage(connection: DeviceConnection, startLine: number): void {
        const rows = this.getViewer(connection).encoder.readScrollbackPage(startLine);
        connection.sendEvent('term.scrollback', { id: this.terminalId, rows });
    }

    handleInput(connection: DeviceConnection): void {
        const viewer = this.getViewer(connection);
        this.viewers = [viewer, ...this.viewers.filter((other) => other !== viewer)];
        this.applySize();
        viewer.pacer.handleInput();
    }

    handleOutput(): void {
        this.viewers.forEach(({ pacer }) => pacer.handleChange());
    }

    handleAcknowledgement(connection: DeviceConnection): void {
        this.findViewer(connection)?.pacer.handleAcknowledgement();
    }

    private findViewer(connection: DeviceConnection): Viewer | undefined {
        return this.viewers.find((viewer) => viewer.connection === connection);
    }

    private getViewer(connection: DeviceConnection): Viewer {
        const viewer = this.findViewer(connection);
        if (!viewer) {
            throw new ProtocolError('not_found', `The connection is not attached to terminal "${this.terminalId}"`);
        }
        return viewer;
    }

    private applySize(): void {
        const size = this.viewers[0]?.size;
        if (!size || isSameSize(size, this.emulator.readState())) {
            return;
        }
        this.emulator.resizeScreen(size);
        this.onResize(size);
        for (const { encoder, pacer } of this.viewers) {
            encoder.handleResize();
            pacer.handleChange();
        }
    }

    private sendFrame({ connection, size, encoder }: Viewer): boolean {
        const isSizedByOtherDevice = !isSameSize(size, this.emulator.readState());
        const changes = encoder.encodeChanges(isSizedByOtherDevice);
        if (changes) {
            connection.sendEvent('term.data', { id: this.terminalId, ...changes });
        }
        return changes !== undefined;
    }
}
