import type { HunkLine, TextRange } from '@sidedesk/protocol';
import { type Change, diffWordsWithSpace } from 'diff';

const MAX_LINE_LENGTH = 1000;
/** Lines that differ in more words than this are a rewrite, and nothing in them is marked. */
const MAX_EDIT_LENGTH = 24;

function listChangedRanges(changesOfOneSide: Change[]): TextRange[] {
    const ranges: TextRange[] = [];
    let offset = 0;
    for (const { value, added, removed } of changesOfOneSide) {
        if (added || removed) {
            ranges.push([offset, offset + value.length]);
        }
        offset += value.length;
    }
    return ranges;
}

function markLinePair(deletedLine: HunkLine, addedLine: HunkLine): void {
    if (Math.max(deletedLine.text.length, addedLine.text.length) > MAX_LINE_LENGTH) {
        return;
    }
    const changes = diffWordsWithSpace(deletedLine.text, addedLine.text, { maxEditLength: MAX_EDIT_LENGTH }) ?? [];
    deletedLine.intraRanges = listChangedRanges(changes.filter((change) => !change.added));
    addedLine.intraRanges = listChangedRanges(changes.filter((change) => !change.removed));
}

/** Sets `intraRanges` in place. In each run of changes, the nth added line is compared with the nth deleted line. */
export function markChangedRanges(lines: HunkLine[]): void {
    let deletedLines: HunkLine[] = [];
    let addedCount = 0;
    for (const line of lines) {
        if (line.kind === 'ctx') {
            deletedLines = [];
            addedCount = 0;
        } else if (line.kind === 'del') {
            deletedLines.push(line);
        } else {
            const deletedLine = deletedLines[addedCount];
            addedCount += 1;
            if (deletedLine) {
                markLinePair(deletedLine, line);
            }
        }
    }
}
