import { EventEmitter } from 'node:events';
import { type BinarySocket, ProtocolError } from '@sidedesk/protocol';
import { type PairingDependencies, type PairingOutcome, type PairingProgress, PairingWindow } from './PairingWindow';

/** Keeps at most one pairing code valid. Emits `activeChange` when pairing starts and ends. */
export class PairingService extends EventEmitter<{ activeChange: [isPairing: boolean] }> {
    /** Kept after it ends, so that a late device learns why its code no longer works. */
    private latestWindow?: PairingWindow;

    constructor(private readonly dependencies: PairingDependencies) {
        super();
    }

    async runPairing(
        reportProgress: (progress: PairingProgress) => void,
        signal: AbortSignal,
    ): Promise<PairingOutcome> {
        this.latestWindow?.failPairing('pairing_cancelled');
        const window = new PairingWindow(this.dependencies, reportProgress);
        this.latestWindow = window;
        signal.addEventListener('abort', () => window.failPairing('pairing_cancelled'));
        this.emit('activeChange', true);
        const outcome = await window.ended;
        if (this.latestWindow === window) {
            this.emit('activeChange', false);
        }
        return outcome;
    }

    async acceptSocket(socket: BinarySocket, remoteAddress: string): Promise<void> {
        // A device opens one socket per address and uses only one. The silent ones must not occupy the window.
        await socket.peekMessage();
        if (!this.latestWindow) {
            throw new ProtocolError('pairing_not_started', 'No pairing code has been issued');
        }
        await this.latestWindow.acceptSocket(socket, remoteAddress);
    }
}
