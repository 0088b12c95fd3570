import { type FileReview, isChangeArea } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { diffStrings } from '@/strings/git';
import { DiffRowList } from './DiffRowList';
import { FileChangeSummary } from './FileChangeSummary';
import { StagingActions } from './StagingActions';
import type { DisplayedDiff } from './useDiffRow';
import { useLineSelection } from './useLineSelection';

interface DiffContentProps extends DisplayedDiff {
    onLinesMoved: (review: FileReview) => void;
}

export function DiffContent({ path, source, diff, onLinesMoved }: DiffContentProps): ReactNode {
    const selection = useLineSelection(diff.diffId);
    return (
        <>
            {diff.rowCount > 0 ? (
                <DiffRowList path={path} source={source} diff={diff} selection={selection} />
            ) : (
                <>
                    <FileChangeSummary diff={diff} />
                    <EmptyState
                        icon="document-outline"
                        title={diffStrings.contentTitles[diff.contentKind]}
                        description={diffStrings.contentDescriptions[diff.contentKind]}
                    />
                </>
            )}
            {isChangeArea(source) && (
                <StagingActions
                    path={path}
                    from={source}
                    diff={diff}
                    selection={selection}
                    onLinesMoved={onLinesMoved}
                />
            )}
        </>
    );
}
