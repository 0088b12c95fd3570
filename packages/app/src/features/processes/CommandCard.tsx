import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';

/** A whole command in a sheet. Not a `CodeBox`, whose scrolling would compete with the sheet's gesture on Android. */
export function CommandCard({ command }: { command: string }): ReactNode {
    return (
        <Card style={styles.card}>
            <AppText variant="code" selectable>
                {revealHiddenCharacters(command)}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { padding: theme.spacing.md },
}));
