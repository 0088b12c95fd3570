import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/TabScreen';
import { NothingSharedState } from '@/features/sharing/NothingSharedState';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { gitStrings } from '@/strings/git';
import { GitQueryContent } from './GitQueryContent';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from './listProps';
import { RepositoryCard } from './RepositoryCard';

/** Only an open repository is watched, so the list is polled. */
const REFETCH_INTERVAL_MS = 15_000;

function NoRepositoryState({ searchAction }: { searchAction: ButtonAction }): ReactNode {
    const { data } = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    if (data?.directories.length === 0) {
        return <NothingSharedState />;
    }
    return (
        <EmptyState
            icon="git-branch-outline"
            title={gitStrings.emptyTitle}
            description={gitStrings.emptyDescription}
            action={searchAction}
        />
    );
}

export function GitScreen(): ReactNode {
    const query = usePolledQuery('git.repositories', {}, REFETCH_INTERVAL_MS);
    const searchAction: ButtonAction = {
        label: gitStrings.searchAgain,
        isPending: query.isFetching,
        isDisabled: !query.isEnabled,
        onPress: () => void query.refetch(),
    };

    return (
        <TabScreen title={gitStrings.title}>
            <GitQueryContent query={query}>
                {({ repositories, isTruncated }) =>
                    repositories.length === 0 && !isTruncated ? (
                        <NoRepositoryState searchAction={searchAction} />
                    ) : (
                        <FlashList
                            data={repositories}
                            renderItem={({ item }) => <RepositoryCard repository={item} />}
                            keyExtractor={({ path }) => path}
                            ListFooterComponent={
                                isTruncated ? <Banner tone="neutral" message={gitStrings.repositoryLimit} /> : null
                            }
                            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
                            contentContainerStyle={LIST_CONTENT_STYLE}
                        />
                    )
                }
            </GitQueryContent>
        </TabScreen>
    );
}
