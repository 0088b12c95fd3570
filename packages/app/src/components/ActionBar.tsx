import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from './ContentColumn';

interface ActionBarProps {
    /** Shown above the buttons. */
    notice?: ReactNode;
    /** Buttons, which share the width equally. */
    children: ReactNode;
}

/** The actions at the bottom of a screen. */
export function ActionBar({ notice, children }: ActionBarProps): ReactNode {
    return (
        <View style={styles.bar}>
            <ContentColumn style={styles.content}>
                {notice}
                <View style={styles.buttons}>
                    {Children.map(Children.toArray(children), (button) => (
                        <View style={styles.button}>{button}</View>
                    ))}
                </View>
            </ContentColumn>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: { borderTopWidth: 1, borderColor: theme.colors.border },
    content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
    buttons: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    button: { flex: 1 },
}));
