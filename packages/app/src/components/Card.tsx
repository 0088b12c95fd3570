import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GradientFill } from './GradientFill';

interface CardProps extends ViewProps {
    /** An amber border, for the selection and for what needs an answer. */
    isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, children, ...props }: CardProps): ReactNode {
    return (
        <View {...props} style={[styles.card, isHighlighted && styles.highlighted, style]}>
            <GradientFill gradient="cardHighlight" />
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        overflow: 'hidden',
        borderRadius: theme.radii.card,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    highlighted: { borderColor: theme.colors.focusedBorder },
}));
