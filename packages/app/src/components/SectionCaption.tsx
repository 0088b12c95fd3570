import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';

export function SectionCaption({ text }: { text: string }): ReactNode {
    return (
        <AppText variant="caption" color="tertiaryText" role="heading" style={styles.caption}>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create((theme) => ({
    caption: {
        paddingHorizontal: theme.spacing.xs,
        paddingBottom: theme.spacing.sm,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
    },
}));
