import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { describeError } from '@/strings/errors';
import { useRemoteAccess } from './useRemoteAccess';

/** When mounted, offers remote access for the selected computer unless it is already on. */
export function RemoteAccessOffer(): ReactNode {
    const { name } = useComputerRecord();
    const { isOn, change } = useRemoteAccess();
    const [isDismissed, setIsDismissed] = useState(false);
    return (
        <>
            {isOn && <Banner tone="success" icon="globe-outline" message={computerStrings.formatTurnedOn(name)} />}
            <ConfirmSheet
                isOpen={!isOn && !isDismissed}
                onClose={() => setIsDismissed(true)}
                title={computerStrings.offerTitle}
                description={computerStrings.formatOffer(name)}
                action={{
                    label: computerStrings.turnOn,
                    onPress: () => change.mutate(true),
                    isPending: change.isPending,
                }}
            >
                {change.error && <Banner message={describeError(change.error)} />}
            </ConfirmSheet>
        </>
    );
}
