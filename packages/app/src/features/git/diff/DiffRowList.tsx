import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { LIST_PROPS } from '@/components/listProps';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { diffStrings } from '@/strings/git';
import { DiffLine } from './DiffLine';
import { FileChangeSummary } from './FileChangeSummary';
import { HunkHeader } from './HunkHeader';
import { type DisplayedDiff, useDiffRow } from './useDiffRow';
import type { LineSelection } from './useLineSelection';

interface DiffRowListProps extends DisplayedDiff {
    selection: LineSelection;
}

function DiffListRow({ rowIndex, selection, ...displayedDiff }: DiffRowListProps & { rowIndex: number }): ReactNode {
    const { row, isLoading } = useDiffRow(displayedDiff, rowIndex);
    const { selectedIndexes, toggleLines } = selection;
    const onToggle = useIsOffline() || !displayedDiff.diff.canSelectLines ? undefined : toggleLines;

    if (!row) {
        return (
            <View style={styles.placeholder}>
                {isLoading ? (
                    <View style={styles.skeleton} />
                ) : (
                    <AppText variant="metadata" color="tertiaryText">
                        {diffStrings.notLoaded}
                    </AppText>
                )}
            </View>
        );
    }
    if (row.kind === 'hunk') {
        return <HunkHeader hunk={row} selectedIndexes={selectedIndexes} onToggle={onToggle} />;
    }
    const isSelected = row.changeIndex !== undefined && selectedIndexes.has(row.changeIndex);
    return <DiffLine row={row} isSelected={isSelected} onToggle={onToggle} />;
}

/** The list has every row from the start, so its scroll position survives a reload of the diff. */
export function DiffRowList(props: DiffRowListProps): ReactNode {
    const { diff } = props;
    const rowIndexes = useMemo(() => Array.from({ length: diff.rowCount }, (_, index) => index), [diff.rowCount]);
    return (
        <FlashList
            {...LIST_PROPS}
            contentContainerStyle={undefined}
            testID="diff-rows"
            data={rowIndexes}
            renderItem={({ index }) => <DiffListRow {...props} rowIndex={index} />}
            ListHeaderComponent={<FileChangeSummary diff={diff} />}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    placeholder: { height: theme.touchTargetSize, justifyContent: 'center', paddingHorizontal: theme.spacing.lg },
    skeleton: { height: theme.spacing.md, borderRadius: theme.radii.pill, backgroundColor: theme.colors.cardHeader },
}));
