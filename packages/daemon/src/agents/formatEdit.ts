import { structuredPatch } from 'diff';

const DIFF_TIMEOUT_MS = 200;

/** The hunks of a unified diff, without file headers. */
export function formatEdit(oldText: string, newText: string): string {
    const patch = structuredPatch('', '', oldText, newText, '', '', { context: 3, timeout: DIFF_TIMEOUT_MS });
    if (!patch) {
        return `${oldText.replace(/^/gm, '-')}\n${newText.replace(/^/gm, '+')}`;
    }
    return patch.hunks.map((hunk) => hunk.lines.filter((line) => !line.startsWith('\\')).join('\n')).join('\n@@\n');
}
