import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConnectionBanner } from './ConnectionBanner';
import { ConnectionSummary } from './ConnectionSummary';
import { Logo } from './Logo';
import { ScreenHeader } from './ScreenHeader';

interface TabScreenProps {
    title: string;
    headerAction?: ReactNode;
    children: ReactNode;
}

/** The frame of a tab's screen. */
export function TabScreen({ title, headerAction, children }: TabScreenProps): ReactNode {
    return (
        <View style={styles.screen}>
            <ScreenHeader
                title={title}
                subtitle={<ConnectionSummary />}
                leading={<Logo size={26} />}
                trailing={headerAction}
                isCentered
            />
            <ConnectionBanner />
            {children}
        </View>
    );
}

const styles = StyleSheet.create((_theme, { insets }) => ({
    screen: { flex: 1, paddingLeft: insets.left, paddingRight: insets.right },
}));
