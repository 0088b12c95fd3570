import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useComputer, useComputerRecord, useIsOffline, useRuntime } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { describeError } from '@/strings/errors';
import { useComputerSelection } from './useComputerSelection';

export function UnpairButton(): ReactNode {
    const navigation = useNavigation();
    const { computers } = useRuntime();
    const computer = useComputer();
    const { name } = useComputerRecord();
    const { isSelected } = useComputerSelection();
    const isOffline = useIsOffline();
    const [isConfirming, setIsConfirming] = useState(false);
    const removal = useMutation({ mutationFn: () => computers.removeComputer(computer) });

    function closeScreen(): void {
        setIsConfirming(false);
        navigation.goBack();
    }

    function unpairComputer(): void {
        // Removing the selected computer replaces the whole navigator.
        removal.mutate(undefined, { onSuccess: isSelected ? undefined : closeScreen });
    }

    return (
        <>
            <Button
                variant="destructive"
                label={computerStrings.unpairComputer}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={computerStrings.formatUnpairTitle(name)}
                description={computerStrings.unpairDescription}
                action={{ label: computerStrings.unpair, onPress: unpairComputer, isPending: removal.isPending }}
                isDestructive
            >
                {isOffline && removal.isIdle && (
                    <Banner tone="neutral" icon="cloud-offline-outline" message={computerStrings.unpairOfflineNote} />
                )}
                {removal.error && <Banner message={describeError(removal.error)} />}
            </ConfirmSheet>
        </>
    );
}
