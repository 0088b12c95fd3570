import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccountState, useConnectionMode, useIsOffline } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { describeError } from '@/strings/errors';
import { useRemoteAccess } from './useRemoteAccess';

export function RemoteAccessRow(): ReactNode {
    const navigation = useNavigation();
    const { session, isEntitled } = useAccountState();
    const { isOn, change } = useRemoteAccess();
    const isOffline = useIsOffline();
    const isRelayed = useConnectionMode() === 'relay';
    const [isConfirming, setIsConfirming] = useState(false);
    const opensSubscription = !isOn && !(isEntitled && session);

    function describeState(): string {
        if (!isEntitled) {
            return computerStrings.lockedHint;
        }
        if (!session) {
            return computerStrings.remoteAccessSignedOut;
        }
        if (isOffline) {
            return computerStrings.remoteAccessOffline;
        }
        return isOn ? computerStrings.remoteAccessOn : computerStrings.remoteAccessOff;
    }

    function handleChange(shouldBeOn: boolean): void {
        if (opensSubscription) {
            navigation.navigate('Subscription');
        } else if (isRelayed) {
            setIsConfirming(true);
        } else {
            change.mutate(shouldBeOn);
        }
    }

    function confirmTurnOff(): void {
        setIsConfirming(false);
        change.mutate(false);
    }

    return (
        <>
            <SwitchRow
                icon="globe-outline"
                title={computerStrings.remoteAccess}
                subtitle={describeState()}
                isOn={isOn}
                onChange={handleChange}
                isPending={change.isPending}
                isDisabled={isOffline && !opensSubscription}
            />
            {change.error && <Banner message={describeError(change.error)} isFullWidth />}
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={computerStrings.turnOffTitle}
                description={computerStrings.turnOffDescription}
                action={{ label: computerStrings.turnOff, onPress: confirmTurnOff }}
                isDestructive
            />
        </>
    );
}
