import type { DiffLineRow } from '@sidedesk/protocol';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CodeSpans } from '@/components/CodeSpans';
import { diffStrings } from '@/strings/git';
import { CHANGE_MARKER_SIZE, ChangeMarker, CHECKBOX_SIZE, CheckboxMarker } from './DiffMarkers';

const MIN_LINE_NUMBER_LENGTH = 3;

interface DiffLineProps {
    row: DiffLineRow;
    isSelected: boolean;
    /** Absent when the diff is read-only. */
    onToggle?: (changeIndexes: number[]) => void;
}

export const DiffLine = memo(function DiffLine({ row, isSelected, onToggle }: DiffLineProps): ReactNode {
    const { kind, lineNumber, changeIndex, note } = row;
    const content = (
        <>
            <View style={styles.gutter}>
                {onToggle && (
                    <View style={styles.checkbox}>{kind !== 'ctx' && <CheckboxMarker state={isSelected} />}</View>
                )}
                <AppText variant="code" color={kind === 'ctx' ? 'tertiaryText' : 'secondaryText'}>
                    {String(lineNumber).padStart(MIN_LINE_NUMBER_LENGTH)}
                </AppText>
                <View style={styles.marker}>{kind !== 'ctx' && <ChangeMarker kind={kind} />}</View>
            </View>
            <View style={styles.code}>
                <AppText variant="code">
                    <CodeSpans {...row} />
                </AppText>
                {note && (
                    <AppText variant="metadata" color="secondaryText">
                        {diffStrings.lineNotes[note]}
                    </AppText>
                )}
            </View>
        </>
    );

    if (!onToggle || changeIndex === undefined) {
        return (
            <View
                accessible
                aria-label={kind === 'ctx' ? undefined : diffStrings.formatLine(row)}
                style={styles.row(kind)}
            >
                {content}
            </View>
        );
    }
    return (
        <Pressable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={diffStrings.formatLine(row)}
            onPress={() => onToggle([changeIndex])}
            style={({ pressed }) => [
                styles.row(kind),
                styles.selectable,
                isSelected && styles.selected,
                pressed && styles.pressed,
            ]}
        >
            {content}
        </Pressable>
    );
});

const styles = StyleSheet.create((theme) => ({
    row: (kind: DiffLineRow['kind']) => ({
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 6,
        paddingHorizontal: theme.spacing.sm,
        paddingVertical: 2,
        borderLeftWidth: 2,
        borderLeftColor: 'transparent',
        backgroundColor: theme.diff[kind].line,
    }),
    selectable: { minHeight: theme.touchTargetSize, alignItems: 'center' },
    selected: { borderLeftColor: theme.colors.accent },
    pressed: { opacity: theme.opacity.pressed },
    gutter: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    checkbox: { width: CHECKBOX_SIZE },
    marker: { width: CHANGE_MARKER_SIZE },
    code: { flex: 1 },
}));
