import { PAIRING_CODE_LIFETIME_MS } from '@sidedesk/protocol';
import type { Logger } from 'pino';
import type { AgentDefinition } from './agents/agentDriver';
import type { Advertiser } from './transport/mdnsAdvertiser';

export const DEFAULT_LIMITS = {
    maxHandshakesPerAddress: 4,
    maxHandshakes: 32,
    maxFailedHandshakesPerMinute: 30,
    agentIdleTimeoutMs: 15 * 60_000,
    alertAcknowledgementTimeoutMs: 3000,
    ciRequestTimeoutMs: 20_000,
    gitCommitTimeoutMs: 10 * 60_000,
    gitPushTimeoutMs: 2 * 60_000,
    relayPingIntervalMs: 15_000,
    shellProbeTimeoutMs: 30_000,
    pairingCodeLifetimeMs: PAIRING_CODE_LIFETIME_MS,
};
export type DaemonLimits = typeof DEFAULT_LIMITS;

export interface DaemonOptions {
    stateDirectory: string;
    homeDirectory: string;
    computerName: string;
    /** Omitted to listen on every interface. */
    host?: string;
    /** 0 selects a free port. */
    port: number;
    /** The environment in which the login shell is started. */
    environment: NodeJS.ProcessEnv;
    agents: AgentDefinition[];
    logger: Logger;
    getTime: () => number;
    /** Omitted when the daemon is not announced on the network. */
    advertiser?: Advertiser;
    limits?: Partial<DaemonLimits>;
}
