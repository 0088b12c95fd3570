import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: theme.colors.border },
    fill: { height: '100%', backgroundColor: theme.colors.accent },
}));
