import type { ReactNode } from 'react';
import { View, VirtualizedList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TerminalLine } from './TerminalLine';
import { type GridGestureOptions, useGridGesture } from './useGridGesture';

/** The visible lines, and as many again on each side. */
const RENDERED_SCREEN_COUNT = 3;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface TerminalGridProps extends GridGestureOptions {
    rowCount: number;
    hasCursor: boolean;
}

/** The list's items are line numbers, newest first. */
export function TerminalGrid({ rowCount, hasCursor, ...options }: TerminalGridProps): ReactNode {
    const { terminal, font, scroll, selection } = options;
    const { listRef, firstLine, endLine, handleScroll } = scroll;
    const { gesture, isListScrollable } = useGridGesture(options);
    const { cell } = font;
    const { range } = selection;

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={{ height: rowCount * cell.height }}>
                <VirtualizedList<number>
                    ref={listRef}
                    testID="terminal-grid"
                    inverted
                    data={scroll}
                    getItemCount={() => endLine - firstLine}
                    getItem={(_data, index) => endLine - 1 - index}
                    getItemLayout={(_data, index) => ({ index, length: cell.height, offset: index * cell.height })}
                    keyExtractor={String}
                    renderItem={({ item: line }) => (
                        <TerminalLine
                            terminal={terminal}
                            line={line}
                            cell={cell}
                            hasCursor={hasCursor}
                            selection={range && line >= range.start.line && line <= range.end.line ? range : undefined}
                        />
                    )}
                    initialNumToRender={rowCount}
                    maxToRenderPerBatch={rowCount}
                    windowSize={RENDERED_SCREEN_COUNT}
                    removeClippedSubviews={false}
                    scrollEnabled={isListScrollable}
                    scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
                    onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
                    keyboardShouldPersistTaps="always"
                    indicatorStyle="white"
                />
            </View>
        </GestureDetector>
    );
}
