import { randomBytes } from 'node:crypto';
import { ed25519 } from '@noble/curves/ed25519.js';
import { computeFingerprint, deriveKeyPair, KEY_BYTES, type X25519KeyPair } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import { nodeCrypto } from '../transport/nodeCrypto';

export interface DaemonIdentity {
    staticKeys: X25519KeyPair;
    /** The SHA-256 of the static public key. */
    fingerprint: string;
    /** An Ed25519 key that proves ownership of `computerId`. */
    relayPrivateKey: Uint8Array;
    /** The computer's address on the relay: the SHA-256 of the Ed25519 public key. */
    computerId: string;
}

/** Generates the keys on the first start. */
export async function loadIdentity(database: Database): Promise<DaemonIdentity> {
    database
        .prepare('INSERT OR IGNORE INTO identity (id, static_private_key, relay_private_key) VALUES (1, ?, ?)')
        .run(randomBytes(KEY_BYTES), randomBytes(KEY_BYTES));
    const { staticPrivateKey, relayPrivateKey } = database
        .prepare('SELECT static_private_key AS staticPrivateKey, relay_private_key AS relayPrivateKey FROM identity')
        .get() as { staticPrivateKey: Buffer; relayPrivateKey: Buffer };
    const staticKeys = deriveKeyPair(staticPrivateKey);
    return {
        staticKeys,
        fingerprint: await computeFingerprint(nodeCrypto, staticKeys.publicKey),
        relayPrivateKey,
        computerId: await computeFingerprint(nodeCrypto, ed25519.getPublicKey(relayPrivateKey)),
    };
}
