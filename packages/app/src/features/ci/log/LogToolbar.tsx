import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ToneDot } from '@/components/ToneDot';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import type { LogReader } from './LogReader';

export function LogToolbar({ reader, statusBadge }: { reader: LogReader; statusBadge: ReactNode }): ReactNode {
    const { logWindow, isFollowing, pendingPosition, failure } = useStore(reader.store);
    const isOffline = useIsOffline();
    const isLive = isFollowing && !isOffline && !failure && logWindow?.pages.at(-1)?.continuation === 'live';
    const pendingType = pendingPosition?.type;
    return (
        <View style={styles.toolbar}>
            <View style={styles.status}>
                {isLive ? (
                    <>
                        <ToneDot tone="information" />
                        <AppText variant="metadata" color="secondaryText">
                            {ciStrings.following}
                        </AppText>
                    </>
                ) : (
                    statusBadge
                )}
            </View>
            <IconButton
                icon="arrow-up-outline"
                label={ciStrings.jumpToStart}
                isPending={pendingType === 'start' || pendingType === 'before'}
                isDisabled={isOffline}
                onPress={() => reader.jumpTo('start')}
            />
            <IconButton
                icon="arrow-down-outline"
                label={ciStrings.jumpToEnd}
                isPending={pendingType === 'end' || (pendingType === 'after' && !isFollowing)}
                isDisabled={isOffline}
                onPress={() => reader.jumpTo('end')}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.xs,
        borderTopWidth: 1,
        borderColor: theme.colors.border,
    },
    status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
