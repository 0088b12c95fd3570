/** Bounds the size of each message, and with it the size of a page. */
import { stripVTControlCharacters } from 'node:util';
import type { ChatContent, FileEdit, HunkLine, ToolInvocation } from '@sidedesk/protocol';
import { markChangedRanges } from '../syntax/markChangedRanges';

/** Longer text continues in a new message. */
export const MAX_AGENT_MESSAGE_LENGTH = 64_000;
const MAX_TOOL_TEXT_LENGTH = 8000;
const MAX_EDIT_LINE_COUNT = 300;
const MAX_EDIT_TEXT_LENGTH = 24_000;
const NEW_TOOL_INVOCATION: ToolInvocation = { toolKind: 'other', text: '', output: '', status: 'running' };

/** Keeps both ends, since a command's error is usually at the end of its output. */
export function truncateToolText(text: string, maxLength = MAX_TOOL_TEXT_LENGTH): string {
    return text.length > maxLength ? `${text.slice(0, maxLength / 2)}\n…\n${text.slice(-maxLength / 2)}` : text;
}

/** Keeps the first lines of `edits`, and marks the changed ranges in them. */
export function limitFileEdits(edits: FileEdit[]): FileEdit[] {
    let lineCount = 0;
    let textLength = 0;

    function isWithinLimits(line: HunkLine): boolean {
        lineCount += 1;
        textLength += line.text.length;
        return lineCount <= MAX_EDIT_LINE_COUNT && textLength <= MAX_EDIT_TEXT_LENGTH;
    }

    return edits.map((edit) => {
        const hunks = edit.hunks.map((lines) => lines.filter(isWithinLimits)).filter((lines) => lines.length > 0);
        hunks.forEach(markChangedRanges);
        return { ...edit, hunks, omittedLineCount: edit.hunks.flat().length - hunks.flat().length };
    });
}

export function mergeToolChanges(content: ChatContent | undefined, changes: Partial<ToolInvocation>): ChatContent {
    const { text, output, edits } = changes;
    return {
        ...(content?.role === 'tool' ? content : NEW_TOOL_INVOCATION),
        ...changes,
        ...(text && { text: truncateToolText(text) }),
        ...(output && {
            output: stripVTControlCharacters(truncateToolText(output)),
            omittedOutputLength: Math.max(0, output.length - MAX_TOOL_TEXT_LENGTH),
        }),
        ...(edits && { edits: limitFileEdits(edits) }),
        role: 'tool',
    };
}
