import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';

/** Selectable monospace text that scrolls beyond `maxHeight`, and shrinks when its parent is short of space. */
export function CodeBox({ children, maxHeight = 180 }: { children: ReactNode; maxHeight?: number }): ReactNode {
    return (
        <ScrollView nestedScrollEnabled persistentScrollbar indicatorStyle="white" style={styles.box(maxHeight)}>
            <AppText variant="code" selectable style={styles.text}>
                {children}
            </AppText>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    box: (maxHeight: number) => ({
        maxHeight,
        minHeight: 36,
        flexGrow: 0,
        flexShrink: 1,
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.code,
    }),
    text: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
}));
