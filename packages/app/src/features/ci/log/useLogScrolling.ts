import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';
import type { LogReader } from './LogReader';
import type { LogRow } from './logWindow';

const END_TOLERANCE = 40;
/** The next page is requested this many screens before it would become visible. */
const PREFETCH_SCREEN_COUNT = 2;

interface LogScrolling {
    listRef: RefObject<FlashListRef<LogRow> | null>;
    scrollHandlers: Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'>;
    scrollToNewOutput: () => void;
}

/** Requests pages as the user scrolls, and keeps the end visible while the reader follows the output. */
export function useLogScrolling(reader: LogReader, hasNewerPage: boolean): LogScrolling {
    const listRef = useRef<FlashListRef<LogRow>>(null);
    const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });
    const isDraggingRef = useRef(false);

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
        if (reader.store.getState().isFollowing && !isDraggingRef.current) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    }

    return {
        listRef,
        scrollHandlers: {
            onScroll: ({ nativeEvent }) => handleScroll(nativeEvent),
            onScrollBeginDrag: () => (isDraggingRef.current = true),
            onScrollEndDrag: () => (isDraggingRef.current = false),
        },
        scrollToNewOutput,
    };
}
