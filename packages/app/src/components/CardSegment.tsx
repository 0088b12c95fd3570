import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface CardSegmentProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row of a card in a virtualized list. Consecutive segments look like one card with hairlines between them. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
    return (
        <View style={isLast && styles.gap}>
            <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    gap: { paddingBottom: theme.spacing.md },
    segment: {
        overflow: 'hidden',
        borderTopWidth: 1,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    first: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: theme.radii.card, borderBottomRightRadius: theme.radii.card },
}));
