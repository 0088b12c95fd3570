import { useNavigation } from '@react-navigation/native';
import type { RepositoryStatus } from '@sidedesk/protocol';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ChoiceBar } from '@/components/ChoiceBar';
import { EmptyState } from '@/components/EmptyState';
import { ListHeader } from '@/components/ListHeader';
import { TourTarget } from '@/features/tours/TourTarget';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commitStrings, gitStrings, pushStrings } from '@/strings/git';
import { canCommit, CommitBlockers } from '../commit/CommitBlockers';
import { GitErrorBanner } from '../GitErrorBanner';
import type { FileListPaging } from '../useFileListQuery';
import { BranchCard } from './BranchCard';
import { buildChangeRows, type ChangeFilter } from './buildChangeRows';
import { ChangeListRow } from './ChangeListRow';
import { useFileStaging } from './useFileStaging';

const FILTER_CHOICES: { value: ChangeFilter; label: string }[] = [
    { value: 'all', label: gitStrings.all },
    { value: 'staged', label: gitStrings.areas.staged },
    { value: 'unstaged', label: gitStrings.areas.unstaged },
];

interface ChangeListProps {
    repositoryPath: string;
    status: RepositoryStatus;
    paging: FileListPaging;
}

/** Memoized, because its screen renders again on each change of focus and each event of the file watcher. */
export const ChangeList = memo(function ChangeList({ repositoryPath, status, paging }: ChangeListProps): ReactNode {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const [filter, setFilter] = useState<ChangeFilter>('all');
    const rows = useMemo(() => buildChangeRows(status, filter), [status, filter]);
    const { rootPath, branch, staged, unstaged } = status;
    const staging = useFileStaging(repositoryPath, rootPath);
    const emptyArea = staged.totalCount + unstaged.totalCount === 0 ? 'all' : filter;
    const isUnpublished = branch.name !== null && branch.upstream === null;
    const isPushNext = branch.ahead > 0 && staged.totalCount === 0;

    return (
        <>
            <CardList
                data={rows}
                renderItem={({ item }) => (
                    <ChangeListRow row={item} rootPath={rootPath} staging={staging} paging={paging} />
                )}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                ListHeaderComponent={
                    <ListHeader>
                        <BranchCard repositoryPath={repositoryPath} branch={branch} />
                        <CommitBlockers status={status} />
                        <TourTarget hintId="changeFilter">
                            <ChoiceBar choices={FILTER_CHOICES} selectedValue={filter} onSelect={setFilter} />
                        </TourTarget>
                    </ListHeader>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="checkmark-done-outline"
                        title={gitStrings.emptyAreaTitles[emptyArea]}
                        description={gitStrings.emptyAreaDescriptions[emptyArea]}
                    />
                }
            />
            <ActionBar notice={<GitErrorBanner error={staging.error} />}>
                <Button
                    variant={isPushNext ? 'primary' : 'secondary'}
                    icon="arrow-up"
                    label={isUnpublished ? pushStrings.publish : pushStrings.push}
                    isDisabled={isOffline}
                    onPress={() => navigation.navigate('Push', { repositoryPath })}
                />
                <Button
                    variant={isPushNext ? 'secondary' : 'primary'}
                    icon="git-commit-outline"
                    label={commitStrings.commit}
                    isDisabled={isOffline || !canCommit(status)}
                    onPress={() => navigation.navigate('NewCommit', { repositoryPath })}
                />
            </ActionBar>
        </>
    );
});
