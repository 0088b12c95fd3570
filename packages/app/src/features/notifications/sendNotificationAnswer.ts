import { type Answer, ProtocolError, type Question } from '@sidedesk/protocol';
import type { PairedComputer } from '@/runtime/PairedComputer';
import type { AppServices } from '@/services';
import { notificationStrings } from '@/strings/notifications';
import { findActionOptionId, findShortCommand } from './createAlertNotification';
import type { NotificationAction } from './notifier';

export interface NotificationAnswer {
    sessionId: string;
    questionId: string;
    action: NotificationAction;
    /** Used only when `action` is `reply`. */
    replyText: string;
}

function createAnswer(question: Question, { action, replyText }: NotificationAnswer): Answer {
    if (action === 'reply') {
        return { type: 'text', text: replyText };
    }
    const optionId = findActionOptionId(question, action);
    if (optionId === undefined) {
        throw new ProtocolError('answer_not_allowed', `action "${action}" is not offered for this question`);
    }
    return { type: 'option', optionId };
}

/** A reply stays in the outbox until the daemon has taken it, so that it survives a failure or a restart. */
export async function sendNotificationAnswer(
    services: AppServices,
    computer: PairedComputer,
    notificationAnswer: NotificationAnswer,
): Promise<void> {
    const { sessionId, questionId, action, replyText } = notificationAnswer;
    const reply = { id: `reply-${questionId}`, sessionId, questionId, text: replyText };

    function saveReply(isSending: boolean): void {
        if (action === 'reply') {
            computer.outbox.saveMessage({ ...reply, isSending });
        }
    }

    saveReply(true);
    try {
        const question = await computer.fetchPendingQuestion(questionId);
        const answer = createAnswer(question, notificationAnswer);
        const prompt = { title: notificationStrings.unlockPrompts[action], description: findShortCommand(question) };
        if (!(await services.authenticateUser(prompt))) {
            throw new ProtocolError('unlock_failed', 'Local authentication did not pass');
        }
        // Android's passcode screen puts the app in the background, where its socket may time out.
        await computer.ensureConnected();
        await computer.connection.sendRequest('answer', { questionId, answer, source: 'notification' });
        computer.outbox.discardMessage(reply.id);
    } catch (error) {
        saveReply(false);
        throw error;
    }
}
