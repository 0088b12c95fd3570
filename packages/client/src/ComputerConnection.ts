import {
    type BinarySocket,
    type DaemonEventBody,
    type DaemonEventName,
    daemonEvents,
    type DeviceEventBody,
    type DeviceEventName,
    type Frame,
    generateRandomId,
    hasErrorCode,
    type HelloResult,
    isNameInTable,
    type MethodName,
    type MethodParams,
    type MethodResult,
    methods,
    type NetworkAddress,
    parseBody,
    ProtocolError,
    type SecureChannel,
    SESSION_PATH,
} from '@sidedesk/protocol';
import { EventEmitter } from 'eventemitter3';
import { getBackoffDelayMs } from './backoff';
import type { ClientEnvironment, PairingKeys } from './clientEnvironment';
import { openSessionChannel, type SessionChannel } from './openSessionChannel';
import { PendingRequests } from './PendingRequests';
import { createSockets, raceSockets } from './raceSockets';

/** The daemon's authenticated refusals. Retrying cannot help until the user acts. */
const REFUSAL_CODES = ['unpaired', 'app_outdated', 'daemon_outdated'] as const;

/** `connecting` lasts until the first attempt ends. Later attempts run in the status that the last one left. */
export type ConnectionStatus = 'stopped' | 'connecting' | 'connected' | 'unreachable' | (typeof REFUSAL_CODES)[number];

export type Unsubscribe = () => void;

export interface ComputerConnectionOptions {
    environment: ClientEnvironment;
    keys: PairingKeys;
    /** Read before each attempt. The addresses are tried in parallel. */
    getAddresses: () => NetworkAddress[];
}

/** The connection to one paired computer. It reconnects until `stop` is called. */
export class ComputerConnection {
    private status: ConnectionStatus = 'stopped';
    private readonly lifecycleEmitter = new EventEmitter<{ status: [ConnectionStatus]; hello: [HelloResult] }>();
    private readonly daemonEventEmitter = new EventEmitter();
    private readonly pendingRequests = new PendingRequests();
    /** The sockets of the current attempt. An attempt that holds another array has been superseded. */
    private sockets: BinarySocket[] = [];
    private channel?: SecureChannel;
    private failureCount = 0;
    private retryTimer?: ReturnType<typeof setTimeout>;

    constructor(private readonly options: ComputerConnectionOptions) {}

    getStatus(): ConnectionStatus {
        return this.status;
    }

    /** Starts an attempt at once and resets the backoff, unless the current socket is evidently alive. */
    connect(): void {
        if (!this.channel || this.channel.isHeartbeatOverdue()) {
            this.reconnect();
        }
    }

    /** Like `connect`, but always replaces the socket, which a network change leaves half-open. */
    reconnect(): void {
        this.failureCount = 0;
        void this.runAttempt();
        if (this.status === 'stopped' || this.status === 'connected') {
            this.setStatus('connecting');
        }
    }

    stop(): void {
        this.closeSockets();
        this.pendingRequests.rejectAll();
        this.setStatus('stopped');
    }

    /** Waits while the status is `connecting`. If it is then not `connected`, rejects with `unreachable` and sends nothing. */
    async sendRequest<Name extends MethodName>(name: Name, params: MethodParams<Name>): Promise<MethodResult<Name>> {
        if (this.status === 'connecting') {
            await new Promise((resolve) => this.lifecycleEmitter.once('status', resolve));
        }
        if (!this.channel) {
            throw new ProtocolError('unreachable', `Cannot send "${name}" while the status is "${this.status}"`);
        }
        const id = generateRandomId(this.options.environment.crypto);
        const frame = { type: 'request', id, name, body: params } as const;
        this.channel.sendFrame(frame);
        const body = await this.pendingRequests.waitForReply(frame);
        return parseBody(methods[name].result, body, name) as MethodResult<Name>;
    }

    /** Drops the event unless the status is `connected`. */
    sendEvent<Name extends DeviceEventName>(name: Name, body: DeviceEventBody<Name>): void {
        this.channel?.sendFrame({ type: 'event', name, body });
    }

    onEvent<Name extends DaemonEventName>(name: Name, listener: (body: DaemonEventBody<Name>) => void): Unsubscribe {
        this.daemonEventEmitter.on(name, listener);
        return () => this.daemonEventEmitter.off(name, listener);
    }

    /** Called on every connection, before the status becomes `connected` and before any event. */
    onHello(listener: (hello: HelloResult) => void): Unsubscribe {
        this.lifecycleEmitter.on('hello', listener);
        return () => this.lifecycleEmitter.off('hello', listener);
    }

    onStatusChange(listener: (status: ConnectionStatus) => void): Unsubscribe {
        this.lifecycleEmitter.on('status', listener);
        return () => this.lifecycleEmitter.off('status', listener);
    }

    private async runAttempt(): Promise<void> {
        const { environment, keys, getAddresses } = this.options;
        this.closeSockets();
        const sockets = createSockets(environment, getAddresses(), SESSION_PATH);
        this.sockets = sockets;
        try {
            const session = await raceSockets(sockets, (socket) =>
                openSessionChannel(socket, environment.crypto, keys),
            );
            if (this.sockets === sockets) {
                await this.runSession(session);
            }
        } catch (error) {
            if (this.sockets === sockets) {
                this.handleFailure(error);
            }
        }
    }

    private async runSession({ channel, hello }: SessionChannel): Promise<void> {
        this.channel = channel;
        this.failureCount = 0;
        this.pendingRequests.takeFramesToResend().forEach((frame) => channel.sendFrame(frame));
        this.lifecycleEmitter.emit('hello', hello);
        this.setStatus('connected');
        for (;;) {
            const frame = await channel.receiveFrame();
            if (this.channel !== channel) {
                return;
            }
            this.handleFrame(frame);
        }
    }

    private handleFrame(frame: Frame): void {
        if (frame.type === 'response' || frame.type === 'error') {
            this.pendingRequests.handleReply(frame);
        } else if (frame.name === 'unpaired') {
            throw new ProtocolError('unpaired', 'The daemon revoked this device');
        } else if (isNameInTable(daemonEvents, frame.name)) {
            // A newer daemon may send events, and variants of known events, that this version cannot read.
            const body = daemonEvents[frame.name].safeParse(frame.body);
            if (body.success) {
                this.daemonEventEmitter.emit(frame.name, body.data);
            }
        }
    }

    private handleFailure(error: unknown): void {
        this.closeSockets();
        const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
        if (refusalCode) {
            this.pendingRequests.rejectAll();
            this.setStatus(refusalCode);
            return;
        }
        this.retryTimer = setTimeout(() => void this.runAttempt(), getBackoffDelayMs(this.failureCount));
        this.failureCount += 1;
        this.setStatus('unreachable');
    }

    private closeSockets(): void {
        clearTimeout(this.retryTimer);
        this.sockets.forEach((socket) => socket.close());
        this.sockets = [];
        if (this.channel) {
            this.channel = undefined;
            this.pendingRequests.handleDisconnection();
        }
    }

    private setStatus(status: ConnectionStatus): void {
        if (status !== this.status) {
            this.status = status;
            this.lifecycleEmitter.emit('status', status);
        }
    }
}
