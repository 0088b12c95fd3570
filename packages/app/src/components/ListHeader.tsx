import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Spaces the cards and banners above the rows of a virtualized list. */
export function ListHeader({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.spacing.md },
}));
