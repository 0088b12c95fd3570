import type { ReactNode } from 'react';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { StackScreen } from '@/components/StackScreen';
import { joinDetails } from '@/formatting/joinDetails';
import type { ScreenProps } from '@/navigation/screenTable';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import { ProviderContent } from '../ProviderContent';
import type { CiRoutes } from '../routes';
import { PipelineRow } from './PipelineRow';
import { usePipelineHistory } from './usePipelineHistory';

export function ProjectPipelinesScreen({ route }: ScreenProps<CiRoutes['ProjectPipelines']>): ReactNode {
    const { provider, reference } = route.params;
    const history = usePipelineHistory(reference);
    const isOffline = useIsOffline();

    function loadNextPage(): void {
        if (history.hasNextPage && !history.isFetchingNextPage && !isOffline) {
            void history.fetchNextPage();
        }
    }

    return (
        <StackScreen
            title={reference.project}
            subtitle={joinDetails(ciStrings.providers[provider], reference.connectionName)}
        >
            <ProviderContent provider={provider} query={history}>
                {(pipelines) =>
                    pipelines.length === 0 ? (
                        <EmptyState
                            icon="git-network-outline"
                            title={ciStrings.noPipelineTitle}
                            description={ciStrings.noPipelineDescription}
                        />
                    ) : (
                        <CardList
                            data={pipelines}
                            renderItem={({ item, index }) => (
                                <CardSegment isFirst={index === 0} isLast={index === pipelines.length - 1}>
                                    <PipelineRow provider={provider} reference={reference} pipeline={item} />
                                </CardSegment>
                            )}
                            keyExtractor={({ id }) => id}
                            onEndReached={loadNextPage}
                            ListFooterComponent={history.isFetchingNextPage ? <Spinner /> : null}
                        />
                    )
                }
            </ProviderContent>
        </StackScreen>
    );
}
