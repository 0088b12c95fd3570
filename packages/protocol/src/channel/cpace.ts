/** CPace over ristretto255 and SHA-512 in initiator-responder mode (draft-irtf-cfrg-cpace-21). */
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from './cryptoProvider';

export const CPACE_SHARE_BYTES = 32;
const DOMAIN_SEPARATOR = utf8ToBytes('CPaceRistretto255');
const SESSION_KEY_DOMAIN_SEPARATOR = utf8ToBytes('CPaceRistretto255_ISK');
const SCALAR_BITS = 252;
const MAX_FIELD_BYTES = 127;

export interface CpaceMessage {
    share: Uint8Array;
    associatedData: Uint8Array;
}

/** The draft's `lv_cat`, for fields whose LEB128 length is one byte. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
    return concatBytes(
        ...fields.flatMap((field) => {
            if (field.length > MAX_FIELD_BYTES) {
                throw new RangeError(`field must have at most ${MAX_FIELD_BYTES} bytes, received ${field.length}`);
            }
            return [Uint8Array.of(field.length), field];
        }),
    );
}

export function deriveGenerator(password: Uint8Array, channelId: Uint8Array, sessionId: Uint8Array): Uint8Array {
    // The padding and its length byte fill the first SHA-512 block.
    const paddingBytes = Math.max(0, sha512.blockLen - concatWithLengths(DOMAIN_SEPARATOR, password).length - 1);
    const input = concatWithLengths(DOMAIN_SEPARATOR, password, new Uint8Array(paddingBytes), channelId, sessionId);
    // The type marks `deriveToCurve` optional because other curves lack it.
    return ristretto255_hasher.deriveToCurve!(sha512(input)).toBytes();
}

export function generateScalar(crypto: CryptoProvider): bigint {
    return BigInt.asUintN(SCALAR_BITS, bytesToNumberLE(crypto.generateRandomBytes(CPACE_SHARE_BYTES)));
}

/** The draft's `scalar_mult_vfy`. Throws for an invalid encoding and for the identity element. */
export function multiplyPoint(scalar: bigint, encodedPoint: Uint8Array): Uint8Array {
    const point = ristretto255.Point.fromBytes(encodedPoint);
    if (point.is0()) {
        throw new RangeError('encodedPoint must not be the identity element');
    }
    return point.multiply(scalar).toBytes();
}

/** The draft's intermediate session key, `ISK`. */
export function deriveSessionKey(
    sessionId: Uint8Array,
    sharedPoint: Uint8Array,
    initiatorMessage: CpaceMessage,
    responderMessage: CpaceMessage,
): Uint8Array {
    return sha512(
        concatBytes(
            concatWithLengths(SESSION_KEY_DOMAIN_SEPARATOR, sessionId, sharedPoint),
            concatWithLengths(initiatorMessage.share, initiatorMessage.associatedData),
            concatWithLengths(responderMessage.share, responderMessage.associatedData),
        ),
    );
}
