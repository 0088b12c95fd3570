import { randomInt } from 'node:crypto';
import {
    acceptPairingHandshake,
    type AcceptedChannel,
    type BinarySocket,
    computeVerificationWords,
    hasErrorCode,
    MAX_PAIRING_ATTEMPTS,
    PAIRING_CODE_LENGTH,
    ProtocolError,
    receivePairingEvent,
    sendPairingEvent,
} from '@sidedesk/protocol';
import type { DaemonLimits } from '../daemonLimits';
import { isDiskFullError } from '../systemErrors';
import type { Device } from '../transport/DeviceConnections';
import { nodeCrypto } from '../transport/nodeCrypto';
import { DAEMON_VERSION } from '../version';
import type { DeviceStore } from './DeviceStore';
import type { DaemonIdentity } from './identity';

export interface PairingDependencies {
    identity: DaemonIdentity;
    devices: DeviceStore;
    computerName: string;
    limits: DaemonLimits;
    getTime: () => number;
}

export type PairingProgress =
    | { type: 'code'; code: string; expiresAt: number }
    | { type: 'failedAttempt'; remoteAddress: string; remainingAttemptCount: number }
    | { type: 'words'; words: string[]; deviceName: string };

export type PairingFailureCode = 'disk_full' | 'pairing_attempts_exhausted' | 'pairing_cancelled' | 'pairing_expired';
export type PairingOutcome = { type: 'paired'; device: Device } | { type: 'failed'; code: PairingFailureCode };

/** One pairing code, from its display until it is used, expires, is cancelled or runs out of attempts. */
export class PairingWindow {
    outcome?: PairingOutcome;
    readonly ended: Promise<PairingOutcome>;
    private readonly code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0');
    private attemptCount = 0;
    private activeSocket?: BinarySocket;
    private expiryTimer?: NodeJS.Timeout;
    private resolveEnded?: (outcome: PairingOutcome) => void;
    private readonly expiresAt: number;

    constructor(
        private readonly dependencies: PairingDependencies,
        private readonly reportProgress: (progress: PairingProgress) => void,
    ) {
        this.ended = new Promise((resolve) => (this.resolveEnded = resolve));
        this.expiresAt = dependencies.getTime() + dependencies.limits.pairingCodeLifetimeMs;
        this.restartExpiryTimer();
        reportProgress({ type: 'code', code: this.code, expiresAt: this.expiresAt });
    }

    /** Resolves once the device has proved that it knows the code. */
    async acceptSocket(socket: BinarySocket, remoteAddress: string): Promise<void> {
        this.assertAcceptingAttempts();
        this.activeSocket = socket;
        const previousAttemptCount = this.attemptCount;
        try {
            const acceptedChannel = await acceptPairingHandshake({
                socket,
                crypto: nodeCrypto,
                code: this.code,
                staticKeys: this.dependencies.identity.staticKeys,
                // Counted before the reply: an abandoned handshake still tests one code.
                onAttempt: () => (this.attemptCount += 1),
            });
            this.restartExpiryTimer();
            this.confirmDevice(acceptedChannel).catch((error: unknown) =>
                this.failPairing(isDiskFullError(error) ? 'disk_full' : 'pairing_cancelled'),
            );
        } catch (error) {
            if (this.attemptCount > previousAttemptCount) {
                this.handleFailedAttempt(remoteAddress);
            }
            this.activeSocket = undefined;
            throw hasErrorCode(error, 'authentication_failed')
                ? new ProtocolError('wrong_code', `Wrong pairing code from ${remoteAddress}`)
                : error;
        }
    }

    failPairing(code: PairingFailureCode): void {
        if (!this.outcome) {
            this.activeSocket?.close(new ProtocolError(code, `Pairing ended with "${code}"`));
            this.endWithOutcome({ type: 'failed', code });
        }
    }

    private assertAcceptingAttempts(): void {
        // The expiry timer does not advance while the computer sleeps.
        if (!this.activeSocket && this.dependencies.getTime() >= this.expiresAt) {
            this.failPairing('pairing_expired');
        }
        if (this.outcome) {
            const code = this.outcome.type === 'failed' ? this.outcome.code : 'pairing_not_started';
            throw new ProtocolError(code, 'The pairing code is no longer valid');
        }
        if (this.activeSocket) {
            throw new ProtocolError('pairing_in_progress', 'Another pairing attempt is in progress');
        }
    }

    private handleFailedAttempt(remoteAddress: string): void {
        const remainingAttemptCount = MAX_PAIRING_ATTEMPTS - this.attemptCount;
        this.reportProgress({ type: 'failedAttempt', remoteAddress, remainingAttemptCount });
        if (remainingAttemptCount === 0) {
            this.failPairing('pairing_attempts_exhausted');
        }
    }

    private async confirmDevice({ channel, devicePublicKey }: AcceptedChannel): Promise<void> {
        const { identity, devices, computerName } = this.dependencies;
        const identification = await receivePairingEvent(channel, 'pair.identify');
        // The name is printed in a terminal, where control and bidirectional characters could forge the words.
        const deviceName = identification.deviceName.replace(/[\p{Cc}\p{Cf}]/gu, '').trim() || 'Unnamed device';
        const words = await computeVerificationWords(nodeCrypto, devicePublicKey, identity.staticKeys.publicKey);
        this.reportProgress({ type: 'words', words, deviceName });

        await receivePairingEvent(channel, 'pair.confirm');
        if (this.outcome) {
            return;
        }
        this.endWithOutcome({ type: 'paired', device: devices.addDevice(deviceName, devicePublicKey) });
        const { computerId } = identity;
        sendPairingEvent(channel, 'pair.complete', { computerId, computerName, daemonVersion: DAEMON_VERSION });
        await channel.flushAndClose();
    }

    private restartExpiryTimer(): void {
        clearTimeout(this.expiryTimer);
        const { pairingCodeLifetimeMs } = this.dependencies.limits;
        this.expiryTimer = setTimeout(() => this.failPairing('pairing_expired'), pairingCodeLifetimeMs).unref();
    }

    private endWithOutcome(outcome: PairingOutcome): void {
        clearTimeout(this.expiryTimer);
        this.outcome = outcome;
        this.resolveEnded?.(outcome);
    }
}
