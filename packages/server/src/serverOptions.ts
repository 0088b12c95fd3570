import type { Logger } from 'pino';
import type { Mailer } from './auth/smtpMailer';
import type { ReceiptValidator } from './entitlements/receiptValidator';
import type { PushSender } from './push/pushSender';
import type { Stores } from './storage/createStores';

/** A rate applies to each client address, unless its name says otherwise. */
export const DEFAULT_LIMITS = {
    maxRequestsPerMinute: 300,
    maxCodeRequestsPerHour: 20,
    maxCodeChecksPerHour: 60,
    maxRegistrationsPerMinute: 60,
    maxPushRegistrationsPerHour: 60,
    maxPushesPerHandlePerMinute: 20,
    maxConnectionsPerComputer: 16,
    /** The longest that a relayed connection outlives its session or entitlement. */
    accessCheckIntervalMs: 5000,
    socketIdleTimeoutMs: 45_000,
};
export type ServerLimits = typeof DEFAULT_LIMITS;

export interface ServerOptions {
    databasePath: string;
    /** The address that apps are built with. Daemons sign its host name. */
    publicUrl: string;
    /** The addresses and ranges whose `X-Forwarded-For` is believed, separated by commas. */
    trustedProxies: string;
    mailer: Mailer;
    receiptValidator: ReceiptValidator;
    pushSender: PushSender;
    logger: Logger;
    getTime: () => number;
    limits?: Partial<ServerLimits>;
}

/** What every route file may use. */
export interface ServerContext extends ServerOptions, Stores {
    limits: ServerLimits;
}
