import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme/appTheme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const LABEL_COLORS = {
    primary: 'onAccent',
    secondary: 'primaryText',
    destructive: 'error',
    link: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isPending?: boolean;
    isDisabled?: boolean;
}

interface ButtonProps extends ButtonAction {
    variant?: keyof typeof LABEL_COLORS;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    icon,
    isPending,
    isDisabled,
    variant = 'primary',
    style,
}: ButtonProps): ReactNode {
    const color = LABEL_COLORS[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.button,
                styles[variant],
                pressed && styles.pressed,
                isDisabled && styles.disabled,
                style,
            ]}
        >
            {variant === 'primary' && <GradientFill gradient="accent" />}
            <View style={[styles.content, isPending && styles.hidden]}>
                {icon && <Icon name={icon} size={18} color={color} />}
                <AppText variant="control" color={color} isCentered style={styles.label}>
                    {label}
                </AppText>
            </View>
            {isPending && (
                <View style={styles.spinner}>
                    <Spinner color={color} />
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.touchTargetSize,
        minWidth: theme.touchTargetSize,
        justifyContent: 'center',
        overflow: 'hidden',
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.sm,
        borderRadius: theme.radii.control,
    },
    primary: { backgroundColor: theme.colors.accent },
    secondary: { borderWidth: 1, borderColor: theme.colors.border, backgroundColor: theme.colors.cardHeader },
    destructive: { borderWidth: 1, borderColor: theme.tones.error.border, backgroundColor: theme.tones.error.fill },
    link: { paddingHorizontal: theme.spacing.sm },
    pressed: { opacity: theme.opacity.pressed },
    disabled: { opacity: theme.opacity.disabled },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: theme.spacing.sm },
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
    spinner: { position: 'absolute', alignSelf: 'center' },
}));
