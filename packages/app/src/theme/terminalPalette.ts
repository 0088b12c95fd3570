import { appTheme } from './appTheme';

/** Black, red, green, yellow, blue, magenta, cyan and white. All but black have a contrast of 4.5 on our background. */
const NORMAL_COLORS = ['#182126', '#FF7A72', '#50C878', '#F6C96F', '#5FA8FF', '#D49BF5', '#4FCFD6', '#C8C0B4'];
const BRIGHT_COLORS = ['#8A969E', '#FFA39D', '#83E3A3', '#FFE0A0', '#94C5FF', '#E6C0FF', '#8CE8EC', '#F3EFE7'];

export const terminalColors = { cursor: 'rgba(255, 178, 46, 0.45)', selection: 'rgba(255, 178, 46, 0.28)' } as const;

const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];
const GRAY_LEVELS = Array.from({ length: 24 }, (_, index) => 8 + index * 10);

/** Formats a 24-bit `rgb` value as `#RRGGBB`. */
export function formatRgbColor(rgb: number): string {
    return `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
}

const PALETTE = [
    ...NORMAL_COLORS,
    ...BRIGHT_COLORS,
    ...CUBE_LEVELS.flatMap((red) =>
        CUBE_LEVELS.flatMap((green) => CUBE_LEVELS.map((blue) => formatRgbColor((red << 16) | (green << 8) | blue))),
    ),
    ...GRAY_LEVELS.map((level) => formatRgbColor(level * 0x010101)),
];

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const BLEND_STEP = 0.1;

function parseChannels(color: string): number[] {
    return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Relative luminance as WCAG defines it. */
function getLuminance(color: string): number {
    return parseChannels(color)
        .map((channel) => channel / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, index) => sum + value * (LUMINANCE_WEIGHTS[index] as number), 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
    const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
    return Math.max(ratio, 1 / ratio);
}

/** Blends `textColor` towards white or black until it is readable on `backgroundColor`. Both are `#RRGGBB`. */
export function ensureContrast(textColor: string, backgroundColor: string): string {
    const targetLevel = getContrastRatio('#FFFFFF', backgroundColor) >= MIN_CONTRAST_RATIO ? 255 : 0;
    let color = textColor;
    for (
        let fraction = BLEND_STEP;
        getContrastRatio(color, backgroundColor) < MIN_CONTRAST_RATIO;
        fraction += BLEND_STEP
    ) {
        const channels = parseChannels(textColor).map((level) => Math.round(level + (targetLevel - level) * fraction));
        color = formatRgbColor(channels.reduce((rgb, level) => (rgb << 8) | level));
    }
    return color;
}

/** The xterm colour with an `index` from 0 to 255. */
export function getPaletteColor(index: number): string {
    return PALETTE[index] ?? appTheme.colors.primaryText;
}
