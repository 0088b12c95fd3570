import { readdirSync } from 'node:fs';
import { basename, dirname, sep } from 'node:path';
import picomatch from 'picomatch';
import type { CommandArgument, WordPart } from 'unbash';

export interface ShellWord {
    /** The text after quote removal. An expansion stays as it was written. */
    value: string;
    /** The value is known only when the command runs. */
    isDynamic: boolean;
    hasGlob: boolean;
}

/** Stands for arguments that come from another program's output, as with `xargs`. */
export const DYNAMIC_WORD: ShellWord = { value: '', isDynamic: true, hasGlob: false };

const STATIC_PART_TYPES = new Set(['Literal', 'SingleQuoted', 'AnsiCQuoted', 'Glob']);

function isStaticPart(part: WordPart): boolean {
    const nestedParts = 'parts' in part ? (part.parts ?? []) : [];
    return (part.type === 'DoubleQuoted' || STATIC_PART_TYPES.has(part.type)) && nestedParts.every(isStaticPart);
}

export function convertWord(argument: CommandArgument): ShellWord {
    if (argument.type === 'Assignment') {
        return { value: argument.text, isDynamic: false, hasGlob: false };
    }
    const parts = argument.parts ?? [];
    return {
        value: argument.value,
        isDynamic: !parts.every(isStaticPart),
        hasGlob: parts.some((part) => part.type === 'Glob'),
    };
}

/** The paths that a glob in the last segment matches. Undefined for a glob in another segment, which is not walked. */
export function expandGlob(absolutePattern: string): string[] | undefined {
    const directory = dirname(absolutePattern);
    try {
        const isMatch = picomatch(basename(absolutePattern), { posix: true, nonegate: true });
        return readdirSync(directory)
            .filter((name) => isMatch(name))
            .map((name) => `${directory}${sep}${name}`);
    } catch {
        return /[*?[]/.test(directory) ? undefined : [];
    }
}
