/** Each face is its own family. With `fontStyle` or `fontWeight`, Android would fall back to the system font. */
const fonts = {
    sans: 'IBMPlexSans-Regular',
    sansSemibold: 'IBMPlexSans-SemiBold',
    sansItalic: 'IBMPlexSans-Italic',
    mono: 'IBMPlexMono-Regular',
    monoItalic: 'IBMPlexMono-Italic',
    monoSemibold: 'IBMPlexMono-SemiBold',
} as const;

const colors = {
    background: '#070A0B',
    bar: '#0B1012',
    card: '#0F1618',
    cardHeader: '#182126',
    code: '#090C0E',
    border: 'rgba(238, 248, 250, 0.13)',
    focusedBorder: 'rgba(255, 202, 116, 0.52)',
    pressed: 'rgba(238, 248, 250, 0.07)',
    primaryText: '#F3EFE7',
    secondaryText: '#C8C0B4',
    tertiaryText: '#8A969E',
    accent: '#FFB22E',
    onAccent: '#080A0B',
    success: '#50C878',
    error: '#FF7A72',
    information: '#5FA8FF',
    userMessage: '#513914',
    userMessageBorder: '#936930',
} as const;

/** The colours of badges and banners. `foreground` names an entry of `colors`. */
const tones = {
    neutral: { foreground: 'secondaryText', fill: 'rgba(138, 150, 158, 0.16)', border: 'rgba(138, 150, 158, 0.3)' },
    accent: { foreground: 'accent', fill: 'rgba(255, 178, 46, 0.12)', border: 'rgba(255, 178, 46, 0.32)' },
    success: { foreground: 'success', fill: 'rgba(80, 200, 120, 0.12)', border: 'rgba(80, 200, 120, 0.3)' },
    error: { foreground: 'error', fill: 'rgba(239, 61, 61, 0.12)', border: 'rgba(239, 61, 61, 0.4)' },
    information: { foreground: 'information', fill: 'rgba(95, 168, 255, 0.12)', border: 'rgba(95, 168, 255, 0.3)' },
} as const;

export const appTheme = {
    fonts,
    colors,
    tones,
    syntax: { keyword: '#5FA8FF', string: '#50C878', comment: '#8A969E', number: '#FFD17A', function: '#F6C96F' },
    diff: {
        add: { line: 'rgba(80, 200, 120, 0.16)', range: 'rgba(80, 200, 120, 0.23)' },
        del: { line: 'rgba(239, 61, 61, 0.16)', range: 'rgba(239, 61, 61, 0.23)' },
        ctx: { line: 'transparent', range: 'transparent' },
    },
    gradients: {
        accent: ['#FFD77A', '#FFAF2E', '#D77A00'],
        cardHighlight: ['rgba(255, 255, 255, 0.045)', 'rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0)'],
    },
    textVariants: {
        display: { fontFamily: fonts.sansSemibold, fontSize: 26, lineHeight: 34 },
        header: { fontFamily: fonts.sansSemibold, fontSize: 17, lineHeight: 22 },
        message: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 24 },
        title: { fontFamily: fonts.sansSemibold, fontSize: 15, lineHeight: 20 },
        body: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
        control: { fontFamily: fonts.sansSemibold, fontSize: 14, lineHeight: 20 },
        code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 19 },
        metadata: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 16 },
        caption: { fontFamily: fonts.sansSemibold, fontSize: 12, lineHeight: 16 },
    },
    spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
    radii: { control: 8, card: 12, panel: 16, pill: 999 },
    opacity: { pressed: 0.7, disabled: 0.45 },
    touchTargetSize: 44,
    maxContentWidth: 720,
} as const;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
export type TextVariant = keyof typeof appTheme.textVariants;
