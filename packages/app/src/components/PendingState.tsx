import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Takes the place of data that has not arrived from the computer: a spinner, or a notice while offline. */
export function PendingState(): ReactNode {
    if (useIsOffline()) {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                title={commonStrings.offlineTitle}
                description={commonStrings.offlineDescription}
            />
        );
    }
    return (
        <View style={styles.container}>
            <Spinner />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: theme.spacing.xl },
}));
