import type { Alert, Question } from '@sidedesk/protocol';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { notificationStrings } from '@/strings/notifications';
import { questionStrings } from '@/strings/questions';
import type { LocalNotificationData } from './notificationTarget';
import type { LocalNotification } from './notifier';

/** A longer command could be cut off in a notification or an unlock prompt. */
const MAX_COMMAND_LENGTH = 100;

/** Undefined unless all that the question asks for is one short line. */
export function findShortCommand({ kind, command, filePath = '' }: Question): string | undefined {
    const text = revealHiddenCharacters(command.includes(filePath) ? command : `${command} ${filePath}`);
    return kind !== 'plan' && text.length <= MAX_COMMAND_LENGTH && !text.includes('\n') ? text : undefined;
}

/** The option that the Allow or Deny action chooses. Undefined when a notification must not offer that action. */
export function findActionOptionId(question: Question, action: 'allow' | 'deny'): string | undefined {
    if (action === 'allow' && (question.risk.level === 'high' || findShortCommand(question) === undefined)) {
        return undefined;
    }
    return question.options.find(({ kind }) => kind === action)?.id;
}

function describeQuestion(
    question: Question,
    agentName: string,
): Pick<LocalNotification, 'body' | 'command' | 'category'> {
    if (question.kind === 'choice') {
        // A reply is stored in the chat, which a secret must not be.
        const category = question.fields.some(({ isSecret }) => isSecret) ? undefined : 'reply';
        return { body: notificationStrings.formatChoice(agentName), command: findShortCommand(question), category };
    }
    const { level, reason } = question.risk;
    const riskLabel = questionStrings.formatRiskLabel(questionStrings.riskLevels[level]);
    const content = {
        body: notificationStrings.formatQuestion(agentName, `${riskLabel} · ${questionStrings.riskReasons[reason]}`),
        command: findShortCommand(question),
    };
    if (findActionOptionId(question, 'deny') === undefined) {
        return { ...content, category: 'reply' };
    }
    return {
        ...content,
        category: findActionOptionId(question, 'allow') === undefined ? 'denyReply' : 'allowDenyReply',
    };
}

/** Undefined when the alert's session is gone or its question is no longer pending. */
export function createAlertNotification(
    { fingerprint, overview, record }: PairedComputer,
    { id, kind, sessionId }: Alert,
): LocalNotification | undefined {
    const { sessions, pendingQuestions } = overview.getState();
    const session = sessions.find((candidate) => candidate.id === sessionId);
    if (!session) {
        return undefined;
    }
    const data: LocalNotificationData = { fingerprint, kind, sessionId };
    const notification = { id, title: session.topic, subtitle: record.getState().name, data };
    switch (kind) {
        case 'failed':
            return { ...notification, body: notificationStrings.formatFailed(session.agentName) };
        case 'finished':
            return { ...notification, body: notificationStrings.formatFinished(session.agentName) };
        case 'question': {
            const question = pendingQuestions.find((candidate) => candidate.id === id);
            const content = question && describeQuestion(question, session.agentName);
            return content && { ...notification, ...content, data: { ...data, questionId: id } };
        }
    }
}
