import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';

/** Takes the place of a card's rows. */
export function CardNote({ text }: { text: string }): ReactNode {
    return (
        <AppText color="secondaryText" style={styles.note}>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create((theme) => ({
    note: { padding: theme.spacing.md },
}));
