import { type AgentSession, isTurnInProgress } from '@sidedesk/protocol';
import { type ReactNode, useMemo } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { SessionQuestions } from '@/features/questions/SessionQuestions';
import { useSessionQuestions } from '@/features/questions/useSessionQuestions';
import type { SessionRoutes } from '@/features/sessions/routes';
import { SessionLoader } from '@/features/sessions/SessionLoader';
import { SessionOptionsButton } from '@/features/sessions/SessionOptionsButton';
import { SessionStateBadge } from '@/features/sessions/SessionStateBadge';
import { TourTarget } from '@/features/tours/TourTarget';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { ChatContext } from './chatContext';
import { ChatComposer } from './composer/ChatComposer';
import { MessageList } from './MessageList';

function Chat({ session }: { session: AgentSession }): ReactNode {
    const { id, agentId, workingDirectory } = session;
    const chat = useMemo(() => ({ agentId, workingDirectory }), [agentId, workingDirectory]);
    const selection = useSessionQuestions(id);
    const { displayedQuestion } = selection;
    return (
        <StackScreen
            title={session.topic}
            subtitle={`${session.agentName} · ${getBaseName(workingDirectory)}`}
            headerActions={
                <>
                    <SessionStateBadge state={session.state} />
                    <TourTarget hintId="sessionMenu">
                        <SessionOptionsButton sessionId={id} />
                    </TourTarget>
                </>
            }
        >
            <ChatContext value={chat}>
                <MessageList sessionId={id} isTurnInProgress={isTurnInProgress(session)} />
                <SessionQuestions {...selection} />
            </ChatContext>
            <ChatComposer
                session={session}
                question={displayedQuestion?.resolution.state === 'pending' ? displayedQuestion : undefined}
            />
        </StackScreen>
    );
}

export function ChatScreen({ route }: ScreenProps<SessionRoutes['Chat']>): ReactNode {
    const { sessionId } = route.params;
    return (
        <SessionLoader key={sessionId} sessionId={sessionId}>
            {(session) => <Chat session={session} />}
        </SessionLoader>
    );
}
