import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
    label: string;
    errorText?: string;
}

export function TextField({ label, errorText, style, ...props }: TextFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={styles.field}>
            <AppText variant="control" color="secondaryText">
                {label}
            </AppText>
            <AppTextInput
                {...props}
                aria-label={label}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, isFocused && styles.focused, errorText !== undefined && styles.invalid, style]}
            />
            {errorText !== undefined && (
                <AppText role="alert" color="error">
                    {errorText}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.spacing.sm },
    input: {
        minHeight: 48,
        padding: theme.spacing.md,
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    focused: { borderColor: theme.colors.focusedBorder },
    invalid: { borderColor: theme.colors.error },
}));
