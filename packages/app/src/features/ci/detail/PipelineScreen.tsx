import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { StackScreen } from '@/components/StackScreen';
import { joinDetails } from '@/formatting/joinDetails';
import type { ScreenProps } from '@/navigation/screenTable';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { useRuntime } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import { formatPipelineNumber } from '../ciFormatting';
import { DETAIL_POLL_INTERVAL_MS, getVisibleData } from '../ciQueries';
import { ProviderContent } from '../ProviderContent';
import type { CiRoutes } from '../routes';
import { PipelineContent } from './PipelineContent';

export function PipelineScreen({ route }: ScreenProps<CiRoutes['Pipeline']>): ReactNode {
    const { provider, reference } = route.params;
    const { openWebLink } = useRuntime().services;
    const query = usePolledQuery('ci.pipeline', reference, DETAIL_POLL_INTERVAL_MS);
    const pipeline = getVisibleData(query)?.pipeline;
    const providerName = ciStrings.providers[provider];

    return (
        <StackScreen
            title={[ciStrings.pipeline, pipeline && formatPipelineNumber(pipeline)].join(' ').trim()}
            subtitle={joinDetails(providerName, reference.project)}
            headerActions={
                pipeline && (
                    <IconButton
                        icon="open-outline"
                        label={ciStrings.formatOpenIn(providerName)}
                        onPress={() => openWebLink(pipeline.webUrl)}
                    />
                )
            }
        >
            <ProviderContent provider={provider} query={query}>
                {(detail) => <PipelineContent key={hashKey([reference])} {...route.params} {...detail} />}
            </ProviderContent>
        </StackScreen>
    );
}
