import { useNavigation } from '@react-navigation/native';
import { formatAddress } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { useRuntime } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { pairingStrings } from '@/strings/pairing';
import { useDiscovery } from './useDiscovery';

export function DiscoveredComputerList(): ReactNode {
    const navigation = useNavigation();
    const { openSystemSettings } = useRuntime().services;
    const { computers, phase } = useDiscovery();

    if (phase === 'failed' && computers.length === 0) {
        return (
            <Banner
                message={pairingStrings.discoveryFailed}
                action={{ label: commonStrings.openSettings, onPress: openSystemSettings }}
            />
        );
    }
    return (
        <ListGroup caption={pairingStrings.nearbyComputers}>
            {computers.map(({ name, fingerprint, addresses, isPairing }) => (
                <ListRow
                    key={fingerprint}
                    icon="desktop-outline"
                    title={name}
                    subtitle={addresses[0] && formatAddress(addresses[0])}
                    accessory={
                        <Badge
                            tone={isPairing ? 'success' : 'neutral'}
                            label={isPairing ? pairingStrings.readyToPair : pairingStrings.online}
                        />
                    }
                    onPress={() => navigation.navigate('Pair', { name, addresses })}
                />
            ))}
            {computers.length === 0 && (
                <View style={styles.notice}>
                    {phase === 'searching' ? <Spinner /> : <Icon name="wifi-outline" />}
                    <AppText color="secondaryText" style={styles.noticeText}>
                        {phase === 'searching' ? pairingStrings.searching : pairingStrings.noComputerFound}
                    </AppText>
                </View>
            )}
        </ListGroup>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        minHeight: 72,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        padding: theme.spacing.lg,
    },
    noticeText: { flex: 1 },
}));
