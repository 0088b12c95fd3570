import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { PaneContext } from '@/navigation/paneHooks';
import { commonStrings } from '@/strings/common';
import { AppText } from './AppText';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

const FILL_STYLE = { flex: 1 };

interface StackScreenProps {
    title: string;
    subtitle?: string;
    headerActions?: ReactNode;
    /** False for a screen that does not show the selected computer's data. */
    hasConnectionBanner?: boolean;
    children: ReactNode;
}

/** The frame of a pushed screen. Its content stays clear of the safe areas and the keyboard. */
export function StackScreen({
    title,
    subtitle,
    headerActions,
    hasConnectionBanner = true,
    children,
}: StackScreenProps): ReactNode {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const isBesideList = use(PaneContext).kind === 'detail';
    return (
        // The keyboard covers the bottom inset, so that much of its height needs no padding.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL_STYLE}>
            <View style={styles.screen}>
                <ScreenHeader
                    title={title}
                    subtitle={
                        subtitle !== undefined && (
                            <AppText variant="metadata" color="tertiaryText" numberOfLines={1} ellipsizeMode="middle">
                                {subtitle}
                            </AppText>
                        )
                    }
                    leading={
                        <IconButton icon="arrow-back" label={commonStrings.back} onPress={() => navigation.goBack()} />
                    }
                    trailing={headerActions}
                />
                {hasConnectionBanner && !isBesideList && <ConnectionBanner />}
                {children}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create((_theme, { insets }) => ({
    screen: { flex: 1, paddingBottom: insets.bottom },
}));
