import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { QuestionCard } from '@/features/questions/QuestionCard';
import type { SessionRoutes } from '@/features/sessions/routes';
import { SessionStateBadge } from '@/features/sessions/SessionStateBadge';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { useComputer } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { errorStrings } from '@/strings/errors';
import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

export function ChatScreen({ route }: ScreenProps<SessionRoutes['Chat']>): ReactNode {
    const { sessionId } = route.params;
    const { overview } = useComputer();
    const session = useStore(overview, ({ sessions }) => sessions.find(({ id }) => id === sessionId));
    const question = useStore(overview, ({ pendingQuestions }) =>
        pendingQuestions.find((pending) => pending.sessionId === sessionId),
    );

    if (!session) {
        return (
            <StackScreen title={chatStrings.missingSessionTitle}>
                <EmptyState icon="chatbubbles-outline" title={errorStrings.not_found} />
            </StackScreen>
        );
    }
    return (
        <StackScreen
            key={sessionId}
            title={session.topic}
            subtitle={`${session.agentName} · ${getBaseName(session.workingDirectory)}`}
            headerActions={<SessionStateBadge state={session.state} />}
        >
            <MessageList sessionId={sessionId} />
            {question && (
                <View style={styles.question}>
                    <QuestionCard key={question.id} question={question} />
                </View>
            )}
            <ChatComposer session={session} questionId={question?.id} />
        </StackScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    question: { flexShrink: 1, paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.xs },
}));
