import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useComputerRecord, useConnectionStatus } from '@/runtime/runtimeHooks';
import { connectionStrings } from '@/strings/connection';
import { AppText } from './AppText';
import { ToneDot } from './ToneDot';

export function ConnectionSummary(): ReactNode {
    const { name } = useComputerRecord();
    const status = useConnectionStatus();
    return (
        <View style={styles.summary}>
            <ToneDot tone={status === 'connected' ? 'success' : 'neutral'} />
            <AppText
                variant="metadata"
                color="secondaryText"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.text}
            >
                {name} · {connectionStrings.statusLabels[status]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
