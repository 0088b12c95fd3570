import { useLayoutEffect, useRef } from 'react';
import type { PhotoAttachments } from '@/features/photos/PhotoAttachments';
import { usePhotoAttachments } from '@/features/photos/usePhotoAttachments';
import { dismissAnsweredQuestion } from '@/features/sessions/sessionOverview';
import { useComputer } from '@/runtime/runtimeHooks';
import { useSavedText } from '@/runtime/useSavedText';
import { isTextAnswer } from './isTextAnswer';

interface ChatDraft {
    text: string;
    attachments: PhotoAttachments;
    changeText: (text: string) => void;
    sendDraft: () => void;
}

/** The message that is being written. `questionId` is that of the question displayed above the composer. */
export function useChatDraft(sessionId: string, questionId: string | undefined): ChatDraft {
    const { outbox, overview } = useComputer();
    const draftKey = `draft/${sessionId}`;
    const attachments = usePhotoAttachments(draftKey);
    const [text, setText] = useSavedText(draftKey);
    const timesRef = useRef({ questionShownAt: 0, typingStartedAt: 0 });

    useLayoutEffect(() => {
        timesRef.current.questionShownAt = Date.now();
    }, [questionId]);

    function changeText(newText: string): void {
        if (text === '') {
            timesRef.current.typingStartedAt = Date.now();
        }
        setText(newText);
    }

    async function sendDraft(): Promise<void> {
        const answeredId = isTextAnswer({ ...timesRef.current, sentAt: Date.now() }) ? questionId : undefined;
        const delivery = outbox.sendMessage(
            { sessionId, text: text.trim(), imageIds: attachments.listPhotoIds() },
            answeredId,
        );
        setText('');
        attachments.removeAllPhotos();
        if ((await delivery) && answeredId) {
            dismissAnsweredQuestion(overview, answeredId);
        }
    }

    return { text, attachments, changeText, sendDraft: () => void sendDraft() };
}
