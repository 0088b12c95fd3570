import type { DiffLineRow, GitDiff, SyntaxSpan } from '@sidedesk/protocol';
import { getLanguageForPath } from '../../syntax/getLanguageForPath';
import { markChangedRanges } from '../../syntax/markChangedRanges';
import type { SyntaxHighlighter } from '../../syntax/SyntaxHighlighter';
import { layOutHunks } from './layOutHunks';
import { groupEdits, splitEdit } from './lineEdits';
import type { GitPatchLine } from './parsePatch';
import type { FilePatch } from './readFilePatch';

const PAGE_ROW_COUNT = 400;
const MAX_DISPLAYED_LINE_LENGTH = 2000;
/** A hunk can begin inside a comment, so a file is highlighted whole. Beyond this, only the page's lines are. */
const MAX_HIGHLIGHTED_LINE_COUNT = 3000;
const PLAIN_TEXT_LANGUAGE = 'txt';

const utf8Decoder = new TextDecoder();

function decodeLine({ content }: GitPatchLine): { text: string; isTruncated: boolean } {
    const text = utf8Decoder.decode(Buffer.from(content, 'latin1')).replace(/\r?\n$/, '');
    return { text: text.slice(0, MAX_DISPLAYED_LINE_LENGTH), isTruncated: text.length > MAX_DISPLAYED_LINE_LENGTH };
}

function hasMixedLineEndings(lines: GitPatchLine[]): boolean {
    return (
        lines.some(({ content }) => content.endsWith('\r\n')) &&
        lines.some(({ content }) => content.endsWith('\n') && !content.endsWith('\r\n'))
    );
}

function describeLineEnding({ content }: GitPatchLine, shouldNoteCrlf: boolean): DiffLineRow['note'] {
    if (!content.endsWith('\n')) {
        return 'noNewline';
    }
    return shouldNoteCrlf && content.endsWith('\r\n') ? 'crlf' : undefined;
}

function createLineRow(line: GitPatchLine, shouldNoteCrlf: boolean): DiffLineRow {
    const { text, isTruncated } = decodeLine(line);
    return {
        kind: line.kind,
        text,
        intraRanges: [],
        syntaxSpans: [],
        lineNumber: line.kind === 'del' ? line.oldLineNumber : line.newLineNumber,
        changeIndex: line.changeIndex,
        note: isTruncated ? 'truncated' : describeLineEnding(line, shouldNoteCrlf),
    };
}

/** For the edits that reach into the page, the line that each line replaces or is replaced by. */
function findCounterparts(lines: GitPatchLine[], pageLines: Set<GitPatchLine>): Map<GitPatchLine, GitPatchLine> {
    const edits = groupEdits(lines)
        .filter((group) => group.kind === 'edit')
        .filter((edit) => [...edit.deletedLines, ...edit.addedLines].some((line) => pageLines.has(line)))
        .flatMap(splitEdit);
    const counterparts = new Map<GitPatchLine, GitPatchLine>();
    for (const { deletedLines, addedLines } of edits) {
        deletedLines.forEach((deletedLine, index) => {
            const addedLine = addedLines[index];
            if (addedLine) {
                counterparts.set(deletedLine, addedLine).set(addedLine, deletedLine);
            }
        });
    }
    return counterparts;
}

async function highlightBothSides(
    highlighter: SyntaxHighlighter,
    lines: GitPatchLine[],
    language: string,
): Promise<Map<GitPatchLine, SyntaxSpan[] | undefined>> {
    if (language === PLAIN_TEXT_LANGUAGE) {
        return new Map();
    }
    const hasDeletedLines = lines.some(({ kind }) => kind === 'del');
    const oldLines = hasDeletedLines ? lines.filter(({ kind }) => kind !== 'add') : [];
    const newLines = lines.filter(({ kind }) => kind !== 'del');
    const spansByLine = new Map<GitPatchLine, SyntaxSpan[] | undefined>();
    for (const sideLines of [oldLines, newLines]) {
        const text = sideLines.map((line) => decodeLine(line).text).join('\n');
        const spans = await highlighter.highlightLines(text, language);
        sideLines.forEach((line, index) => spansByLine.set(line, spans[index]));
    }
    return spansByLine;
}

/** The rows from `offset` on, with their syntax colours and changed ranges, and the number of rows in the diff. */
export async function buildDiffPage(
    highlighter: SyntaxHighlighter,
    { change, lines }: FilePatch,
    offset: number,
): Promise<Pick<GitDiff, 'rows' | 'rowCount'>> {
    const layout = layOutHunks(lines);
    const pageLayout = layout.slice(offset, offset + PAGE_ROW_COUNT);
    const pageLines = pageLayout.filter((entry) => entry.kind !== 'hunk');
    const highlightedLines = lines.length <= MAX_HIGHLIGHTED_LINE_COUNT ? lines : pageLines;
    const language = getLanguageForPath(change.relativePath);
    const spansByLine = await highlightBothSides(highlighter, highlightedLines, language);
    const counterparts = findCounterparts(lines, new Set(pageLines));
    const shouldNoteCrlf = hasMixedLineEndings(lines);

    function buildLineRow(line: GitPatchLine): DiffLineRow {
        const row = { ...createLineRow(line, shouldNoteCrlf), syntaxSpans: spansByLine.get(line) ?? [] };
        const counterpart = counterparts.get(line);
        if (counterpart) {
            const counterpartRow = createLineRow(counterpart, shouldNoteCrlf);
            markChangedRanges(row.kind === 'del' ? [row, counterpartRow] : [counterpartRow, row]);
        }
        return row;
    }

    return {
        rows: pageLayout.map((entry) => (entry.kind === 'hunk' ? entry : buildLineRow(entry))),
        rowCount: layout.length,
    };
}
