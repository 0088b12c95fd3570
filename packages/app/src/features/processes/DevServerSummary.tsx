import type { DevServerInfo } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { describeStatus } from './describeStatus';
import { PortBadges } from './PortBadges';

interface DevServerSummaryProps {
    devServer: DevServerInfo;
    /** Adds a chevron and limits the name and the command to one line each. */
    isListItem?: boolean;
}

export function DevServerSummary({ devServer, isListItem }: DevServerSummaryProps): ReactNode {
    const { label, tone, details, changedAt } = describeStatus(devServer);
    const maxLineCount = isListItem ? 1 : undefined;
    return (
        <View style={styles.summary}>
            <View style={styles.line}>
                <AppText variant="title" numberOfLines={maxLineCount} style={styles.name}>
                    {devServer.name}
                </AppText>
                <Badge label={label} tone={tone} />
                {isListItem && <Icon name="chevron-forward" size={18} color="tertiaryText" />}
            </View>
            <AppText variant="code" color="tertiaryText" numberOfLines={maxLineCount}>
                {revealHiddenCharacters(devServer.command)}
            </AppText>
            <View style={[styles.line, styles.wrapping]}>
                <PortBadges ports={devServer.ports} />
                <AppText variant="metadata" color="secondaryText" style={styles.details}>
                    {details}
                </AppText>
                {changedAt !== undefined && <AgeText timestamp={changedAt} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    summary: { gap: theme.spacing.xs, padding: theme.spacing.md },
    line: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    wrapping: { flexWrap: 'wrap', alignContent: 'center' },
    name: { flex: 1 },
    details: { flexGrow: 1, flexShrink: 1 },
}));
