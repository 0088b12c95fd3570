import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Centres its content in a wide pane, at the width of `ScrollContent`. */
export function ContentColumn({ style, ...props }: ViewProps): ReactNode {
    return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create((theme) => ({
    column: { width: '100%', maxWidth: theme.maxContentWidth, alignSelf: 'center' },
}));
