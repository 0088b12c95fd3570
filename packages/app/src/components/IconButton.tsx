import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface IconButtonProps {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    onPress: () => void;
    isPrimary?: boolean;
    isPending?: boolean;
    isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isPrimary, isPending, isDisabled }: IconButtonProps): ReactNode {
    const color = isPrimary ? 'onAccent' : 'primaryText';
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled]}
        >
            {isPrimary && <GradientFill gradient="accent" />}
            {isPending ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        width: theme.touchTargetSize,
        height: theme.touchTargetSize,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radii.pill,
    },
    pressed: { opacity: theme.opacity.pressed, backgroundColor: theme.colors.pressed },
    disabled: { opacity: theme.opacity.disabled },
}));
