import { groupEdits, type LineEdit, splitEdit } from '../diff/lineEdits';
import type { GitPatchLine } from '../diff/parsePatch';

type ChangePredicate = (line: GitPatchLine) => boolean;

/**
 * The nth applied addition takes the position of the nth applied deletion, and further additions follow the last one.
 * Without an applied deletion, they follow the old lines.
 */
function replaceLines({ deletedLines, addedLines }: LineEdit, isApplied: ChangePredicate): GitPatchLine[] {
    const additions = addedLines.filter(isApplied);
    const lastDeletion = deletedLines.findLast(isApplied);
    if (!lastDeletion) {
        return [...deletedLines, ...additions];
    }
    let deletionCount = 0;
    return deletedLines.flatMap((line) => {
        if (!isApplied(line)) {
            return [line];
        }
        deletionCount += 1;
        return additions.slice(deletionCount - 1, line === lastDeletion ? undefined : deletionCount);
    });
}

function applyEdit(edit: LineEdit, isApplied: ChangePredicate): GitPatchLine[] {
    // Splitting is costly, and only decides the order of old lines that remain among new ones.
    const mixesOldAndNewLines = edit.addedLines.some(isApplied) && !edit.deletedLines.every(isApplied);
    return (mixesOldAndNewLines ? splitEdit(edit) : [edit]).flatMap((part) => replaceLines(part, isApplied));
}

/** Returns the old side of a patch with only the changes for which `isApplied` is true. */
export function applyChanges(lines: GitPatchLine[], isApplied: ChangePredicate): Buffer {
    const resultLines = groupEdits(lines).flatMap((group) =>
        group.kind === 'edit' ? applyEdit(group, isApplied) : [group],
    );
    // A last line without a line ending needs one when other lines now follow it.
    const lastTerminatedLine = lines.findLast(({ content }) => content.endsWith('\n'));
    const lineEnding = lastTerminatedLine?.content.endsWith('\r\n') ? '\r\n' : '\n';
    const contents = resultLines.map(({ content }, index) =>
        content.endsWith('\n') || index === resultLines.length - 1 ? content : content + lineEnding,
    );
    return Buffer.from(contents.join(''), 'latin1');
}
