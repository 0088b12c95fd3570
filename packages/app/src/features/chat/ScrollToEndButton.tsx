import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';

/** Floats over the bottom right corner of its parent. */
export function ScrollToEndButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
    return (
        <View style={styles.button}>
            <IconButton icon="arrow-down" label={label} onPress={onPress} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        position: 'absolute',
        right: theme.spacing.lg,
        bottom: theme.spacing.sm,
        borderRadius: theme.radii.pill,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.cardHeader,
    },
}));
