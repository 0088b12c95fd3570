import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { appTheme, type Tone } from '@/theme/appTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ToneDot } from './ToneDot';

interface BadgeProps {
    label: string;
    tone: Tone;
    /** Replaces the dot. */
    icon?: IconName;
    accessibilityLabel?: string;
}

export function Badge({ label, tone, icon, accessibilityLabel }: BadgeProps): ReactNode {
    const color = appTheme.tones[tone].foreground;
    return (
        <View style={styles.badge(tone)}>
            {icon ? <Icon name={icon} size={13} color={color} /> : <ToneDot tone={tone} />}
            <AppText variant="caption" color={color} aria-label={accessibilityLabel} maxFontSizeMultiplier={1.5}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badge: (tone: Tone) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: theme.spacing.sm,
        paddingVertical: 3,
        borderRadius: theme.radii.pill,
        borderWidth: 1,
        borderColor: theme.tones[tone].border,
        backgroundColor: theme.tones[tone].fill,
    }),
}));
