import type { ChatImage } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChatThumbnail } from '@/features/photos/ChatThumbnail';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { commonStrings } from '@/strings/common';

interface UserBubbleProps {
    text: string;
    images?: ChatImage[];
    statusText?: string;
    /** Given for a message that was not delivered. */
    onRetry?: () => void;
    onDiscard?: () => void;
}

export function UserBubble({ text, images, statusText, onRetry, onDiscard }: UserBubbleProps): ReactNode {
    const isOffline = useIsOffline();
    return (
        <View style={styles.container}>
            {images && (
                <View style={styles.images}>
                    {images.map((image) => (
                        <ChatThumbnail key={image.id} image={image} />
                    ))}
                </View>
            )}
            {text !== '' && (
                <View style={styles.bubble}>
                    <AppText variant="message" selectable>
                        {text}
                    </AppText>
                </View>
            )}
            {statusText !== undefined && (
                <View style={styles.status}>
                    <AppText variant="metadata" color={onRetry ? 'error' : 'tertiaryText'} style={styles.statusText}>
                        {statusText}
                    </AppText>
                    {onDiscard && <Button variant="link" label={chatStrings.discard} onPress={onDiscard} />}
                    {onRetry && (
                        <Button variant="link" label={commonStrings.retry} isDisabled={isOffline} onPress={onRetry} />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { alignItems: 'flex-end', gap: theme.spacing.xs },
    images: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: theme.spacing.xs },
    bubble: {
        maxWidth: '86%',
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
        borderRadius: theme.radii.card,
        borderWidth: 1,
        borderColor: theme.colors.userMessageBorder,
        backgroundColor: theme.colors.userMessage,
    },
    status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    statusText: { flexShrink: 1 },
}));
