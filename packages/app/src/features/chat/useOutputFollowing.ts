import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

/** Within this distance of the end, the list follows new output. */
const FOLLOW_DISTANCE = 80;

interface OutputFollowing {
    isFollowing: boolean;
    resumeFollowing: () => void;
    handleScroll: (event: NativeScrollEvent) => void;
    /** Scrolls to the end, unless the user has scrolled away from it. */
    followOutput: () => void;
}

export function useOutputFollowing<Row>(listRef: RefObject<FlashListRef<Row> | null>): OutputFollowing {
    // Layout events can arrive before the next render, so the handlers read the ref and only the view reads the state.
    const scrollRef = useRef({ isFollowing: true, offset: 0 });
    const [isFollowing, setIsFollowing] = useState(true);

    const followOutput = useCallback(() => {
        if (scrollRef.current.isFollowing) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    }, [listRef]);

    const resumeFollowing = useCallback(() => {
        scrollRef.current.isFollowing = true;
        followOutput();
    }, [followOutput]);

    /** Growing content moves the end away without any scrolling, so only an upward scroll stops following. */
    function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
        const previous = scrollRef.current;
        scrollRef.current = {
            isFollowing: isNearEnd || (previous.isFollowing && contentOffset.y >= previous.offset),
            offset: contentOffset.y,
        };
        setIsFollowing(scrollRef.current.isFollowing);
    }

    return { isFollowing, resumeFollowing, handleScroll, followOutput };
}
