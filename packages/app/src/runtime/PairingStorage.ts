import { bytesToHex } from '@noble/hashes/utils.js';
import type { PairingKeys } from '@sidedesk/client';
import { z } from 'zod';
import type { AppServices } from '@/services';
import { parseStoredJson } from './parseStoredJson';

const RECORDS_KEY = 'computers';
const CACHE_KEY_NAME = 'cacheKey';
/** MMKV takes a text key of at most 32 bytes, which holds 16 random bytes in hex. */
const CACHE_KEY_BYTES = 16;

const computerRecordSchema = z.object({
    fingerprint: z.string(),
    computerId: z.string(),
    name: z.string(),
    daemonVersion: z.string(),
    homeDirectory: z.string().optional(),
    addresses: z.array(z.object({ host: z.string(), port: z.number() })),
    pairedAt: z.number(),
});
export type ComputerRecord = z.infer<typeof computerRecordSchema>;

const storedRecordsSchema = z.object({ version: z.literal(1), records: z.array(computerRecordSchema) });
const pairingKeysSchema = z.object({ devicePrivateKey: z.hex(), devicePublicKey: z.hex(), daemonPublicKey: z.hex() });

const relayGrantSchema = z.object({ serverUrl: z.string(), relayToken: z.hex() });
/** A computer's permission for this device to reach it through one server. */
export type RelayGrant = z.infer<typeof relayGrantSchema>;

function getRelayGrantName(fingerprint: string): string {
    return `relay.${fingerprint}`;
}

function getKeysName(fingerprint: string): string {
    return `pairing.${fingerprint}`;
}

/** The stored form of pairings: records in the preferences, keys and relay tokens in the secure store. */
export class PairingStorage {
    constructor(private readonly services: AppServices) {}

    async readRecords(): Promise<ComputerRecord[]> {
        const json = await this.services.preferenceStorage.getItem(RECORDS_KEY);
        return parseStoredJson(json, storedRecordsSchema)?.records ?? [];
    }

    writeRecords(records: ComputerRecord[]): Promise<void> {
        return this.services.preferenceStorage.setItem(RECORDS_KEY, JSON.stringify({ version: 1, records }));
    }

    async readKeys(fingerprint: string): Promise<PairingKeys | undefined> {
        return parseStoredJson(await this.services.secureStorage.getItem(getKeysName(fingerprint)), pairingKeysSchema);
    }

    writeKeys(fingerprint: string, keys: PairingKeys): Promise<void> {
        return this.services.secureStorage.setItem(getKeysName(fingerprint), JSON.stringify(keys));
    }

    deleteKeys(fingerprint: string): Promise<void> {
        return this.services.secureStorage.removeItem(getKeysName(fingerprint));
    }

    async readRelayGrant(fingerprint: string): Promise<RelayGrant | undefined> {
        const json = await this.services.secureStorage.getItem(getRelayGrantName(fingerprint));
        return parseStoredJson(json, relayGrantSchema);
    }

    /** `undefined` deletes the grant. */
    writeRelayGrant(fingerprint: string, grant: RelayGrant | undefined): Promise<void> {
        const { secureStorage } = this.services;
        const name = getRelayGrantName(fingerprint);
        return grant ? secureStorage.setItem(name, JSON.stringify(grant)) : secureStorage.removeItem(name);
    }

    /** Generates the key on first use. */
    async loadCacheKey(): Promise<string> {
        const { secureStorage, crypto } = this.services;
        const storedKey = await secureStorage.getItem(CACHE_KEY_NAME);
        if (storedKey) {
            return storedKey;
        }
        const newKey = bytesToHex(crypto.generateRandomBytes(CACHE_KEY_BYTES));
        await secureStorage.setItem(CACHE_KEY_NAME, newKey);
        return newKey;
    }
}
