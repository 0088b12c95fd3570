import { useNavigation } from '@react-navigation/native';
import type { DiffSource, FileChange } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { ToneDot } from '@/components/ToneDot';
import { gitStrings } from '@/strings/git';
import { LineCounts } from './LineCounts';
import { TONES_BY_STATUS } from './statusTones';

interface FileChangeRowProps {
    rootPath: string;
    change: FileChange;
    source: DiffSource;
    /** A control at the right. */
    action?: ReactNode;
}

/** A changed file. Pressing it opens its diff. */
export function FileChangeRow({ rootPath, change, source, action }: FileChangeRowProps): ReactNode {
    const navigation = useNavigation();
    const { relativePath, status, lineCounts } = change;
    const segments = relativePath.split('/');
    const directory = segments.slice(0, -1).join('/');
    return (
        <View style={styles.row}>
            <Pressable
                role="button"
                onPress={() => navigation.navigate('Diff', { path: `${rootPath}/${relativePath}`, source })}
                style={({ pressed }) => [styles.file, pressed && styles.pressed]}
            >
                <View style={styles.names}>
                    <AppText variant="title" numberOfLines={1} ellipsizeMode="middle">
                        {segments.at(-1)}
                    </AppText>
                    <View style={styles.details}>
                        <ToneDot tone={TONES_BY_STATUS[status]} />
                        <AppText variant="metadata" color="secondaryText">
                            {gitStrings.statuses[status]}
                        </AppText>
                        <AppText
                            variant="metadata"
                            color="tertiaryText"
                            numberOfLines={1}
                            ellipsizeMode="head"
                            style={styles.directory}
                        >
                            {directory && `· ${directory}`}
                        </AppText>
                    </View>
                </View>
                {lineCounts && <LineCounts counts={lineCounts} />}
            </Pressable>
            {action !== undefined && <View style={styles.action}>{action}</View>}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row' },
    file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.md },
    pressed: { backgroundColor: theme.colors.pressed },
    names: { flex: 1, gap: 2 },
    details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    directory: { flexShrink: 1 },
    action: {
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.xs,
        borderLeftWidth: 1,
        borderColor: theme.colors.border,
    },
}));
