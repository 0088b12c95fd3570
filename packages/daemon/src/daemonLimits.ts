import { PAIRING_CODE_LIFETIME_MS } from '@sidedesk/protocol';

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
