import type { HunkLine } from '@sidedesk/protocol';

const KINDS_BY_PREFIX: Record<string, HunkLine['kind']> = { '+': 'add', '-': 'del', ' ': 'ctx' };
const NO_NEWLINE_PREFIX = '\\';

export interface GitPatchLine {
    kind: HunkLine['kind'];
    /** The exact bytes with their line ending, one character for each byte, whatever the file's encoding. */
    content: string;
    /** For a line that one side lacks, the number of that side's next line. */
    oldLineNumber: number;
    newLineNumber: number;
    /** The index among the added and deleted lines. Absent for a context line. */
    changeIndex?: number;
}

export interface Patch {
    lines: GitPatchLine[];
    isBinary: boolean;
    /** Absent for the side on which the file does not exist, and for a rename without other changes. */
    oldMode?: string;
    newMode?: string;
}

function parseHeader(header: string): Omit<Patch, 'lines'> {
    const unchangedMode = /^index \S+ (\d+)$/m.exec(header)?.[1];
    return {
        isBinary: /^Binary files /m.test(header),
        oldMode: /^(?:old|deleted file) mode (\d+)$/m.exec(header)?.[1] ?? unchangedMode,
        newMode: /^new (?:file )?mode (\d+)$/m.exec(header)?.[1] ?? unchangedMode,
    };
}

/** Parses git's patch of one file. It must have unlimited context, so that it holds every line of both sides. */
export function parsePatch(output: Buffer): Patch {
    const headerLines: string[] = [];
    const lines: GitPatchLine[] = [];
    const counts = { add: 0, del: 0, ctx: 0 };
    let isInHunk = false;

    for (const outputLine of output.toString('latin1').split('\n')) {
        const kind = KINDS_BY_PREFIX[outputLine.charAt(0)];
        const previousLine = lines.at(-1);
        if (isInHunk && kind) {
            lines.push({
                kind,
                content: `${outputLine.slice(1)}\n`,
                oldLineNumber: counts.ctx + counts.del + 1,
                newLineNumber: counts.ctx + counts.add + 1,
                changeIndex: kind === 'ctx' ? undefined : counts.add + counts.del,
            });
            counts[kind] += 1;
        } else if (previousLine && outputLine.startsWith(NO_NEWLINE_PREFIX)) {
            previousLine.content = previousLine.content.slice(0, -1);
        } else {
            // A change of type has a second header, since git prints it as a deletion and an addition.
            headerLines.push(outputLine);
            isInHunk = outputLine.startsWith('@@');
        }
    }
    return { ...parseHeader(headerLines.join('\n')), lines };
}
