import type { ReactNode } from 'react';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings, photoStrings } from '@/strings/chat';
import type { OutgoingMessage } from './Outbox';
import { UserBubble } from './UserBubble';

export function OutgoingRow({ message }: { message: OutgoingMessage }): ReactNode {
    const { outbox } = useComputer();
    const isOffline = useIsOffline();
    const text = message.text || photoStrings.formatPhotoCount(message.imageIds?.length ?? 0);
    if (message.isSending) {
        return <UserBubble text={text} statusText={isOffline ? chatStrings.notSentYet : chatStrings.sending} />;
    }
    return (
        <UserBubble
            text={text}
            statusText={message.errorText ? `${chatStrings.notSent}. ${message.errorText}` : chatStrings.notSent}
            onRetry={() => void outbox.retryMessage(message)}
            onDiscard={() => outbox.discardMessage(message.id)}
        />
    );
}
