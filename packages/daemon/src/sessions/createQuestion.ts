import { randomUUID } from 'node:crypto';
import type { Question } from '@sidedesk/protocol';
import type { AgentQuestion, RequestedAction } from '../agents/agentDriver';
import { quoteShellWord } from '../agents/quoteShellWord';
import type { DaemonContext } from '../daemonContext';
import { classifyActionRisk } from '../risk/classifyActionRisk';
import { selectHighestRisk } from '../risk/riskLevels';
import { limitFileEdits, MAX_AGENT_MESSAGE_LENGTH, truncateToolText } from './contentLimits';
import { parseMarkdown } from './parseMarkdown';

/** Keeps `hello`, which has every pending question, within the size of a frame. */
const MAX_QUESTION_TEXT_LENGTH = 200_000;

/** A command for another directory is shown, and classified, with the `cd` that it implies. */
function includeDirectoryChange(action: RequestedAction, sessionDirectory: string): RequestedAction {
    return action.type === 'command' && action.workingDirectory && action.workingDirectory !== sessionDirectory
        ? { ...action, command: `cd ${quoteShellWord(action.workingDirectory)}\n${action.command}` }
        : action;
}

function getActionText(action: RequestedAction): string {
    if (action.type === 'choice') {
        return action.fields.map(({ prompt }) => prompt).join('\n');
    }
    return action.type === 'command' ? action.command : action.description;
}

export function createQuestion(
    { action: requestedAction, options }: AgentQuestion,
    { id: sessionId, workingDirectory }: { id: string; workingDirectory: string },
    { homeDirectory, getTime }: Pick<DaemonContext, 'homeDirectory' | 'getTime'>,
): Question {
    const action = includeDirectoryChange(requestedAction, workingDirectory);
    const text = getActionText(action);
    const omittedLength = text.length - MAX_QUESTION_TEXT_LENGTH;
    const risk = classifyActionRisk(action, { workingDirectory, homeDirectory });
    const commonFields = {
        id: randomUUID(),
        sessionId,
        command: truncateToolText(text, MAX_QUESTION_TEXT_LENGTH),
        risk,
        ...(omittedLength > 0 && { omittedLength, risk: selectHighestRisk([risk.reason, 'unresolved']) }),
        options,
        createdAt: getTime(),
        resolution: { state: 'pending' } as const,
    };
    switch (action.type) {
        case 'choice':
            return { ...commonFields, kind: 'choice', fields: action.fields };
        case 'plan':
            return { ...commonFields, kind: 'plan', blocks: parseMarkdown(commonFields.command) };
        case 'read':
        case 'write':
        case 'delete': {
            const edits = limitFileEdits(action.edits ?? []);
            // The user approves the whole change, so one that does not fit is shown as `command` instead.
            const isWhole = edits.length > 0 && edits.every(({ omittedLineCount }) => omittedLineCount === 0);
            const filePath = action.paths.join(', ') || undefined;
            return { ...commonFields, kind: 'permission', filePath, edits: isWhole ? edits : undefined };
        }
        default:
            return { ...commonFields, kind: 'permission' };
    }
}

/** The form in which the chat keeps a resolved question. Its tool call already has the edits. */
export function summarizeQuestion(question: Question): Question {
    const command = truncateToolText(question.command);
    switch (question.kind) {
        case 'permission':
            return { ...question, command, edits: undefined };
        case 'plan':
            return { ...question, command, blocks: parseMarkdown(question.command.slice(0, MAX_AGENT_MESSAGE_LENGTH)) };
        case 'choice':
            return question;
    }
}
