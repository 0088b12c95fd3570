import { useNavigation } from '@react-navigation/native';
import type { AgentSession, Question } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/ListRow';
import { QuestionCard } from '@/features/questions/QuestionCard';
import { getBaseName } from '@/formatting/getBaseName';

interface PinnedQuestionProps {
    question: Question;
    session: AgentSession;
    /** The row's index in the list. */
    index: number;
}

/** A question on the Agents tab, under a link to its session. */
export function PinnedQuestion({ question, session, index }: PinnedQuestionProps): ReactNode {
    const navigation = useNavigation();
    const header = (
        <View style={styles.header}>
            <ListRow
                title={session.topic}
                subtitle={`${session.agentName} · ${getBaseName(session.workingDirectory)}`}
                onPress={() => navigation.navigate('Chat', { sessionId: session.id })}
            />
        </View>
    );
    return (
        <View style={styles.container}>
            <QuestionCard key={question.id} question={question} header={header} index={index} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { paddingBottom: theme.spacing.lg },
    header: { borderBottomWidth: 1, borderColor: theme.colors.border },
}));
