import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from './ContentColumn';

/** Holds a search field, and any banner under it, in place above a `CardList`. */
export function SearchHeader({ children }: { children: ReactNode }): ReactNode {
    return <ContentColumn style={styles.header}>{children}</ContentColumn>;
}

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
}));
