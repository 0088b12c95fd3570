import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { appTheme } from '@/theme/appTheme';

/** A `TextInput` with the theme's font and colours, and no frame. */
export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
    return (
        <TextInput
            keyboardAppearance="dark"
            placeholderTextColor={appTheme.colors.tertiaryText}
            cursorColor={appTheme.colors.accent}
            selectionColor={appTheme.colors.focusedBorder}
            {...props}
            style={[styles.input, style]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    // The surrounding frame shows the focus, so the input draws no outline.
    input: {
        fontFamily: theme.fonts.sans,
        fontSize: theme.textVariants.message.fontSize,
        color: theme.colors.primaryText,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
