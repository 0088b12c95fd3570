import type { ChatMessage } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ChatThumbnail } from '@/features/photos/ChatThumbnail';
import { ResolvedQuestion } from '@/features/questions/ResolvedQuestion';
import { useComputer } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { FailureNotice } from './FailureNotice';
import { ToolCallCard } from './tools/ToolCallCard';
import { UserBubble } from './UserBubble';

export function MessageRow({ message: { id, sessionId, content } }: { message: ChatMessage }): ReactNode {
    const { outbox } = useComputer();
    switch (content.role) {
        case 'user': {
            const { text, images, delivery } = content;
            const retryMessage = (): void =>
                void outbox.retryMessage({ id, sessionId, text, imageIds: images?.map((image) => image.id) });
            return (
                <UserBubble
                    text={text}
                    images={images}
                    statusText={chatStrings.deliveryStates[delivery]}
                    onRetry={delivery === 'failed' ? retryMessage : undefined}
                />
            );
        }
        case 'agent':
            // Its blocks have rows of their own.
            return null;
        case 'image':
            return <ChatThumbnail image={content.image} />;
        case 'tool':
            return <ToolCallCard key={id} invocation={content} />;
        case 'question':
            return <ResolvedQuestion key={id} question={content.question} />;
        case 'failure':
            return <FailureNotice failure={content} />;
    }
}
