import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountState, useComputer, useComputerRecord, useConnectionStatus } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { connectionStrings } from '@/strings/connection';
import { errorStrings } from '@/strings/errors';
import { Banner } from './Banner';

export function ConnectionBanner(): ReactNode {
    const navigation = useNavigation();
    const { connection, remoteAccess } = useComputer();
    const { name, addresses } = useComputerRecord();
    const status = useConnectionStatus();
    const { session, isEntitled } = useAccountState();
    const isRelayBlocked = useStore(remoteAccess.store, ({ grant }) => grant !== undefined) && !(isEntitled && session);
    const planAction = { label: connectionStrings.viewPlan, onPress: (): void => navigation.navigate('Subscription') };
    const retryAction = { label: commonStrings.retry, onPress: (): void => connection.connect() };

    switch (status) {
        case 'unreachable':
            return (
                <Banner
                    tone="neutral"
                    icon="cloud-offline-outline"
                    title={connectionStrings.unreachableTitle}
                    message={
                        isRelayBlocked
                            ? connectionStrings.relayBlockedDescription
                            : connectionStrings.unreachableDescription
                    }
                    action={isRelayBlocked ? planAction : retryAction}
                    isFullWidth
                />
            );
        case 'unpaired':
            return (
                <Banner
                    message={errorStrings.unpaired}
                    action={{
                        label: connectionStrings.pairAgain,
                        onPress: () => navigation.navigate('Pair', { name, addresses }),
                    }}
                    isFullWidth
                />
            );
        case 'app_outdated':
        case 'daemon_outdated':
            return <Banner message={errorStrings[status]} action={retryAction} isFullWidth />;
        default:
            return null;
    }
}
