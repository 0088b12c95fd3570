import { type AgentOption, MAX_PROMPT_LENGTH } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { IconButton } from '@/components/IconButton';
import { AttachedPhotos } from '@/features/photos/AttachedPhotos';
import type { PhotoAttachments } from '@/features/photos/PhotoAttachments';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { CommandSuggestions } from './CommandSuggestions';

interface ComposerProps {
    text: string;
    placeholder: string;
    attachments: PhotoAttachments;
    commands: AgentOption[];
    /** Says what sending will do. */
    hint?: string;
    errorText?: string;
    /** Buttons at the start of the toolbar. */
    tools: ReactNode;
    /** Buttons to the left of Send. */
    actions?: ReactNode;
    /** One row, which leaves the space to a question. An answer needs text. */
    isAnswering?: boolean;
    isSending?: boolean;
    onChangeText: (text: string) => void;
    onSend: () => void;
}

export function Composer(props: ComposerProps): ReactNode {
    const { text, placeholder, attachments, commands, hint, tools, actions, isAnswering, isSending } = props;
    const isOffline = useIsOffline();
    const [isFocused, setIsFocused] = useState(false);
    const hasPhotos = useStore(attachments.store, ({ photos }) => photos.length > 0);
    const isUploading = useStore(attachments.store, ({ photos }) => photos.some((photo) => photo.uploadedFraction < 1));
    const hasContent = text.trim() !== '' || (hasPhotos && !isAnswering);
    const isTooLong = text.length > MAX_PROMPT_LENGTH;
    const errorText = isTooLong ? chatStrings.formatTooLong(MAX_PROMPT_LENGTH) : props.errorText;
    const notice = errorText ?? hint;
    return (
        <View style={[styles.panel, isFocused && styles.focused]}>
            {!isAnswering && <CommandSuggestions text={text} commands={commands} onChangeText={props.onChangeText} />}
            <AttachedPhotos attachments={attachments} />
            {notice !== undefined && (
                <AppText
                    variant="metadata"
                    color={errorText ? 'error' : 'accent'}
                    aria-live="polite"
                    style={styles.notice}
                >
                    {notice}
                </AppText>
            )}
            <View style={isAnswering && styles.singleRow}>
                <AppTextInput
                    multiline
                    aria-label={chatStrings.messageLabel}
                    placeholder={isOffline ? chatStrings.offlinePlaceholder : placeholder}
                    value={text}
                    onChangeText={props.onChangeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, isAnswering && styles.answerInput]}
                />
                <View style={styles.toolbar}>
                    <View style={styles.tools}>{tools}</View>
                    {actions}
                    <IconButton
                        icon="arrow-up"
                        label={chatStrings.send}
                        isPrimary
                        isPending={isSending}
                        isDisabled={isOffline || isTooLong || isUploading || !hasContent}
                        onPress={props.onSend}
                    />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    panel: {
        overflow: 'hidden',
        marginHorizontal: theme.spacing.md,
        marginVertical: theme.spacing.sm,
        borderRadius: theme.radii.panel,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    focused: { borderColor: theme.colors.focusedBorder },
    notice: { paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.sm },
    singleRow: { flexDirection: 'row', alignItems: 'center' },
    input: {
        minHeight: theme.touchTargetSize,
        maxHeight: 132,
        paddingHorizontal: theme.spacing.md,
        paddingTop: theme.spacing.md,
        paddingBottom: 0,
        textAlignVertical: 'top',
    },
    answerInput: { flex: 1, maxHeight: 72, paddingRight: 0 },
    toolbar: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.xs },
    tools: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
}));
