import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { useComputer } from '@/runtime/runtimeHooks';
import { type CellMetrics, clampValue } from './gridGeometry';

const FONT_SIZE_CACHE_KEY = 'terminal/fontSize';
const DEFAULT_FONT_SIZE = 12;
const MIN_FONT_SIZE = 7;
const MAX_FONT_SIZE = 26;
/** IBM Plex Mono's own proportions, at which box drawing characters join. */
const NOMINAL_WIDTH_RATIO = 0.6;
const HEIGHT_RATIO = 1.3;

export interface TerminalFont {
    cell: CellMetrics;
    scaleFontSize: (factor: number) => void;
    setMeasuredWidth: (characterWidth: number) => void;
}

function clampFontSize(fontSize: number): number {
    return clampValue(fontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/** The font size starts from the system's `fontScale`. */
export function useTerminalFont(fontScale: number): TerminalFont {
    const { cache } = useComputer();
    const [pinchedFontSize, setPinchedFontSize] = useState(() => cache.readValue(FONT_SIZE_CACHE_KEY, z.number()));
    const [widthRatio, setWidthRatio] = useState(NOMINAL_WIDTH_RATIO);
    const systemFontSize = clampFontSize(DEFAULT_FONT_SIZE * fontScale);
    const fontSize = Math.round(pinchedFontSize ?? systemFontSize);
    const savedFontSize = pinchedFontSize === undefined ? undefined : fontSize;

    useEffect(() => cache.writeValue(FONT_SIZE_CACHE_KEY, savedFontSize), [cache, savedFontSize]);

    return {
        cell: useMemo(
            () => ({ fontSize, width: fontSize * widthRatio, height: Math.round(fontSize * HEIGHT_RATIO) }),
            [fontSize, widthRatio],
        ),
        scaleFontSize: (factor) => setPinchedFontSize((size = systemFontSize) => clampFontSize(size * factor)),
        setMeasuredWidth: (characterWidth) => setWidthRatio(characterWidth / fontSize),
    };
}
