import { type CellRange, readRangeText, type RemoteTerminal } from '@sidedesk/client/terminal';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useRuntime } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { terminalStrings } from '@/strings/terminal';

interface SelectionBarProps {
    terminal: RemoteTerminal;
    range: CellRange;
    onClose: () => void;
}

/** Covers its parent, so that the grid keeps its size and the keyboard stays open. */
export function SelectionBar({ terminal, range, onClose }: SelectionBarProps): ReactNode {
    const { clipboard } = useRuntime().services;
    const copying = useMutation({
        mutationFn: async () => {
            // A fast scroll between the two ends of the selection can skip lines.
            await terminal.loadHistory(range.start.line, range.end.line + 1);
            await clipboard.writeText(readRangeText(terminal.buffer, range));
        },
        onSuccess: onClose,
    });
    return (
        <View style={styles.bar}>
            <AppText variant="metadata" color={copying.isError ? 'error' : 'secondaryText'} style={styles.hint}>
                {copying.isError ? terminalStrings.copyFailed : terminalStrings.selectionHint}
            </AppText>
            <Button label={commonStrings.cancel} variant="secondary" onPress={onClose} />
            <Button
                label={terminalStrings.copy}
                icon="copy-outline"
                isPending={copying.isPending}
                onPress={copying.mutate}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        minHeight: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.xs,
        borderTopWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.bar,
    },
    hint: { flex: 1 },
}));
