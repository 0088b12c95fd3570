import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clampToViewport, FITTED_TRANSFORM, scaleAtPoint } from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;

/** Fills its parent. A pinch or a double tap zooms its content, and a drag moves it. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const zoom = useSharedValue(FITTED_TRANSFORM);

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
        zoom.set(clampToViewport(scaleAtPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }), viewport));
    });
    const drag = Gesture.Pan()
        .averageTouches(true)
        .onTouchesMove(({ numberOfTouches }, gesture) => {
            // With nothing to move, the swipe is left to the navigator's back gesture.
            if (numberOfTouches === 1 && zoom.get().scale === 1) {
                gesture.fail();
            }
        })
        .onChange(({ changeX, changeY }) => {
            const { scale, x, y } = zoom.get();
            zoom.set(clampToViewport({ scale, x: x + changeX, y: y + changeY }, viewport));
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .onStart((point) => {
            const target = zoom.get().scale > 1 ? FITTED_TRANSFORM : scaleAtPoint(zoom.get(), DOUBLE_TAP_SCALE, point);
            zoom.set(target);
        });
    const zoomStyle = useAnimatedStyle(() => {
        const { scale, x, y } = zoom.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap)}>
            <View
                collapsable={false}
                onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
                style={VIEWPORT_STYLE}
            >
                <Animated.View style={[CONTENT_STYLE, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const VIEWPORT_STYLE = { flex: 1, overflow: 'hidden' } as const;
const CONTENT_STYLE = { flex: 1, transformOrigin: 'left top' };
