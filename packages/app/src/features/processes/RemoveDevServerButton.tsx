import { useNavigation } from '@react-navigation/native';
import type { DevServer } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { processStrings } from '@/strings/processes';

/** Asks for confirmation, removes the dev server and leaves its screen. */
export function RemoveDevServerButton({ devServer }: { devServer: DevServer }): ReactNode {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const removeMutation = useDaemonMutation('proc.devServer.remove');
    const [isConfirming, setIsConfirming] = useState(false);

    function handleRemoved(): void {
        setIsConfirming(false);
        navigation.goBack();
    }

    return (
        <>
            <IconButton
                icon="trash-outline"
                label={processStrings.removeDevServer}
                isDisabled={isOffline}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                title={processStrings.formatRemoveTitle(devServer.name)}
                description={processStrings.removeDescription}
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                isDestructive
                action={{
                    label: processStrings.remove,
                    isPending: removeMutation.isPending,
                    isDisabled: isOffline,
                    onPress: () => removeMutation.mutate({ devServerId: devServer.id }, { onSuccess: handleRemoved }),
                }}
            >
                {removeMutation.error && <Banner message={describeError(removeMutation.error)} />}
            </ConfirmSheet>
        </>
    );
}
