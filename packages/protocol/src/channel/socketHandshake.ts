/** Noise over a socket. Payloads are empty, because IK's first message is replayable and lacks forward secrecy. */
import type { BinarySocket } from './binarySocket';
import {
    EMPTY_INITIATOR_MESSAGE_BYTES,
    EMPTY_RESPONDER_MESSAGE_BYTES,
    initiateNoiseHandshake,
    type NoiseOptions,
    respondToNoiseHandshake,
} from './noiseHandshake';
import { EMPTY_BYTES } from './noiseState';
import { SecureChannel } from './SecureChannel';

export interface AcceptedChannel {
    channel: SecureChannel;
    devicePublicKey: Uint8Array;
}

export async function initiateChannel(
    socket: BinarySocket,
    options: NoiseOptions,
    daemonPublicKey: Uint8Array,
): Promise<SecureChannel> {
    const ciphers = await initiateNoiseHandshake(options, daemonPublicKey, EMPTY_BYTES, (message) => {
        socket.sendMessage(message);
        return socket.receiveMessageOfSize(EMPTY_RESPONDER_MESSAGE_BYTES);
    });
    return new SecureChannel(socket, ciphers);
}

export async function acceptChannel(socket: BinarySocket, options: NoiseOptions): Promise<AcceptedChannel> {
    const message = await socket.receiveMessageOfSize(EMPTY_INITIATOR_MESSAGE_BYTES);
    const result = await respondToNoiseHandshake(options, message, EMPTY_BYTES);
    socket.sendMessage(result.reply);
    return { channel: new SecureChannel(socket, result), devicePublicKey: result.remoteStaticKey };
}
