import { PairingClient, type UnconfirmedPairing } from '@sidedesk/client';
import { hasErrorCode, type NetworkAddress } from '@sidedesk/protocol';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '@/runtime/runtimeHooks';
import { describeError, errorStrings } from '@/strings/errors';
import { pairingStrings } from '@/strings/pairing';

export type PairingStep =
    | { name: 'entering'; errorText?: string }
    | { name: 'checking' }
    | { name: 'verifying' | 'confirming'; pairing: UnconfirmedPairing }
    | { name: 'paired' | 'subscriptionRequired' }
    | { name: 'failed'; errorText: string };

export interface PairingFlow {
    step: PairingStep;
    submitCode: (code: string) => Promise<void>;
    confirmWords: (pairing: UnconfirmedPairing) => Promise<void>;
}

function getStepAfterError(error: unknown, remainingAttemptCount: number): PairingStep {
    if (remainingAttemptCount === 0 || hasErrorCode(error, 'pairing_attempts_exhausted')) {
        return { name: 'failed', errorText: errorStrings.pairing_attempts_exhausted };
    }
    const errorText = hasErrorCode(error, 'wrong_code')
        ? pairingStrings.formatWrongCode(remainingAttemptCount)
        : describeError(error);
    return { name: 'entering', errorText };
}

/** Leaving the screen cancels the pairing, and nothing is stored on either side. */
export function usePairing(addresses: NetworkAddress[]): PairingFlow {
    const { services, computers } = useRuntime();
    const [client] = useState(() => new PairingClient(services, addresses, services.deviceName));
    const [step, setStep] = useState<PairingStep>({ name: 'entering' });
    const attemptRef = useRef<Promise<UnconfirmedPairing | undefined>>(undefined);

    useEffect(() => () => void attemptRef.current?.then((pairing) => pairing?.cancelPairing()), []);

    async function submitCode(code: string): Promise<void> {
        setStep({ name: 'checking' });
        const attempt = client.submitCode(code);
        attemptRef.current = attempt.catch(() => undefined);
        try {
            const pairing = await attempt;
            // Only the handshake proves which computer is at the address.
            if (!computers.canPairComputer(pairing.fingerprint)) {
                pairing.cancelPairing();
                setStep({ name: 'subscriptionRequired' });
                return;
            }
            setStep({ name: 'verifying', pairing });
            void pairing.closed.then((error) =>
                setStep((current) =>
                    current.name === 'verifying' ? { name: 'failed', errorText: describeError(error) } : current,
                ),
            );
        } catch (error) {
            setStep(getStepAfterError(error, client.remainingAttemptCount));
        }
    }

    async function confirmWords(pairing: UnconfirmedPairing): Promise<void> {
        setStep({ name: 'confirming', pairing });
        try {
            await computers.addComputer(await pairing.confirmWords(), addresses);
            setStep({ name: 'paired' });
        } catch (error) {
            setStep({ name: 'failed', errorText: describeError(error) });
        }
    }

    return { step, submitCode, confirmWords };
}
