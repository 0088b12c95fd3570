import type { DiffHunkRow } from '@sidedesk/protocol';
import type { GitPatchLine } from './parsePatch';

const CONTEXT_LINE_COUNT = 3;

function isNearChange(lines: GitPatchLine[], index: number): boolean {
    return lines
        .slice(Math.max(0, index - CONTEXT_LINE_COUNT), index + CONTEXT_LINE_COUNT + 1)
        .some(({ kind }) => kind !== 'ctx');
}

/** Drops the lines that are far from any change, and puts a header before each hunk that remains. */
export function layOutHunks(lines: GitPatchLine[]): (DiffHunkRow | GitPatchLine)[] {
    const rows: (DiffHunkRow | GitPatchLine)[] = [];
    let hunk: DiffHunkRow | undefined;
    let changeCount = 0;
    lines.forEach((line, index) => {
        if (!isNearChange(lines, index)) {
            hunk = undefined;
            return;
        }
        if (!hunk) {
            const { oldLineNumber: oldStart, newLineNumber: newStart } = line;
            hunk = { kind: 'hunk', oldStart, newStart, firstChangeIndex: changeCount, changeCount: 0 };
            rows.push(hunk);
        }
        if (line.kind !== 'ctx') {
            hunk.changeCount += 1;
            changeCount += 1;
        }
        rows.push(line);
    });
    return rows;
}
