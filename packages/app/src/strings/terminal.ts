import { MAX_TERMINAL_COUNT, MAX_TERMINAL_SIZE, MIN_TERMINAL_SIZE, type TerminalSize } from '@sidedesk/protocol';

function formatSize({ columnCount, rowCount }: TerminalSize): string {
    return `${columnCount} × ${rowCount}`;
}

export const terminalStrings = {
    title: 'Terminal',
};

export const terminalErrorStrings = {
    invalid_terminal_size: `A terminal has from ${formatSize(MIN_TERMINAL_SIZE)} to ${formatSize(MAX_TERMINAL_SIZE)} characters.`,
    too_many_terminals: `${MAX_TERMINAL_COUNT} terminals are open, which is the limit. Close one first.`,
};
