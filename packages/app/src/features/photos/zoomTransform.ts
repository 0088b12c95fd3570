import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 6;

/** Content of the viewport's size, scaled about its top left corner, which is then at `x` and `y`. */
export interface ZoomTransform {
    scale: number;
    x: number;
    y: number;
}

export const FITTED_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, and keeps the content at `focalPoint` where it is. */
export function scaleAtPoint(
    transform: ZoomTransform,
    factor: number,
    focalPoint: { x: number; y: number },
): ZoomTransform {
    'worklet';
    const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
    const appliedFactor = scale / transform.scale;
    return {
        scale,
        x: focalPoint.x - (focalPoint.x - transform.x) * appliedFactor,
        y: focalPoint.y - (focalPoint.y - transform.y) * appliedFactor,
    };
}

/** Moves the content so that it leaves no gap at an edge of `viewport`. */
export function clampToViewport(
    { scale, x, y }: ZoomTransform,
    viewport: { width: number; height: number },
): ZoomTransform {
    'worklet';
    return {
        scale,
        x: clamp(x, viewport.width * (1 - scale), 0),
        y: clamp(y, viewport.height * (1 - scale), 0),
    };
}
