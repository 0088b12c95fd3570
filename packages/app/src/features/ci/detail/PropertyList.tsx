import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { ciStrings } from '@/strings/ci';

export interface Property {
    label: string;
    /** Null when the provider does not report it. */
    value: string | null;
}

export function PropertyList({ properties }: { properties: Property[] }): ReactNode {
    return (
        <View style={styles.list}>
            {properties.map(({ label, value }) => (
                <View key={label} accessible style={styles.row}>
                    <AppText color="tertiaryText" style={styles.label}>
                        {label}
                    </AppText>
                    <AppText
                        variant="code"
                        color={value === null ? 'tertiaryText' : 'primaryText'}
                        selectable
                        style={styles.value}
                    >
                        {value === null ? ciStrings.notReported : revealHiddenCharacters(value)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { gap: theme.spacing.sm, padding: theme.spacing.md },
    row: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.md },
    label: { width: '32%' },
    value: { flex: 1 },
}));
