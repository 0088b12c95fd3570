import { type ReactNode, use, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsScreenVisible } from '@/navigation/paneHooks';
import type { TourHintId } from '@/strings/tours';
import { RegisterTourTargetContext } from './tourTargets';

/** A view that the tour points at the first time it is on screen. Without `hintId` it is a plain view. */
export function TourTarget({ hintId, ...viewProps }: ViewProps & { hintId?: TourHintId }): ReactNode {
    const registerTarget = use(RegisterTourTargetContext);
    const isVisible = useIsScreenVisible();
    const viewRef = useRef<View>(null);
    useEffect(
        () => (hintId && isVisible ? registerTarget?.({ hintId, viewRef }) : undefined),
        [isVisible, registerTarget, hintId],
    );
    return <View {...viewProps} ref={viewRef} collapsable={false} />;
}
