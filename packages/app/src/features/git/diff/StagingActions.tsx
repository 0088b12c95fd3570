import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TourTarget } from '@/features/tours/TourTarget';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { diffStrings } from '@/strings/git';
import { GitErrorBanner } from '../GitErrorBanner';
import { type DiffStagingOptions, useDiffStaging } from './useDiffStaging';

/** The two buttons never swap roles, so a diff that reloads just before a tap cannot stage more than was selected. */
export function StagingActions(props: DiffStagingOptions): ReactNode {
    const { from, diff, selection } = props;
    const { moveFile, moveLines, isMovingFile, isMovingLines, error } = useDiffStaging(props);
    const isOffline = useIsOffline();
    const selectedCount = selection.selectedIndexes.size;
    // Staging itself changes the diff, and the reloaded diff can arrive before the reply.
    const notice =
        selection.isOutdated && !isMovingLines ? (
            <Banner tone="information" message={diffStrings.selectionCleared} />
        ) : (
            <GitErrorBanner error={error} />
        );

    return (
        <TourTarget hintId="diffSelection">
            <ActionBar notice={notice}>
                <Button
                    variant={diff.canSelectLines ? 'secondary' : 'primary'}
                    label={diff.status === 'conflicted' ? diffStrings.markResolved : diffStrings.moveFile[from]}
                    isPending={isMovingFile}
                    isDisabled={isOffline || isMovingLines}
                    onPress={moveFile}
                />
                {diff.canSelectLines && (
                    <Button
                        label={diffStrings.formatMoveLines(from, selectedCount)}
                        isPending={isMovingLines}
                        isDisabled={isOffline || isMovingFile || selectedCount === 0}
                        onPress={moveLines}
                    />
                )}
            </ActionBar>
        </TourTarget>
    );
}
