import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface KeyButtonProps {
    /** Read by screen readers, and shown unless there is a `caption` or an `icon`. */
    label: string;
    caption?: string;
    icon?: IconName;
    onPress: () => void;
    isRepeatable?: boolean;
    /** Given for a sticky modifier. */
    isActive?: boolean;
}

export function KeyButton({
    label,
    caption = label,
    icon,
    onPress,
    isRepeatable,
    isActive,
}: KeyButtonProps): ReactNode {
    const [isRepeating, setIsRepeating] = useState(false);
    const repeatPress = useEffectEvent(onPress);
    useEffect(() => {
        const timer = isRepeating ? setInterval(() => repeatPress(), REPEAT_INTERVAL_MS) : undefined;
        return () => clearInterval(timer);
    }, [isRepeating]);

    function startRepeating(): void {
        onPress();
        setIsRepeating(true);
    }

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-selected={isActive}
            delayLongPress={REPEAT_DELAY_MS}
            onPress={() => onPress()}
            onLongPress={isRepeatable ? startRepeating : undefined}
            onPressOut={() => setIsRepeating(false)}
            style={styles.target}
        >
            {({ pressed }) => (
                <View style={[styles.key, pressed && styles.pressed, isActive && styles.active]}>
                    {icon ? (
                        <Icon name={icon} size={18} color="primaryText" />
                    ) : (
                        <AppText
                            variant={caption.length === 1 ? 'header' : 'caption'}
                            color={isActive ? 'accent' : 'primaryText'}
                            maxFontSizeMultiplier={1.2}
                        >
                            {caption}
                        </AppText>
                    )}
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { flex: 1, height: theme.touchTargetSize, paddingHorizontal: 2, paddingVertical: 3 },
    key: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.cardHeader,
    },
    pressed: { borderColor: theme.colors.tertiaryText, opacity: theme.opacity.pressed },
    active: { borderColor: theme.colors.focusedBorder, backgroundColor: theme.tones.accent.fill },
}));
