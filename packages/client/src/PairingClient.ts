import { bytesToHex } from '@noble/hashes/utils.js';
import {
    computeFingerprint,
    computeVerificationWords,
    generateKeyPair,
    HANDSHAKE_TIMEOUT_MS,
    initiatePairingHandshake,
    MAX_DEVICE_NAME_LENGTH,
    MAX_PAIRING_ATTEMPTS,
    type NetworkAddress,
    PAIRING_PATH,
    type PairingEventBody,
    ProtocolError,
    receivePairingEvent,
    sendPairingEvent,
} from '@sidedesk/protocol';
import type { ClientEnvironment, PairingKeys } from './clientEnvironment';
import { createSockets, raceSockets } from './raceSockets';

export interface CompletedPairing extends PairingEventBody<'pair.complete'> {
    /** Computed on this device from the key that the handshake authenticated. */
    fingerprint: string;
    keys: PairingKeys;
}

/** A pairing whose code was correct, and whose words the user has yet to compare. */
export interface UnconfirmedPairing {
    words: string[];
    fingerprint: string;
    /** Resolves with the cause when the connection ends, as it does when the computer cancels. */
    closed: Promise<ProtocolError>;
    confirmWords: () => Promise<CompletedPairing>;
    cancelPairing: () => void;
}

/** The attempts to pair with one computer. */
export class PairingClient {
    private attemptCount = 0;

    constructor(
        private readonly environment: ClientEnvironment,
        private readonly addresses: NetworkAddress[],
        private readonly deviceName: string,
    ) {}

    /** Counted here as well as on the daemon, because each attempt gives an impostor one guess of the code. */
    get remainingAttemptCount(): number {
        return MAX_PAIRING_ATTEMPTS - this.attemptCount;
    }

    async submitCode(code: string): Promise<UnconfirmedPairing> {
        if (this.remainingAttemptCount === 0) {
            throw new ProtocolError('pairing_attempts_exhausted', `All ${MAX_PAIRING_ATTEMPTS} attempts were used`);
        }
        const { crypto } = this.environment;
        // Only the first socket to open runs the handshake, so that one submitted code is one attempt.
        const sockets = createSockets(this.environment, this.addresses, PAIRING_PATH);
        const socket = await raceSockets(sockets, (openSocket) => openSocket);

        // A key reused across attempts would let an intermediary search for matching words in advance.
        const staticKeys = generateKeyPair(crypto);
        const { channel, daemonPublicKey } = await socket.runWithTimeout(HANDSHAKE_TIMEOUT_MS, () =>
            initiatePairingHandshake({ socket, crypto, code, staticKeys, onAttempt: () => (this.attemptCount += 1) }),
        );
        sendPairingEvent(channel, 'pair.identify', { deviceName: this.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH) });
        const fingerprint = await computeFingerprint(crypto, daemonPublicKey);

        return {
            fingerprint,
            words: await computeVerificationWords(crypto, staticKeys.publicKey, daemonPublicKey),
            closed: socket.closed,
            cancelPairing: () => socket.close(new ProtocolError('pairing_cancelled', 'The user cancelled pairing')),
            confirmWords: async () => {
                sendPairingEvent(channel, 'pair.confirm', {});
                const completion = await receivePairingEvent(channel, 'pair.complete').finally(() => socket.close());
                return {
                    ...completion,
                    fingerprint,
                    keys: {
                        devicePrivateKey: bytesToHex(staticKeys.privateKey),
                        devicePublicKey: bytesToHex(staticKeys.publicKey),
                        daemonPublicKey: bytesToHex(daemonPublicKey),
                    },
                };
            },
        };
    }
}
