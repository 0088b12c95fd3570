import type { DiffHunkRow } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { diffStrings } from '@/strings/git';
import { CheckboxMarker, type CheckState } from './DiffMarkers';

interface HunkHeaderProps {
    hunk: DiffHunkRow;
    selectedIndexes: ReadonlySet<number>;
    /** Absent when the diff is read-only. */
    onToggle?: (changeIndexes: number[]) => void;
}

function getCheckState(changeIndexes: number[], selectedIndexes: ReadonlySet<number>): CheckState {
    const selectedCount = changeIndexes.filter((changeIndex) => selectedIndexes.has(changeIndex)).length;
    if (selectedCount === 0) {
        return false;
    }
    return selectedCount === changeIndexes.length ? true : 'mixed';
}

export function HunkHeader({ hunk, selectedIndexes, onToggle }: HunkHeaderProps): ReactNode {
    const title = diffStrings.formatHunk(hunk.newStart);
    const texts = (
        <>
            <AppText variant="caption" color="secondaryText" style={styles.title}>
                {title}
            </AppText>
            <AppText variant="metadata" color="tertiaryText">
                {diffStrings.formatHunkSize(hunk.changeCount)}
            </AppText>
        </>
    );
    if (!onToggle) {
        return <View style={styles.header}>{texts}</View>;
    }

    const changeIndexes = Array.from({ length: hunk.changeCount }, (_, offset) => hunk.firstChangeIndex + offset);
    const state = getCheckState(changeIndexes, selectedIndexes);
    return (
        <Pressable
            role="checkbox"
            aria-checked={state}
            aria-label={title}
            onPress={() => onToggle(changeIndexes)}
            style={({ pressed }) => [styles.header, styles.selectable, pressed && styles.pressed]}
        >
            <CheckboxMarker state={state} />
            {texts}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: 10,
        paddingVertical: theme.spacing.sm,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.cardHeader,
    },
    selectable: { minHeight: theme.touchTargetSize },
    pressed: { opacity: theme.opacity.pressed },
    title: { flex: 1 },
}));
