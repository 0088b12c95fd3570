import type { AgentSession } from '@sidedesk/protocol';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { IconButton } from '@/components/IconButton';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { useSavedText } from '@/runtime/useSavedText';
import { chatStrings } from '@/strings/chat';
import { Composer } from './Composer';
import { isTextAnswer } from './isTextAnswer';

interface ChatComposerProps {
    session: AgentSession;
    /** The question that is displayed above the composer. */
    questionId?: string;
}

export function ChatComposer({ session, questionId }: ChatComposerProps): ReactNode {
    const { outbox } = useComputer();
    const isOffline = useIsOffline();
    const interruption = useDaemonMutation('session.interrupt');
    const [text, setText] = useSavedText(`draft/${session.id}`);
    const timesRef = useRef({ questionShownAt: 0, typingStartedAt: 0 });

    useLayoutEffect(() => {
        timesRef.current.questionShownAt = Date.now();
    }, [questionId]);

    function handleChangeText(newText: string): void {
        if (text === '') {
            timesRef.current.typingStartedAt = Date.now();
        }
        setText(newText);
    }

    function sendText(): void {
        const isAnswer = isTextAnswer({ ...timesRef.current, sentAt: Date.now() });
        void outbox.sendText(session.id, text.trim(), isAnswer ? questionId : undefined);
        setText('');
    }

    return (
        <Composer
            text={text}
            placeholder={questionId ? chatStrings.answerPlaceholder : chatStrings.formatPlaceholder(session.agentName)}
            hint={questionId && text ? chatStrings.answerHint : undefined}
            onChangeText={handleChangeText}
            onSend={sendText}
            actions={
                (session.state === 'running' || session.state === 'waiting') && (
                    <IconButton
                        icon="stop-circle-outline"
                        label={chatStrings.stop}
                        isPending={interruption.isPending}
                        isDisabled={isOffline}
                        onPress={() => interruption.mutate({ sessionId: session.id })}
                    />
                )
            }
        />
    );
}
