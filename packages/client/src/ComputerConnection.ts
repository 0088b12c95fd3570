import {
    type DaemonEventBody,
    type DaemonEventName,
    daemonEvents,
    type DeviceEventBody,
    type DeviceEventName,
    type Frame,
    generateRandomId,
    getBackoffDelayMs,
    hasErrorCode,
    type HelloResult,
    isNameInTable,
    type MethodName,
    type MethodParams,
    type MethodResult,
    methods,
    parseBody,
    ProtocolError,
} from '@sidedesk/protocol';
import { EventEmitter } from 'eventemitter3';
import { ConnectionAttempt } from './ConnectionAttempt';
import type { ComputerConnectionOptions, ConnectionMode } from './connectionOptions';
import { PendingRequests } from './PendingRequests';

/** The daemon's authenticated refusals. Retrying cannot help until the user acts. */
const REFUSAL_CODES = ['unpaired', 'app_outdated', 'daemon_outdated'] as const;

/**
 * `connecting` lasts until the first attempt ends, and for one round trip of a handover from the relay to a direct
 * channel. Retries run in the status that the last attempt left.
 */
export type ConnectionStatus = 'stopped' | 'connecting' | 'connected' | 'unreachable' | (typeof REFUSAL_CODES)[number];

export type Unsubscribe = () => void;

/** The connection to one paired computer. It reconnects until `stop` is called. */
export class ComputerConnection {
    private status: ConnectionStatus = 'stopped';
    private readonly lifecycleEmitter = new EventEmitter<{
        status: [ConnectionStatus];
        hello: [HelloResult];
        attemptEnd: [];
    }>();
    private readonly daemonEventEmitter = new EventEmitter();
    private readonly pendingRequests = new PendingRequests();
    private attempt?: ConnectionAttempt;
    private failureCount = 0;
    private retryTimer?: ReturnType<typeof setTimeout>;

    constructor(private readonly options: ComputerConnectionOptions) {}

    getStatus(): ConnectionStatus {
        return this.status;
    }

    /** Undefined while there is no channel. */
    getMode(): ConnectionMode | undefined {
        return this.attempt?.active?.mode;
    }

    /** Starts an attempt at once and resets the backoff, unless the current socket is evidently alive. */
    connect(): void {
        if (!this.attempt?.active || this.attempt.active.channel.isHeartbeatOverdue()) {
            this.reconnect();
        } else {
            void this.attempt.probeDirectRoute();
        }
    }

    /** Like `connect`, but always replaces the socket, which a network change leaves half-open. */
    reconnect(): void {
        this.failureCount = 0;
        this.startAttempt();
        if (this.status === 'stopped' || this.status === 'connected') {
            this.setStatus('connecting');
        }
    }

    /** Resolves when the next attempt or handover has succeeded or failed, or the connection is stopped. */
    waitForAttemptEnd(): Promise<void> {
        return new Promise((resolve) => this.lifecycleEmitter.once('attemptEnd', resolve));
    }

    stop(): void {
        this.closeAttempt();
        this.pendingRequests.rejectAll();
        this.setStatus('stopped');
    }

    /** Waits while the status is `connecting`. If it is then not `connected`, rejects with `unreachable` and sends nothing. */
    async sendRequest<Name extends MethodName>(name: Name, params: MethodParams<Name>): Promise<MethodResult<Name>> {
        if (this.status === 'connecting') {
            await this.waitForAttemptEnd();
        }
        const channel = this.attempt?.active?.channel;
        if (!channel) {
            throw new ProtocolError('unreachable', `Cannot send "${name}" while the status is "${this.status}"`);
        }
        const id = generateRandomId(this.options.environment.crypto);
        const frame = { type: 'request', id, name, body: params } as const;
        channel.sendFrame(frame);
        const body = await this.pendingRequests.waitForReply(frame);
        return parseBody(methods[name].result, body, name) as MethodResult<Name>;
    }

    /** Drops the event while there is no channel. */
    sendEvent<Name extends DeviceEventName>(name: Name, body: DeviceEventBody<Name>): void {
        this.attempt?.active?.channel.sendFrame({ type: 'event', name, body });
    }

    onEvent<Name extends DaemonEventName>(name: Name, listener: (body: DaemonEventBody<Name>) => void): Unsubscribe {
        this.daemonEventEmitter.on(name, listener);
        return () => this.daemonEventEmitter.off(name, listener);
    }

    /** Called on every connection and handover, before the status becomes `connected` and before any event. */
    onHello(listener: (hello: HelloResult) => void): Unsubscribe {
        this.lifecycleEmitter.on('hello', listener);
        return () => this.lifecycleEmitter.off('hello', listener);
    }

    onStatusChange(listener: (status: ConnectionStatus) => void): Unsubscribe {
        this.lifecycleEmitter.on('status', listener);
        return () => this.lifecycleEmitter.off('status', listener);
    }

    private startAttempt(): void {
        this.closeAttempt();
        this.attempt = new ConnectionAttempt(this.options, {
            onHello: (hello) => this.handleHello(hello),
            onFrame: (frame) => this.handleFrame(frame),
            onFailure: (error) => this.handleFailure(error),
            hasPendingRequests: () => this.pendingRequests.hasRequests(),
            onHandoverStart: () => this.setStatus('connecting'),
            onHandoverFailure: () => this.setStatus('connected'),
        });
        void this.attempt.start();
    }

    private handleHello(hello: HelloResult): void {
        this.failureCount = 0;
        this.pendingRequests.takeFramesToResend().forEach((frame) => this.attempt?.active?.channel.sendFrame(frame));
        this.lifecycleEmitter.emit('hello', hello);
        this.setStatus('connected');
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
        this.closeAttempt();
        const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
        if (refusalCode) {
            this.pendingRequests.rejectAll();
            this.setStatus(refusalCode);
            return;
        }
        this.retryTimer = setTimeout(() => this.startAttempt(), getBackoffDelayMs(this.failureCount));
        this.failureCount += 1;
        this.setStatus('unreachable');
        if (hasErrorCode(error, 'signed_out') || hasErrorCode(error, 'subscription_required')) {
            this.options.onAccountRefusal?.();
        }
    }

    private closeAttempt(): void {
        clearTimeout(this.retryTimer);
        if (this.attempt?.active) {
            this.pendingRequests.handleDisconnection();
        }
        this.attempt?.close();
    }

    private setStatus(status: ConnectionStatus): void {
        if (status !== this.status) {
            this.status = status;
            this.lifecycleEmitter.emit('status', status);
        }
        if (this.status !== 'connecting') {
            this.lifecycleEmitter.emit('attemptEnd');
        }
    }
}
