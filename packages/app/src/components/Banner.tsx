import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { appTheme, type Tone } from '@/theme/appTheme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
    message: string;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: ButtonAction;
    /** Spans the screen under its header, without rounded corners. */
    isFullWidth?: boolean;
}

export function Banner({
    message,
    title,
    tone = 'error',
    icon = 'alert-circle-outline',
    action,
    isFullWidth,
}: BannerProps): ReactNode {
    return (
        <View
            role="alert"
            aria-live="polite"
            style={[styles.banner(tone), isFullWidth ? styles.fullWidth : styles.inset]}
        >
            <Icon name={icon} color={appTheme.tones[tone].foreground} />
            <View style={styles.text}>
                {title !== undefined && <AppText variant="control">{title}</AppText>}
                <AppText variant={title ? 'metadata' : 'body'} color={title ? 'secondaryText' : 'primaryText'}>
                    {message}
                </AppText>
            </View>
            {action && <Button {...action} variant="link" style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (tone: Tone) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        borderColor: theme.tones[tone].border,
        backgroundColor: theme.tones[tone].fill,
    }),
    inset: { paddingHorizontal: theme.spacing.md, borderWidth: 1, borderRadius: theme.radii.control },
    fullWidth: { paddingLeft: theme.spacing.lg, paddingRight: theme.spacing.sm, borderBottomWidth: 1 },
    text: { flex: 1, paddingVertical: theme.spacing.sm },
    action: { maxWidth: '35%' },
}));
