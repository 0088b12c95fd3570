import type { GitPatchLine } from './parsePatch';

const MIN_SIMILARITY = 0.5;
/** Splitting compares every deleted line with every added line, so a larger edit stays whole. */
const MAX_COMPARISON_COUNT = 10_000;

/** Old lines and the new lines that replace them. Either list can be empty. */
export interface LineEdit {
    kind: 'edit';
    deletedLines: GitPatchLine[];
    addedLines: GitPatchLine[];
}

/** Replaces each run of added and deleted lines with one edit, and keeps the context lines. */
export function groupEdits(lines: GitPatchLine[]): (GitPatchLine | LineEdit)[] {
    const groups: (GitPatchLine | LineEdit)[] = [];
    let edit: LineEdit | undefined;
    for (const line of lines) {
        if (line.kind === 'ctx') {
            groups.push(line);
            edit = undefined;
            continue;
        }
        if (!edit) {
            edit = { kind: 'edit', deletedLines: [], addedLines: [] };
            groups.push(edit);
        }
        (line.kind === 'del' ? edit.deletedLines : edit.addedLines).push(line);
    }
    return groups;
}

/** The fraction of two texts that their common prefix and suffix cover. */
function measureSimilarity(first: string, second: string): number {
    const shorterLength = Math.min(first.length, second.length);
    let commonLength = 0;
    while (commonLength < shorterLength && first[commonLength] === second[commonLength]) {
        commonLength += 1;
    }
    for (let index = -1; commonLength < shorterLength && first.at(index) === second.at(index); index -= 1) {
        commonLength += 1;
    }
    return shorterLength === 0 ? 0 : (2 * commonLength) / (first.length + second.length);
}

function findMostSimilarPair(edit: LineEdit): { deletedIndex: number; addedIndex: number } | undefined {
    const addedTexts = edit.addedLines.map(({ content }) => content.trim());
    let bestPair = { deletedIndex: 0, addedIndex: 0, similarity: 0 };
    edit.deletedLines.forEach(({ content }, deletedIndex) => {
        const deletedText = content.trim();
        addedTexts.forEach((addedText, addedIndex) => {
            const similarity = measureSimilarity(deletedText, addedText);
            if (similarity > bestPair.similarity) {
                bestPair = { deletedIndex, addedIndex, similarity };
            }
        });
    });
    return bestPair.similarity >= MIN_SIMILARITY ? bestPair : undefined;
}

/**
 * Git lists all deleted lines of an edit before all added ones. This splits the edit, in file order, so that each old
 * line is with the new line that resembles it.
 */
export function splitEdit(edit: LineEdit): LineEdit[] {
    const { kind, deletedLines, addedLines } = edit;
    const comparisonCount = deletedLines.length * addedLines.length;
    const pair = comparisonCount > 1 && comparisonCount <= MAX_COMPARISON_COUNT && findMostSimilarPair(edit);
    if (!pair) {
        return [edit];
    }
    const { deletedIndex, addedIndex } = pair;
    return [
        ...splitEdit({
            kind,
            deletedLines: deletedLines.slice(0, deletedIndex),
            addedLines: addedLines.slice(0, addedIndex),
        }),
        {
            kind,
            deletedLines: deletedLines.slice(deletedIndex, deletedIndex + 1),
            addedLines: addedLines.slice(addedIndex, addedIndex + 1),
        },
        ...splitEdit({
            kind,
            deletedLines: deletedLines.slice(deletedIndex + 1),
            addedLines: addedLines.slice(addedIndex + 1),
        }),
    ];
}
