/** What the watch may show and answer. The watch app itself applies no rule. */
import { type Answer, ProtocolError, type Question } from '@sidedesk/protocol';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import type { WatchAction, WatchAnswer, WatchQuestion } from './watchMessages';

export const MAX_COMMAND_LENGTH = 800;
const MAX_PATH_LENGTH = 200;
const MAX_LABEL_LENGTH = 60;
const MAX_ACTION_COUNT = 6;

interface WatchOption {
    action: WatchAction;
    answer: Answer;
}

function truncateText(text: string, maxLength: number): string {
    const shortText = text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
    // Half of a surrogate pair would make Swift reject the whole snapshot.
    return shortText.replace(/\p{Cs}/gu, '\ufffd');
}

export function describeContent(question: Question): Pick<WatchQuestion, 'command' | 'filePath' | 'isTruncated'> {
    // One character more than the limit is enough to tell that a command is too long.
    const command = revealHiddenCharacters(question.command.slice(0, MAX_COMMAND_LENGTH + 1));
    const filePath = revealHiddenCharacters(question.filePath ?? '');
    return {
        command: truncateText(command, MAX_COMMAND_LENGTH),
        filePath: truncateText(filePath, MAX_PATH_LENGTH) || undefined,
        isTruncated: command.length > MAX_COMMAND_LENGTH || filePath.length > MAX_PATH_LENGTH,
    };
}

/** Only a form that one tap completes. */
function listChoiceOptions({ fields }: Extract<Question, { kind: 'choice' }>): WatchOption[] {
    const [field] = fields;
    if (!field || fields.length > 1 || field.isMultiSelect) {
        return [];
    }
    return field.choices.map(({ label }, index) => ({
        action: { id: String(index), label, gesture: 'tap', isPrimary: false },
        answer: { type: 'form', values: [{ choiceIndexes: [index], text: '' }] },
    }));
}

/** Allow once and Deny. A denial runs nothing, so it is always a tap. */
function listApprovalOptions({ options, risk }: Question): WatchOption[] {
    return (['allow', 'deny'] as const).flatMap((kind) => {
        const option = options.find((candidate) => candidate.kind === kind);
        if (!option) {
            return [];
        }
        const isApproval = kind === 'allow';
        const gesture = isApproval && risk.level !== 'low' ? 'crown' : 'tap';
        return {
            action: { id: kind, label: option.label, gesture, isPrimary: isApproval },
            answer: { type: 'option', optionId: option.id },
        };
    });
}

/** Empty for a question that is high-risk or that the watch cannot show in full. */
export function listWatchOptions(question: Question): WatchOption[] {
    if (question.risk.level === 'high' || describeContent(question).isTruncated) {
        return [];
    }
    const options = question.kind === 'choice' ? listChoiceOptions(question) : listApprovalOptions(question);
    const canShowAll =
        options.length <= MAX_ACTION_COUNT && options.every(({ action }) => action.label.length <= MAX_LABEL_LENGTH);
    return canShowAll ? options : [];
}

/** Throws `answer_not_allowed` unless the watch was offered that action and the user completed its gesture. */
export function convertWatchAnswer(question: Question, { actionId, crownProgress }: WatchAnswer): Answer {
    const option = listWatchOptions(question).find(({ action }) => action.id === actionId);
    if (!option) {
        throw new ProtocolError('answer_not_allowed', `actionId "${actionId}" is not offered on the watch`);
    }
    if (option.action.gesture === 'crown' && crownProgress < 1) {
        throw new ProtocolError('answer_not_allowed', `crownProgress must be 1, received ${crownProgress}`);
    }
    return option.answer;
}
