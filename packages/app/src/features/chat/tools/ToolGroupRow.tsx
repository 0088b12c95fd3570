import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { chatStrings } from '@/strings/chat';
import type { ToolGroup } from '../groupToolCalls';

interface ToolGroupRowProps extends ToolGroup {
    onToggle: (groupId: string) => void;
}

/** Memoized by value, because the groups are built again for each streamed token. */
export const ToolGroupRow = memo(function ToolGroupRow({
    id,
    callCount,
    failedCount,
    isExpanded,
    onToggle,
}: ToolGroupRowProps): ReactNode {
    return (
        <Card>
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => onToggle(id)}
                style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
                <Icon name="layers-outline" />
                <AppText color="secondaryText" style={styles.summary}>
                    {chatStrings.formatToolGroup(callCount, failedCount)}
                </AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="tertiaryText" />
            </Pressable>
        </Card>
    );
});

const styles = StyleSheet.create((theme) => ({
    row: {
        minHeight: theme.touchTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.md,
    },
    pressed: { backgroundColor: theme.colors.pressed },
    summary: { flex: 1 },
}));
