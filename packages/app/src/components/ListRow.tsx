import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Shown at the right, in place of the chevron. */
    accessory?: ReactNode;
    onPress?: () => void;
    /** Given for a row that is one of several choices. */
    isSelected?: boolean;
    isDisabled?: boolean;
}

export function ListRow({
    title,
    subtitle,
    icon,
    accessory,
    onPress,
    isSelected,
    isDisabled,
}: ListRowProps): ReactNode {
    const hasChevron = onPress && isSelected === undefined && !accessory;
    const content = (
        <>
            {icon && <IconTile name={icon} />}
            <View style={styles.text}>
                <AppText variant="title" numberOfLines={2}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="metadata" color="tertiaryText" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {accessory}
            {isSelected && <Icon name="checkmark" color="accent" />}
            {hasChevron && <Icon name="chevron-forward" size={18} color="tertiaryText" />}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Pressable
            role="button"
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.row,
                isSelected && styles.selected,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
        >
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        padding: theme.spacing.md,
    },
    text: { flex: 1, gap: 2 },
    selected: { backgroundColor: theme.tones.accent.fill },
    pressed: { backgroundColor: theme.colors.pressed },
    disabled: { opacity: theme.opacity.disabled },
}));
