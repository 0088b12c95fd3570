import { type RefObject, useEffect, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';

/** Longer than a screen transition, so that the first measurement is of a settled layout. */
const MEASURE_INTERVAL_MS = 500;

/** A view's frame in the root view. It is polled, because `onLayout` does not fire when only an ancestor moves. */
export function useViewFrame(viewRef: RefObject<View | null>): LayoutRectangle | undefined {
    const [frame, setFrame] = useState<LayoutRectangle>();
    useEffect(() => {
        const timer = setInterval(() => {
            viewRef.current?.measure((_left, _top, width, height, x, y) =>
                setFrame(width > 0 ? { x, y, width, height } : undefined),
            );
        }, MEASURE_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [viewRef]);
    return frame;
}
