import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ComputerSwitcher } from '@/features/computers/ComputerSwitcher';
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
    const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
    return (
        <View style={styles.screen}>
            <ScreenHeader
                title={title}
                subtitle={<ConnectionSummary onPress={() => setIsSwitcherOpen(true)} />}
                leading={<Logo size={26} />}
                trailing={headerAction}
                titleHintId="computerSwitcher"
                isCentered
            />
            <ConnectionBanner />
            {children}
            <ComputerSwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
