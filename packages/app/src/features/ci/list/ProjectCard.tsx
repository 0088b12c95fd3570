import { useNavigation } from '@react-navigation/native';
import type { Pipeline } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PendingState } from '@/components/PendingState';
import { joinDetails } from '@/formatting/joinDetails';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import { commonStrings } from '@/strings/common';
import { CardNote } from '../CardNote';
import { getVisibleData, LIST_POLL_INTERVAL_MS } from '../ciQueries';
import { ProviderErrorBanner } from '../ProviderErrorBanner';
import type { CiRoutes } from '../routes';
import { PipelineRow } from './PipelineRow';
import { ProviderCard } from './ProviderCard';

const NEWEST_PIPELINE_COUNT = 3;

/** The newest pipelines, and the newest one that awaits approval even if it is older. */
function selectPipelines(pipelines: Pipeline[]): Pipeline[] {
    const waitingIndex = pipelines.findIndex(({ status }) => status === 'awaiting_approval');
    return pipelines.filter((_pipeline, index) => index < NEWEST_PIPELINE_COUNT || index === waitingIndex);
}

/** Each card has its own request, so a slow or failing provider does not affect the others. */
export function ProjectCard({ provider, reference }: CiRoutes['ProjectPipelines']): ReactNode {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const query = usePolledQuery('ci.pipelines', { ...reference, pageIndex: 0 }, LIST_POLL_INTERVAL_MS);
    const pipelines = getVisibleData(query)?.pipelines;
    return (
        <ProviderCard
            provider={provider}
            title={reference.project}
            subtitle={joinDetails(ciStrings.providers[provider], reference.connectionName)}
            onHeaderPress={() => navigation.navigate('ProjectPipelines', { provider, reference })}
        >
            <ProviderErrorBanner provider={provider} query={query} />
            {!pipelines && isOffline && <CardNote text={commonStrings.offlineDescription} />}
            {!pipelines && !isOffline && !query.error && <PendingState />}
            {pipelines?.length === 0 && <CardNote text={ciStrings.noPipelineTitle} />}
            {selectPipelines(pipelines ?? []).map((pipeline) => (
                <View key={pipeline.id} style={styles.separated}>
                    <PipelineRow provider={provider} reference={reference} pipeline={pipeline} />
                </View>
            ))}
        </ProviderCard>
    );
}

const styles = StyleSheet.create((theme) => ({
    separated: { borderTopWidth: 1, borderColor: theme.colors.border },
}));
