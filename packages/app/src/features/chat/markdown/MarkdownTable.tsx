import type { InlineRun } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { InlineRuns } from './InlineRuns';

const CHARACTER_WIDTH = 8;
const EMPTY_COLUMN_WIDTH = 40;
const MAX_COLUMN_WIDTH = 240;

/** Rows are laid out independently, so each column's width is estimated from its longest text. */
function estimateColumnWidths(rows: InlineRun[][][]): number[] {
    return (rows[0] ?? []).map((_, columnIndex) => {
        const lengths = rows.map((cells) => (cells[columnIndex] ?? []).reduce((sum, { text }) => sum + text.length, 0));
        return Math.min(MAX_COLUMN_WIDTH, EMPTY_COLUMN_WIDTH + Math.max(...lengths) * CHARACTER_WIDTH);
    });
}

export function MarkdownTable({ rows }: { rows: InlineRun[][][] }): ReactNode {
    const columnWidths = estimateColumnWidths(rows);
    return (
        <ScrollView horizontal indicatorStyle="white">
            <View role="table" style={styles.table}>
                {rows.map((cells, rowIndex) => (
                    <View key={rowIndex} role="row" style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
                        {cells.map((runs, columnIndex) => (
                            <AppText
                                key={columnIndex}
                                role="cell"
                                variant={rowIndex === 0 ? 'control' : 'body'}
                                style={[styles.cell, { width: columnWidths[columnIndex] }]}
                            >
                                <InlineRuns runs={runs} />
                            </AppText>
                        ))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    table: { overflow: 'hidden', borderRadius: theme.radii.control, borderWidth: 1, borderColor: theme.colors.border },
    row: { flexDirection: 'row' },
    header: { backgroundColor: theme.colors.cardHeader },
    body: { borderTopWidth: 1, borderColor: theme.colors.border },
    cell: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
}));
