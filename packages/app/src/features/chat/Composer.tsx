import { MAX_PROMPT_LENGTH } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { IconButton } from '@/components/IconButton';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';

interface ComposerProps {
    text: string;
    placeholder: string;
    /** Says what sending will do. */
    hint?: string;
    /** Buttons to the left of Send. */
    actions?: ReactNode;
    isSending?: boolean;
    onChangeText: (text: string) => void;
    onSend: () => void;
}

export function Composer({
    text,
    placeholder,
    hint,
    actions,
    isSending,
    onChangeText,
    onSend,
}: ComposerProps): ReactNode {
    const isOffline = useIsOffline();
    const [isFocused, setIsFocused] = useState(false);
    const isTooLong = text.length > MAX_PROMPT_LENGTH;
    return (
        <View style={[styles.panel, isFocused && styles.focused]}>
            <AppTextInput
                multiline
                aria-label={chatStrings.messageLabel}
                placeholder={isOffline ? chatStrings.offlinePlaceholder : placeholder}
                value={text}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
            <View style={styles.toolbar}>
                <AppText variant="metadata" color={isTooLong ? 'error' : 'accent'} style={styles.hint}>
                    {isTooLong ? chatStrings.formatTooLong(MAX_PROMPT_LENGTH) : hint}
                </AppText>
                {actions}
                <IconButton
                    icon="arrow-up"
                    label={chatStrings.send}
                    isPrimary
                    isPending={isSending}
                    isDisabled={isOffline || isTooLong || text.trim() === ''}
                    onPress={onSend}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    panel: {
        marginHorizontal: theme.spacing.md,
        marginVertical: theme.spacing.sm,
        borderRadius: theme.radii.panel,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    focused: { borderColor: theme.colors.focusedBorder },
    input: {
        minHeight: theme.touchTargetSize,
        maxHeight: 132,
        paddingHorizontal: theme.spacing.md,
        paddingTop: theme.spacing.md,
        paddingBottom: 0,
        textAlignVertical: 'top',
    },
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        paddingLeft: theme.spacing.md,
        paddingRight: 6,
        paddingBottom: 6,
    },
    hint: { flex: 1 },
}));
