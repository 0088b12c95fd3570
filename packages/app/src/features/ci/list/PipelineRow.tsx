import { useNavigation } from '@react-navigation/native';
import type { Pipeline } from '@sidedesk/protocol';
import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { abbreviateCommitId } from '@/formatting/abbreviateCommitId';
import { joinDetails } from '@/formatting/joinDetails';
import { useDetailRoute } from '@/navigation/paneHooks';
import { formatPipelineNumber } from '../ciFormatting';
import { CiStatusBadge } from '../CiStatusBadge';
import type { CiRoutes } from '../routes';

type PipelineRowProps = CiRoutes['ProjectPipelines'] & { pipeline: Pipeline };

export function PipelineRow({ provider, reference, pipeline }: PipelineRowProps): ReactNode {
    const navigation = useNavigation();
    const { id, name, status, branch, commit, createdAt } = pipeline;
    const pipelineReference = { ...reference, pipelineId: id };
    const isSelected = hashKey([useDetailRoute('Pipeline')?.params.reference]) === hashKey([pipelineReference]);
    return (
        <Pressable
            role="button"
            aria-selected={isSelected}
            onPress={() => navigation.navigate('Pipeline', { provider, reference: pipelineReference })}
            style={({ pressed }) => [styles.row, isSelected && styles.selected, pressed && styles.pressed]}
        >
            <View style={styles.line}>
                <AppText variant="title" numberOfLines={2} style={styles.name}>
                    {name}
                </AppText>
                <CiStatusBadge status={status} />
            </View>
            <View style={styles.line}>
                <View style={styles.source}>
                    {branch !== null && <Icon name="git-branch-outline" size={13} color="tertiaryText" />}
                    <AppText variant="metadata" color="secondaryText" numberOfLines={1} style={styles.branch}>
                        {branch}
                    </AppText>
                    <AppText variant="metadata" color="tertiaryText" numberOfLines={1} style={styles.commit}>
                        {joinDetails(commit && abbreviateCommitId(commit), formatPipelineNumber(pipeline))}
                    </AppText>
                </View>
                <AgeText timestamp={createdAt} />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { gap: theme.spacing.xs, padding: theme.spacing.md },
    selected: { backgroundColor: theme.tones.accent.fill },
    pressed: { backgroundColor: theme.colors.pressed },
    line: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    name: { flex: 1 },
    source: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs, overflow: 'hidden' },
    commit: { flexShrink: 0 },
    branch: { flexShrink: 1, paddingRight: theme.spacing.xs },
}));
