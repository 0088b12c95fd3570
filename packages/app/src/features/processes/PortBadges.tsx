import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { processStrings } from '@/strings/processes';

export function PortBadges({ ports, maxCount = 6 }: { ports: number[]; maxCount?: number }): ReactNode {
    if (ports.length === 0) {
        return null;
    }
    return (
        <View style={styles.badges}>
            {ports.slice(0, maxCount).map((port) => (
                <Badge
                    key={port}
                    tone="information"
                    icon="radio-outline"
                    label={processStrings.formatPort(port)}
                    accessibilityLabel={processStrings.formatPortLabel(port)}
                />
            ))}
            {ports.length > maxCount && (
                <AppText variant="metadata" color="tertiaryText">
                    {processStrings.formatMorePorts(ports.length - maxCount)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.xs },
}));
