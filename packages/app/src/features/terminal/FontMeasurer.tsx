import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { TerminalFont } from './useTerminalFont';

const SAMPLE_TEXT = 'M'.repeat(100);

/** Android rounds a font's size to whole pixels, so the width of a character has to be measured. */
export function FontMeasurer({ font }: { font: TerminalFont }): ReactNode {
    const { fontSize } = font.cell;
    return (
        <View aria-hidden style={styles.container(fontSize)}>
            <Text
                allowFontScaling={false}
                onLayout={({ nativeEvent: { layout } }) => {
                    if (layout.width > 0) {
                        font.setMeasuredWidth(layout.width / SAMPLE_TEXT.length);
                    }
                }}
                style={styles.sample(fontSize)}
            >
                {SAMPLE_TEXT}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: (fontSize: number) => ({
        position: 'absolute',
        right: 0,
        width: fontSize * SAMPLE_TEXT.length,
        alignItems: 'flex-start',
        opacity: 0,
        pointerEvents: 'none',
    }),
    sample: (fontSize: number) => ({ fontFamily: theme.fonts.mono, fontSize }),
}));
