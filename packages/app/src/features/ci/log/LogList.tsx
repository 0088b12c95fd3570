import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { appTheme } from '@/theme/appTheme';
import { LogLine } from './LogLine';
import type { LogReader } from './LogReader';
import { listLogRows, type LogRow, type LogWindow } from './logWindow';

const END_TOLERANCE = 40;
/** The next page is requested this many screens before it would become visible. */
const PREFETCH_SCREEN_COUNT = 2;
const CONTENT_STYLE = { paddingVertical: appTheme.spacing.sm };

function renderRow({ item }: ListRenderItemInfo<LogRow>): React.JSX.Element {
    return <LogLine spans={item.spans} />;
}

export function LogList({ reader, logWindow }: { reader: LogReader; logWindow: LogWindow }): ReactNode {
    const { pages, anchor } = logWindow;
    const rows = useMemo(() => listLogRows(pages), [pages]);
    const hasNewerPage = pages.at(-1)?.continuation === 'stored';
    const listRef = useRef<FlashListRef<LogRow>>(null);
    const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

    /** Measuring rows also moves the offset, so only a move at a constant content height counts as the user's. */
    function updateFollowing(offset: number, contentHeight: number, endDistance: number): void {
        const previous = previousScrollRef.current;
        previousScrollRef.current = { offset, contentHeight };
        if (endDistance < END_TOLERANCE && !hasNewerPage) {
            reader.setFollowing(true);
        } else if (offset < previous.offset && contentHeight === previous.contentHeight) {
            reader.setFollowing(false);
        }
    }

    /** Unlike `onStartReached`, this also requests a page that was skipped because another request was pending. */
    function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const prefetchDistance = layoutMeasurement.height * PREFETCH_SCREEN_COUNT;
        updateFollowing(contentOffset.y, contentSize.height, endDistance);
        if (reader.store.getState().failure) {
            return;
        }
        if (contentOffset.y < prefetchDistance) {
            reader.loadOlderPage();
        }
        if (endDistance < prefetchDistance && hasNewerPage) {
            reader.loadNewerPage();
        }
    }

    function scrollToNewOutput(): void {
        if (reader.store.getState().isFollowing) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    }

    return (
        <View style={styles.container} onLayout={scrollToNewOutput}>
            <FlashList
                ref={listRef}
                testID="job-log"
                data={rows}
                renderItem={renderRow}
                keyExtractor={({ key }) => key}
                initialScrollIndex={anchor === 'end' && rows.length > 0 ? rows.length - 1 : undefined}
                onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
                onScrollBeginDrag={() => reader.setFollowing(false)}
                onContentSizeChange={scrollToNewOutput}
                contentContainerStyle={CONTENT_STYLE}
                indicatorStyle="white"
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1, backgroundColor: theme.colors.code },
}));
