import type { Frame, HelloResult, SecureChannel } from '@sidedesk/protocol';
import { ChannelDialer, type DialedChannel } from './ChannelDialer';
import type { ComputerConnectionOptions } from './connectionOptions';
import { exchangeHello } from './exchangeHello';

const DIRECT_PROBE_INTERVAL_MS = 5000;

/** Nothing here is called after the attempt has been closed. */
export interface AttemptListener {
    /** Called for the first channel, and again when a handover replaces it. */
    onHello: (hello: HelloResult) => void;
    onFrame: (frame: Frame) => void;
    onFailure: (error: unknown) => void;
    /** A reply arrives only on its request's channel, so a handover is postponed while this returns true. */
    hasPendingRequests: () => boolean;
    /** No request may be sent from here until `onHello` or `onHandoverFailure`. */
    onHandoverStart: () => void;
    /** The relayed channel stays in use. */
    onHandoverFailure: () => void;
}

/** One connection, from dialling until it fails. While it is relayed, it tries to hand over to a direct channel. */
export class ConnectionAttempt {
    /** Undefined until `hello` has been answered. */
    active?: DialedChannel;
    private readonly dialer: ChannelDialer;
    private isClosed = false;
    private isProbing = false;
    private probeTimer?: ReturnType<typeof setInterval>;

    constructor(
        options: ComputerConnectionOptions,
        private readonly listener: AttemptListener,
    ) {
        this.dialer = new ChannelDialer(options);
    }

    async start(): Promise<void> {
        try {
            const dialed = await this.dialer.dialComputer();
            this.activateChannel(dialed, await exchangeHello(dialed.channel));
        } catch (error) {
            if (!this.isClosed) {
                this.listener.onFailure(error);
            }
        }
    }

    /** Hands a relayed connection over to a direct channel, if the computer answers at one of its addresses. */
    async probeDirectRoute(): Promise<void> {
        const relayed = this.active;
        if (relayed?.mode !== 'relay' || this.isProbing) {
            return;
        }
        this.isProbing = true;
        const direct = await this.dialer.dialDirect().catch(() => undefined);
        if (direct && !this.isClosed && !this.listener.hasPendingRequests()) {
            await this.runHandover(relayed, direct);
        } else {
            direct?.channel.socket.close();
        }
        this.isProbing = false;
    }

    close(): void {
        this.isClosed = true;
        this.active = undefined;
        clearInterval(this.probeTimer);
        this.dialer.close();
    }

    private async runHandover(relayed: DialedChannel, direct: DialedChannel): Promise<void> {
        this.listener.onHandoverStart();
        const hello = await exchangeHello(direct.channel).catch(() => undefined);
        if (hello) {
            this.activateChannel(direct, hello);
            await relayed.channel.flushAndClose();
        } else if (!this.isClosed) {
            this.listener.onHandoverFailure();
        }
    }

    private activateChannel(dialed: DialedChannel, hello: HelloResult): void {
        if (this.isClosed) {
            return;
        }
        this.active = dialed;
        clearInterval(this.probeTimer);
        if (dialed.mode === 'relay') {
            this.probeTimer = setInterval(() => void this.probeDirectRoute(), DIRECT_PROBE_INTERVAL_MS);
        }
        this.listener.onHello(hello);
        void this.receiveFrames(dialed.channel);
    }

    private async receiveFrames(channel: SecureChannel): Promise<void> {
        try {
            for (;;) {
                const frame = await channel.receiveFrame();
                if (this.active?.channel !== channel) {
                    return;
                }
                this.listener.onFrame(frame);
            }
        } catch (error) {
            if (this.active?.channel === channel) {
                this.listener.onFailure(error);
            }
        }
    }
}
