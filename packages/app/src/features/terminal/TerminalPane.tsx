import type { TerminalSummary } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ErrorState } from '@/components/ErrorState';
import { PendingState } from '@/components/PendingState';
import { ScrollToEndButton } from '@/features/chat/ScrollToEndButton';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { terminalStrings } from '@/strings/terminal';
import { computeGridSize, type Dimensions, GRID_PADDING } from './gridGeometry';
import { HistoryStrip } from './HistoryStrip';
import { SelectionBar } from './SelectionBar';
import { ExitBanner, SizeBanner } from './TerminalBanners';
import { TerminalGrid } from './TerminalGrid';
import { TerminalInput } from './TerminalInput';
import { useCellSelection } from './useCellSelection';
import { useGridScroll } from './useGridScroll';
import { useRemoteTerminal, useTerminalValue } from './useRemoteTerminal';
import { useSoftKeyboard } from './useSoftKeyboard';
import type { TerminalFont } from './useTerminalFont';

interface TerminalPaneProps {
    summary: TerminalSummary;
    font: TerminalFont;
    onClose: () => void;
}

/** One terminal's grid and input. While the keyboard is open it covers its parent, header and tabs included. */
export function TerminalPane({ summary, font, onClose }: TerminalPaneProps): ReactNode {
    const [viewport, setViewport] = useState<Dimensions>();
    const size = viewport && computeGridSize(viewport, font.cell);
    const terminal = useRemoteTerminal(summary.id, size);
    const attachError = useTerminalValue(terminal, () => terminal.attachError);
    const hasScreen = useTerminalValue(terminal, () => terminal.buffer.getState() !== undefined);
    const scroll = useGridScroll(terminal, size?.rowCount ?? 0, font.cell);
    const selection = useCellSelection(terminal);
    const keyboard = useSoftKeyboard();
    const isWritable = !useIsOffline() && !summary.exit && !attachError;

    function handleInput(): void {
        scroll.followOutput();
        selection.clearSelection();
    }

    function renderGrid(): ReactNode {
        if (attachError) {
            return <ErrorState error={attachError} onRetry={() => void terminal.requestAttachment()} />;
        }
        if (!hasScreen || !size) {
            return <PendingState />;
        }
        return (
            <TerminalGrid
                terminal={terminal}
                font={font}
                scroll={scroll}
                selection={selection}
                rowCount={size.rowCount}
                hasCursor={isWritable}
                onTap={keyboard.showKeyboard}
            />
        );
    }

    return (
        <View style={[styles.pane, keyboard.isVisible && styles.expandedPane]}>
            <View
                testID="terminal-viewport"
                onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
                style={styles.viewport}
            >
                {renderGrid()}
                <HistoryStrip terminal={terminal} />
                {!scroll.isFollowing && (
                    <ScrollToEndButton label={terminalStrings.jumpToLatest} onPress={scroll.followOutput} />
                )}
            </View>
            <View>
                {summary.exit && <ExitBanner exit={summary.exit} onClose={onClose} />}
                <SizeBanner terminal={terminal} />
                {isWritable && <TerminalInput terminal={terminal} keyboard={keyboard} onInput={handleInput} />}
                {selection.range && (
                    <SelectionBar terminal={terminal} range={selection.range} onClose={selection.clearSelection} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme, { insets }) => ({
    pane: { flex: 1, backgroundColor: theme.colors.code },
    expandedPane: {
        position: 'absolute',
        inset: 0,
        paddingTop: insets.top,
    },
    viewport: { flex: 1, overflow: 'hidden', paddingTop: GRID_PADDING, paddingLeft: GRID_PADDING },
}));
