import type { TerminalExit, TerminalSummary } from '@sidedesk/protocol';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';

/** Many shells begin the title with `user@host:`, which is the same in every tab. */
const HOST_PREFIX_PATTERN = /^[^\s@]+@[^\s:]+: ?/;

export function getTerminalLabel(terminal: TerminalSummary, homeDirectory: string | undefined): string {
    const directoryName = getBaseName(abbreviatePath(terminal.workingDirectory, homeDirectory));
    return terminal.title.replace(HOST_PREFIX_PATTERN, '') || `${terminal.programName} · ${directoryName}`;
}

export function getProgramState(exit: TerminalExit | undefined): 'running' | 'finished' | 'failed' {
    if (!exit) {
        return 'running';
    }
    return exit.exitCode === 0 && exit.signal === undefined ? 'finished' : 'failed';
}
