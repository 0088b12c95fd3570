import type { LogSpan } from '@sidedesk/protocol';
import { memo, type ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { appTheme } from '@/theme/appTheme';
import { ensureContrast, getPaletteColor } from '@/theme/terminalPalette';

function resolveColor(color: LogSpan['foreground']): string | undefined {
    return typeof color === 'number' ? getPaletteColor(color) : color;
}

function getSpanStyle({ foreground, background, isBold }: LogSpan): TextStyle {
    const backgroundColor = resolveColor(background);
    const textColor = resolveColor(foreground) ?? appTheme.colors.primaryText;
    return {
        backgroundColor,
        color: ensureContrast(textColor, backgroundColor ?? appTheme.colors.code),
        fontFamily: isBold ? appTheme.fonts.monoSemibold : appTheme.fonts.mono,
    };
}

export const LogLine = memo(function LogLine({ spans }: { spans: LogSpan[] }): ReactNode {
    return (
        <AppText variant="code" selectable style={styles.line}>
            {spans.map((span, index) => (
                <Text key={index} style={getSpanStyle(span)}>
                    {span.text}
                </Text>
            ))}
        </AppText>
    );
});

const styles = StyleSheet.create((theme) => ({
    line: { minHeight: theme.textVariants.code.lineHeight, paddingHorizontal: theme.spacing.md },
}));
