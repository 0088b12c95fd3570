import type { ReactNode } from 'react';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import type { OutgoingMessage } from './Outbox';
import { UserBubble } from './UserBubble';

export function OutgoingRow({ message }: { message: OutgoingMessage }): ReactNode {
    const { outbox } = useComputer();
    const isOffline = useIsOffline();
    if (message.isSending) {
        return <UserBubble text={message.text} statusText={isOffline ? chatStrings.notSentYet : chatStrings.sending} />;
    }
    return (
        <UserBubble
            text={message.text}
            statusText={message.errorText ? `${chatStrings.notSent}. ${message.errorText}` : chatStrings.notSent}
            onRetry={() => void outbox.retryMessage(message)}
            onDiscard={() => outbox.discardMessage(message.id)}
        />
    );
}
