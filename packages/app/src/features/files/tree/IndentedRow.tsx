import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';

/** Deeper rows are indented no further, so that their names keep some room. */
const MAX_INDENT_DEPTH = 8;
const CHEVRON_SIZE = 14;

interface IndentedRowProps extends Pick<
    PressableProps,
    'onPress' | 'onLongPress' | 'aria-label' | 'accessibilityHint'
> {
    depth: number;
    /** Given for a row that can be expanded. */
    isExpanded?: boolean;
    isSelected?: boolean;
    children: ReactNode;
}

export function IndentedRow({
    depth,
    isExpanded,
    isSelected,
    children,
    ...pressableProps
}: IndentedRowProps): ReactNode {
    const isButton = Boolean(pressableProps.onPress);
    return (
        <Pressable
            {...pressableProps}
            role={isButton ? 'button' : undefined}
            aria-selected={isSelected}
            aria-expanded={isExpanded}
            style={({ pressed }) => [
                styles.row(depth),
                isSelected && styles.selected,
                isButton && pressed && styles.pressed,
            ]}
        >
            <View style={styles.chevron}>
                {isExpanded !== undefined && (
                    <Icon
                        name={isExpanded ? 'chevron-down' : 'chevron-forward'}
                        size={CHEVRON_SIZE}
                        color="tertiaryText"
                    />
                )}
            </View>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: (depth: number) => ({
        minHeight: theme.touchTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingVertical: theme.spacing.sm,
        paddingLeft: theme.spacing.sm + Math.min(depth, MAX_INDENT_DEPTH) * CHEVRON_SIZE,
        paddingRight: theme.spacing.md,
    }),
    chevron: { width: CHEVRON_SIZE },
    selected: { backgroundColor: theme.tones.accent.fill },
    pressed: { backgroundColor: theme.colors.pressed },
}));
