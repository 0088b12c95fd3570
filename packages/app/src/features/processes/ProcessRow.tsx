import type { ProcessInfo } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { processStrings } from '@/strings/processes';
import { abbreviateCommand } from './abbreviateCommand';
import { PortBadges } from './PortBadges';

export function ProcessRow({ processInfo, onPress }: { processInfo: ProcessInfo; onPress: () => void }): ReactNode {
    const { pid, name, command, cpuPercent, ports, isProtected } = processInfo;
    return (
        <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
            <View style={styles.summary}>
                <View style={styles.titleLine}>
                    <AppText variant="title" numberOfLines={1} style={styles.name}>
                        {name}
                    </AppText>
                    <AppText variant="metadata" color="secondaryText">
                        {processStrings.formatUsage(pid, cpuPercent)}
                    </AppText>
                </View>
                <AppText variant="code" color="tertiaryText" numberOfLines={1}>
                    {abbreviateCommand(command)}
                </AppText>
                <PortBadges ports={ports} />
            </View>
            <Icon name={isProtected ? 'lock-closed-outline' : 'chevron-forward'} size={18} color="tertiaryText" />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.md },
    pressed: { backgroundColor: theme.colors.pressed },
    summary: { flex: 1, gap: theme.spacing.xs },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
    name: { flex: 1, minWidth: 96 },
}));
