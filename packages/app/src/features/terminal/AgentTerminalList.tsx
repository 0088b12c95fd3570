import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SessionStateBadge } from '@/features/sessions/SessionStateBadge';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { terminalStrings } from '@/strings/terminal';
import { getProgramState } from './terminalSummary';
import { useAgentTerminals } from './useTerminalList';

/** The agents that run in a plain terminal. Renders nothing when there are none. */
export function AgentTerminalList(): ReactNode {
    const navigation = useNavigation();
    const { homeDirectory } = useComputerRecord();
    const terminals = useAgentTerminals();

    if (terminals.length === 0) {
        return null;
    }
    return (
        <View style={styles.list}>
            <ListGroup caption={terminalStrings.agentsCaption}>
                {terminals.map(({ id, title, programName, workingDirectory, exit }) => (
                    <ListRow
                        key={id}
                        icon="terminal-outline"
                        title={title ? `${programName} · ${title}` : programName}
                        subtitle={abbreviatePath(workingDirectory, homeDirectory)}
                        accessory={<SessionStateBadge state={getProgramState(exit)} />}
                        onPress={() => navigation.navigate('Tabs', { screen: 'Terminal', params: { terminalId: id } })}
                    />
                ))}
            </ListGroup>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { paddingBottom: theme.spacing.lg },
}));
