import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';

interface ChoiceBarProps<Value extends string> {
    choices: { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

/** A row of mutually exclusive views or filters. */
export function ChoiceBar<Value extends string>({
    choices,
    selectedValue,
    onSelect,
}: ChoiceBarProps<Value>): ReactNode {
    return (
        <View role="radiogroup" style={styles.bar}>
            {choices.map(({ value, label }) => (
                <Pressable
                    key={value}
                    role="radio"
                    aria-checked={value === selectedValue}
                    onPress={() => onSelect(value)}
                    style={({ pressed }) => [
                        styles.choice,
                        pressed && styles.pressed,
                        value === selectedValue && styles.selected,
                    ]}
                >
                    <AppText variant="control" color={value === selectedValue ? 'accent' : 'secondaryText'} isCentered>
                        {label}
                    </AppText>
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: {
        flexDirection: 'row',
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    choice: {
        flex: 1,
        minHeight: theme.touchTargetSize,
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.xs,
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    pressed: { backgroundColor: theme.colors.pressed },
    selected: { borderColor: theme.colors.focusedBorder, backgroundColor: theme.tones.accent.fill },
}));
