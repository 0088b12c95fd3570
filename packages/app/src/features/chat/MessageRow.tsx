import type { ChatMessage } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { ResolvedQuestion } from '@/features/questions/ResolvedQuestion';
import { useComputer } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { FailureNotice } from './FailureNotice';
import { ToolCallCard } from './ToolCallCard';
import { UserBubble } from './UserBubble';

export function MessageRow({ message: { id, sessionId, content } }: { message: ChatMessage }): ReactNode {
    const { outbox } = useComputer();
    switch (content.role) {
        case 'user': {
            const { text, delivery } = content;
            if (delivery === 'failed') {
                return (
                    <UserBubble
                        text={text}
                        statusText={chatStrings.notSent}
                        onRetry={() => void outbox.retryMessage({ id, sessionId, text })}
                    />
                );
            }
            return <UserBubble text={text} statusText={delivery === 'queued' ? chatStrings.queued : undefined} />;
        }
        case 'agent':
            return (
                <AppText variant="message" selectable>
                    {content.text.trim()}
                </AppText>
            );
        case 'tool':
            return <ToolCallCard key={id} invocation={content} />;
        case 'question':
            return <ResolvedQuestion question={content.question} />;
        case 'failure':
            return <FailureNotice failure={content} />;
    }
}
