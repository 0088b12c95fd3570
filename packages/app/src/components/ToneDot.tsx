import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme/appTheme';

export function ToneDot({ tone }: { tone: Tone }): ReactNode {
    return <View style={styles.dot(tone)} />;
}

const styles = StyleSheet.create((theme) => ({
    dot: (tone: Tone) => ({
        width: 6,
        height: 6,
        borderRadius: 3,
        backgroundColor: theme.colors[theme.tones[tone].foreground],
    }),
}));
