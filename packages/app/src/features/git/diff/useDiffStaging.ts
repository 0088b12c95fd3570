import type { ChangeArea, FileReview, GitDiff } from '@sidedesk/protocol';
import { useReloadingMutation } from '@/runtime/reloadingHooks';
import type { LineSelection } from './useLineSelection';

export interface DiffStagingOptions {
    path: string;
    from: ChangeArea;
    diff: GitDiff;
    selection: LineSelection;
    onLinesMoved: (review: FileReview) => void;
}

interface DiffStaging {
    moveFile: () => void;
    moveLines: () => void;
    isMovingFile: boolean;
    isMovingLines: boolean;
    /** Of the most recent action. */
    error: Error | null;
}

export function useDiffStaging({ path, from, diff, selection, onLinesMoved }: DiffStagingOptions): DiffStaging {
    const fileMove = useReloadingMutation('git.moveFile', {
        displayedQuery: 'git.diff',
        backgroundQueries: ['git.status'],
        onSuccess: selection.clearSelection,
    });
    const linesMove = useReloadingMutation('git.moveLines', {
        backgroundQueries: ['git.diff', 'git.status'],
        onSuccess: (review) => {
            selection.clearSelection();
            onLinesMoved(review);
        },
    });
    const params = { path, from, diffId: diff.diffId };
    return {
        moveFile: () => fileMove.mutate(params),
        moveLines: () => linesMove.mutate({ ...params, changeIndexes: [...selection.selectedIndexes] }),
        isMovingFile: fileMove.isPending,
        isMovingLines: linesMove.isPending,
        error: fileMove.submittedAt > linesMove.submittedAt ? fileMove.error : linesMove.error,
    };
}
