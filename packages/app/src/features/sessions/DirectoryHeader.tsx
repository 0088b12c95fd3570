import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import { useComputerRecord } from '@/runtime/runtimeHooks';

export function DirectoryHeader({ path, branch }: { path: string; branch: string | null }): ReactNode {
    const { homeDirectory } = useComputerRecord();
    return (
        <View style={styles.header}>
            <Icon name="folder-outline" />
            <View style={styles.names}>
                <AppText variant="control" numberOfLines={1}>
                    {getBaseName(path)}
                </AppText>
                <AppText variant="metadata" color="tertiaryText" numberOfLines={1} ellipsizeMode="head">
                    {abbreviatePath(path, homeDirectory)}
                </AppText>
            </View>
            {branch !== null && (
                <View style={styles.branch}>
                    <Icon name="git-branch-outline" size={14} color="tertiaryText" />
                    <AppText variant="metadata" color="secondaryText" numberOfLines={1} style={styles.branchName}>
                        {branch}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
        backgroundColor: theme.colors.cardHeader,
    },
    names: { flex: 1 },
    branch: { maxWidth: '35%', flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    branchName: { flexShrink: 1 },
}));
