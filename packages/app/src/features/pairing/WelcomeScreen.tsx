import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { ScrollContent } from '@/components/ScrollContent';
import { useAccountState } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { pairingStrings } from '@/strings/pairing';
import { subscriptionStrings } from '@/strings/subscription';
import { ComputerFinder } from './ComputerFinder';

export function WelcomeScreen(): ReactNode {
    const navigation = useNavigation();
    const { session } = useAccountState();
    return (
        <View style={styles.screen}>
            <ScrollContent>
                <View style={styles.brand}>
                    <Logo size={72} />
                    <AppText variant="display" role="heading">
                        {commonStrings.appName}
                    </AppText>
                    <AppText variant="message" color="secondaryText" isCentered>
                        {pairingStrings.tagline}
                    </AppText>
                </View>
                <ComputerFinder />
                {session && (
                    <Button
                        variant="link"
                        label={subscriptionStrings.title}
                        onPress={() => navigation.navigate('Subscription')}
                    />
                )}
            </ScrollContent>
        </View>
    );
}

const styles = StyleSheet.create((theme, { insets }) => ({
    screen: {
        flex: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
    },
    brand: {
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.xl,
        paddingTop: 56,
        paddingBottom: theme.spacing.xl,
    },
}));
