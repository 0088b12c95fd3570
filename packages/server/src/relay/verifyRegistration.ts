import { createPublicKey, verify } from 'node:crypto';
import { ProtocolError, type RelayMessageBody } from '@sidedesk/protocol';
import { computeSha256Hex } from '../tokens';

/** Throws unless the key whose hash is `computerId` signed `payload`. */
export function verifyRegistration(
    computerId: string,
    payload: Uint8Array,
    { publicKey, signature }: RelayMessageBody<'register'>,
): void {
    const keyBytes = Buffer.from(publicKey, 'hex');
    const key = createPublicKey({
        format: 'jwk',
        key: { kty: 'OKP', crv: 'Ed25519', x: keyBytes.toString('base64url') },
    });
    if (computeSha256Hex(keyBytes) !== computerId || !verify(null, payload, key, Buffer.from(signature, 'hex'))) {
        throw new ProtocolError('authentication_failed', 'signature does not prove ownership of computerId');
    }
}
