import { z } from 'zod';
import { emptySchema } from '../methodDefinition';

export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME_MS = 120_000;
export const MAX_PAIRING_ATTEMPTS = 5;
export const MAX_DEVICE_NAME_LENGTH = 64;

export const pairingErrorCodes = [
    'pairing_attempts_exhausted',
    'pairing_cancelled',
    'pairing_expired',
    'pairing_in_progress',
    'pairing_not_started',
    'wrong_code',
] as const;

/** The encrypted events that follow the pairing handshake, in order. */
export const pairingEvents = {
    'pair.identify': z.object({ deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH) }),
    'pair.confirm': emptySchema,
    'pair.complete': z.object({ computerId: z.string(), computerName: z.string(), daemonVersion: z.string() }),
};
export type PairingEventName = keyof typeof pairingEvents;
export type PairingEventBody<Name extends PairingEventName> = z.infer<(typeof pairingEvents)[Name]>;
