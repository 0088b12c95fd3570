import type { RemoteTerminal } from '@sidedesk/client/terminal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { terminalStrings } from '@/strings/terminal';
import { useTerminalValue } from './useRemoteTerminal';

/** Lies over the top of the grid, so that it moves nothing. */
export function HistoryStrip({ terminal }: { terminal: RemoteTerminal }): ReactNode {
    if (!useTerminalValue(terminal, () => terminal.isLoadingHistory())) {
        return null;
    }
    return (
        <View style={styles.strip}>
            <AppText variant="metadata" color="secondaryText" isCentered>
                {terminalStrings.loadingHistory}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        paddingVertical: theme.spacing.xs,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.cardHeader,
        pointerEvents: 'none',
    },
}));
