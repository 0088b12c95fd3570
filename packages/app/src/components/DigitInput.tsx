import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface DigitInputProps {
    label: string;
    digitCount: number;
    digits: string;
    onChange: (digits: string) => void;
}

/** One cell per digit. A single invisible input covers the cells, so that paste, deletion and screen readers work. */
export function DigitInput({ label, digitCount, digits, onChange }: DigitInputProps): ReactNode {
    return (
        <View style={styles.cells}>
            {Array.from({ length: digitCount }, (_, index) => (
                <View key={index} aria-hidden style={[styles.cell, index === digits.length && styles.activeCell]}>
                    <AppText variant="display" maxFontSizeMultiplier={1.3}>
                        {digits[index]}
                    </AppText>
                </View>
            ))}
            <AppTextInput
                aria-label={label}
                value={digits}
                onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, digitCount))}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                caretHidden
                style={styles.input}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    cells: { width: '100%', maxWidth: 360, alignSelf: 'center', flexDirection: 'row', gap: theme.spacing.sm },
    cell: {
        flex: 1,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    activeCell: { borderColor: theme.colors.accent, backgroundColor: theme.tones.accent.fill },
    // iOS does not deliver touches to a view whose opacity is 0.01 or less.
    input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
