import type { FileEdit, HunkLine } from '@sidedesk/protocol';
import { structuredPatch } from 'diff';
import { getLanguageForPath } from '../syntax/getLanguageForPath';

const DIFF_TIMEOUT_MS = 200;
const LINE_KINDS: Record<string, HunkLine['kind']> = { '+': 'add', '-': 'del', ' ': 'ctx' };
const LINE_PREFIXES: Record<HunkLine['kind'], string> = { add: '+', del: '-', ctx: ' ' };

function parseHunkLine(line: string): HunkLine[] {
    const kind = LINE_KINDS[line.charAt(0)];
    return kind ? [{ kind, text: line.slice(1).replace(/\r$/, ''), intraRanges: [], syntaxSpans: [] }] : [];
}

function createFileEdit(path: string, linesByHunk: string[][]): FileEdit {
    const hunks = linesByHunk.map((lines) => lines.flatMap(parseHunkLine));
    const countLines = (kind: HunkLine['kind']): number => hunks.flat().filter((line) => line.kind === kind).length;
    return {
        path,
        language: getLanguageForPath(path),
        hunks,
        addedCount: countLines('add'),
        removedCount: countLines('del'),
        omittedLineCount: 0,
    };
}

function prefixLines(text: string, prefix: string): string[] {
    return text === ''
        ? []
        : text
              .replace(/\n$/, '')
              .split('\n')
              .map((line) => prefix + line);
}

export function compareFileTexts(path: string, oldText: string, newText: string): FileEdit {
    const patch =
        oldText &&
        newText &&
        structuredPatch('', '', oldText, newText, '', '', { context: 3, timeout: DIFF_TIMEOUT_MS });
    return createFileEdit(
        path,
        patch ? patch.hunks.map(({ lines }) => lines) : [[...prefixLines(oldText, '-'), ...prefixLines(newText, '+')]],
    );
}

export function parseUnifiedDiff(path: string, diffText: string): FileEdit {
    const [, ...hunkTexts] = diffText.split(/(?:^|\n)@@[^\n]*\n/);
    return createFileEdit(
        path,
        hunkTexts.map((hunkText) => hunkText.split('\n')),
    );
}

/** The edits as plain text. The files are named only when there are several. */
export function formatFileEdits(edits: FileEdit[]): string {
    const formatHunk = (lines: HunkLine[]): string =>
        lines.map(({ kind, text }) => LINE_PREFIXES[kind] + text).join('\n');
    return edits
        .map(({ path, hunks }) => (edits.length > 1 ? `${path}\n` : '') + hunks.map(formatHunk).join('\n@@\n'))
        .join('\n\n');
}
