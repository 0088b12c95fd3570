import { StackActions, useNavigation } from '@react-navigation/native';
import { PAIRING_CODE_LENGTH } from '@sidedesk/protocol';
import { type ReactNode, useEffect } from 'react';
import { Banner } from '@/components/Banner';
import { CodeEntry } from '@/components/CodeEntry';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/navigation/screenTable';
import { pairingStrings } from '@/strings/pairing';
import type { PairingRoutes } from './routes';
import { usePairing } from './usePairing';
import { WordComparison } from './WordComparison';

export function PairScreen({ route }: ScreenProps<PairingRoutes['Pair']>): ReactNode {
    const { name, addresses } = route.params;
    const navigation = useNavigation();
    const { step, submitCode, confirmWords } = usePairing(addresses);

    // A new computer replaces the whole navigator. This covers pairing again with the selected one.
    useEffect(() => {
        if (step.name === 'paired') {
            navigation.reset({ routes: [{ name: 'Tabs' }] });
        } else if (step.name === 'subscriptionRequired') {
            navigation.dispatch(StackActions.replace('Subscription'));
        }
    }, [step, navigation]);

    return (
        <StackScreen title={pairingStrings.pairTitle} subtitle={name} hasConnectionBanner={false}>
            {(step.name === 'entering' || step.name === 'checking') && (
                <CodeEntry
                    title={pairingStrings.codeHeading}
                    description={pairingStrings.formatCodeDescription(name)}
                    label={pairingStrings.codeLabel}
                    digitCount={PAIRING_CODE_LENGTH}
                    isChecking={step.name === 'checking'}
                    onSubmit={submitCode}
                >
                    {step.name === 'entering' && step.errorText !== undefined && <Banner message={step.errorText} />}
                </CodeEntry>
            )}
            {(step.name === 'verifying' || step.name === 'confirming') && (
                <WordComparison
                    words={step.pairing.words}
                    isConfirming={step.name === 'confirming'}
                    onConfirm={() => void confirmWords(step.pairing)}
                    onCancel={() => navigation.goBack()}
                />
            )}
            {step.name === 'failed' && (
                <EmptyState
                    icon="close-circle-outline"
                    title={pairingStrings.failedTitle}
                    description={step.errorText}
                    action={{ label: pairingStrings.startOver, onPress: () => navigation.goBack() }}
                />
            )}
        </StackScreen>
    );
}
