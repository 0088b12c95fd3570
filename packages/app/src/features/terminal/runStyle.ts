import { CELL_ATTRIBUTES, DEFAULT_CELL_COLOR, RGB_COLOR_OFFSET, type TerminalRun } from '@sidedesk/protocol';
import type { TextStyle } from 'react-native';
import { appTheme } from '@/theme/appTheme';
import { ensureContrast, formatRgbColor, getPaletteColor } from '@/theme/terminalPalette';

const DIM_OPACITY = 0.65;
const MAX_CACHED_STYLE_COUNT = 2000;
/** Pictures and QR codes are made of these, and need their exact colours. */
const BLOCK_ELEMENTS_PATTERN = /^[ \u2580-\u259f]+$/;

export interface RunStyle {
    text: TextStyle;
    /** Undefined for the terminal's own background. */
    backgroundColor?: string;
}

const styleCache = new Map<string, RunStyle>();

function resolveColor(color: number, defaultColor: string): string {
    if (color === DEFAULT_CELL_COLOR) {
        return defaultColor;
    }
    return color >= RGB_COLOR_OFFSET ? formatRgbColor(color - RGB_COLOR_OFFSET) : getPaletteColor(color);
}

function getDecoration(isUnderlined: boolean, isStruckThrough: boolean): TextStyle['textDecorationLine'] {
    if (isUnderlined) {
        return isStruckThrough ? 'underline line-through' : 'underline';
    }
    return isStruckThrough ? 'line-through' : undefined;
}

function computeRunStyle(run: TerminalRun, isGraphic: boolean): RunStyle {
    const [, , , foreground = DEFAULT_CELL_COLOR, attributes = 0, background = DEFAULT_CELL_COLOR] = run;
    const { colors, fonts } = appTheme;
    const hasAttribute = (name: keyof typeof CELL_ATTRIBUTES): boolean => (attributes & CELL_ATTRIBUTES[name]) !== 0;
    let textColor = resolveColor(foreground, colors.primaryText);
    let backgroundColor = resolveColor(background, colors.code);
    if (hasAttribute('inverse')) {
        [textColor, backgroundColor] = [backgroundColor, textColor];
    }
    if (!isGraphic) {
        textColor = ensureContrast(textColor, backgroundColor);
    }
    const regularWeightFont = hasAttribute('italic') ? fonts.monoItalic : fonts.mono;
    return {
        text: {
            color: hasAttribute('invisible') ? 'transparent' : textColor,
            fontFamily: hasAttribute('bold') ? fonts.monoSemibold : regularWeightFont,
            opacity: hasAttribute('dim') ? DIM_OPACITY : undefined,
            textDecorationLine: getDecoration(hasAttribute('underline'), hasAttribute('strikethrough')),
        },
        backgroundColor: backgroundColor === colors.code ? undefined : backgroundColor,
    };
}

/** Cached, because a screen has hundreds of runs in a few styles and the contrast check is slow on Hermes. */
export function getRunStyle(run: TerminalRun): RunStyle {
    const [, , text, ...cellStyle] = run;
    const isGraphic = BLOCK_ELEMENTS_PATTERN.test(text);
    const cacheKey = `${isGraphic} ${cellStyle.join()}`;
    if (styleCache.size >= MAX_CACHED_STYLE_COUNT) {
        styleCache.clear();
    }
    const style = styleCache.get(cacheKey) ?? computeRunStyle(run, isGraphic);
    styleCache.set(cacheKey, style);
    return style;
}
