import type { AgentOption } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/ListRow';

const MAX_SUGGESTION_COUNT = 20;

export interface CommandInputProps {
    text: string;
    commands: AgentOption[];
    onChangeText: (text: string) => void;
}

/** The agent's commands that start with what has been typed. */
export function CommandSuggestions({ text, commands, onChangeText }: CommandInputProps): ReactNode {
    const prefix = text.toLowerCase();
    const matches = commands.filter(({ name }) => prefix !== '' && name.toLowerCase().startsWith(prefix));
    if (matches.length === 0) {
        return null;
    }
    return (
        <ScrollView keyboardShouldPersistTaps="always" indicatorStyle="white" style={styles.list}>
            {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ name, description }, index) => (
                <ListRow key={index} title={name} subtitle={description} onPress={() => onChangeText(`${name} `)} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { maxHeight: 156, flexGrow: 0, borderBottomWidth: 1, borderColor: theme.colors.border },
}));
