import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { ProtocolError } from '../errors';
import { type RelayMessageBody, type RelayMessageName, relayMessages } from '../features/relay';

const REGISTRATION_CONTEXT = utf8ToBytes('sidedesk/1/relay');

const envelopeSchema = z.record(z.string(), z.unknown());

/** The bytes that a daemon signs. `relayHostname` stops one relay from passing another's challenge on. */
export function createRegistrationPayload(challenge: string, relayHostname: string): Uint8Array {
    return concatBytes(REGISTRATION_CONTEXT, hexToBytes(challenge), utf8ToBytes(relayHostname));
}

/** A binary message that holds the JSON `{ [name]: body }`, never compressed. */
export function encodeRelayMessage<Name extends RelayMessageName>(
    name: Name,
    body: RelayMessageBody<Name>,
): Uint8Array {
    return utf8ToBytes(JSON.stringify({ [name]: body }));
}

export function decodeRelayMessage<Name extends RelayMessageName>(
    name: Name,
    message: Uint8Array,
): RelayMessageBody<Name> {
    try {
        const envelope = envelopeSchema.parse(JSON.parse(new TextDecoder().decode(message)));
        return relayMessages[name].parse(envelope[name]) as RelayMessageBody<Name>;
    } catch {
        // The parser's own error quotes its input, which may hold a token.
        throw new ProtocolError('invalid_frame', `Expected the relay message "${name}"`);
    }
}
