import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useComputerRecord, useConnectionMode, useConnectionStatus } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { describeConnection } from '@/strings/connection';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ToneDot } from './ToneDot';

export function ConnectionSummary({ onPress }: { onPress: () => void }): ReactNode {
    const { name } = useComputerRecord();
    const status = useConnectionStatus();
    const mode = useConnectionMode();
    return (
        <Pressable
            role="button"
            accessibilityHint={computerStrings.switcherTitle}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
            <ToneDot tone={status === 'connected' ? 'success' : 'neutral'} />
            <AppText
                variant="metadata"
                color="secondaryText"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.text}
            >
                {name} · {describeConnection(status, mode)}
            </AppText>
            <Icon name="chevron-down" size={12} color="tertiaryText" />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        // The touch target extends over the title above, which makes it 44 points high without moving the text.
        marginTop: -theme.spacing.xl,
        paddingTop: theme.spacing.xl,
        marginBottom: -theme.spacing.xs,
        paddingBottom: theme.spacing.xs,
    },
    pressed: { opacity: theme.opacity.pressed },
    text: { flexShrink: 1 },
}));
