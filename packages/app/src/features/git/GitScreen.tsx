import type { ReactNode } from 'react';
import type { ButtonAction } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { TabScreen } from '@/components/TabScreen';
import { SharedDirectoriesContent } from '@/features/sharing/SharedDirectoriesContent';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { gitStrings } from '@/strings/git';
import { GitQueryContent } from './GitQueryContent';
import { RepositoryCard } from './RepositoryCard';

/** Only an open repository is watched, so the list is polled. */
const REFETCH_INTERVAL_MS = 15_000;

function NoRepositoryState({ searchAction }: { searchAction: ButtonAction }): ReactNode {
    return (
        <SharedDirectoriesContent>
            {() => (
                <EmptyState
                    icon="git-branch-outline"
                    title={gitStrings.emptyTitle}
                    description={gitStrings.emptyDescription}
                    action={searchAction}
                />
            )}
        </SharedDirectoriesContent>
    );
}

export function GitScreen(): ReactNode {
    const query = usePolledQuery('git.repositories', {}, REFETCH_INTERVAL_MS);
    const searchAction: ButtonAction = {
        label: gitStrings.checkAgain,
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
                        <CardList
                            data={repositories}
                            renderItem={({ item }) => <RepositoryCard repository={item} />}
                            keyExtractor={({ path }) => path}
                            ListFooterComponent={isTruncated ? <Footnote text={gitStrings.repositoryLimit} /> : null}
                        />
                    )
                }
            </GitQueryContent>
        </TabScreen>
    );
}
