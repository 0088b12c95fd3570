import { type ReactNode, useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useRuntime } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';

const CONFIRMATION_TIME_MS = 2000;

/** `label` is read by screen readers. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
    const { clipboard } = useRuntime().services;
    const [isCopied, setIsCopied] = useState(false);
    useEffect(() => {
        const timer = isCopied ? setTimeout(() => setIsCopied(false), CONFIRMATION_TIME_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isCopied]);
    const color = isCopied ? 'success' : 'tertiaryText';
    return (
        <Pressable
            role="button"
            aria-label={isCopied ? chatStrings.copied : label}
            onPress={() => void clipboard.writeText(text).then(() => setIsCopied(true))}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
            <Icon name={isCopied ? 'checkmark' : 'copy-outline'} size={15} color={color} />
            <AppText variant="metadata" color={color}>
                {isCopied ? chatStrings.copied : chatStrings.copy}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.touchTargetSize,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        paddingRight: theme.spacing.md,
    },
    pressed: { opacity: theme.opacity.pressed },
}));
