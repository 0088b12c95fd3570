import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A scrolling, padded column of limited width, for forms and short lists. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white">
            <View style={styles.column}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    column: {
        width: '100%',
        maxWidth: theme.maxContentWidth,
        alignSelf: 'center',
        gap: theme.spacing.lg,
        padding: theme.spacing.lg,
    },
}));
