import {
    MAX_TERMINAL_COUNT,
    MAX_TERMINAL_SIZE,
    MIN_TERMINAL_SIZE,
    type TerminalExit,
    type TerminalSize,
} from '@sidedesk/protocol';

function formatSize({ columnCount, rowCount }: TerminalSize): string {
    return `${columnCount} × ${rowCount}`;
}

export const terminalStrings = {
    title: 'Terminal',
    emptyTitle: 'No terminal is open',
    emptyDescription: 'Use your own shell, settings and tools. A terminal keeps running when you leave the app.',
    newTerminal: 'New terminal',
    homeFolder: 'Home folder',
    sharedFolders: 'Shared folders',
    notConfined: 'A terminal can reach everything that you can on this computer, not only shared folders.',
    openFailed: 'Could not open the terminal',
    closeFailed: 'Could not close the terminal',
    dismiss: 'Dismiss',
    closeTerminal: 'Close terminal',
    formatCloseTab: (label: string): string => `Close ${label}`,
    closeTitle: 'Close this terminal?',
    closeDescription: 'Everything that is running in it will be stopped.',
    agentsCaption: 'In a terminal',
    exitTitle: 'This terminal has ended',
    formatExit: ({ exitCode, signal }: TerminalExit): string =>
        signal === undefined ? `Exit code ${exitCode}` : `Stopped by signal ${signal}`,
    sizedByOtherDevice: 'Sized for another device',
    fitToScreen: 'Fit here',
    loadingHistory: 'Loading history',
    jumpToLatest: 'Jump to latest output',
    selectionHint: 'Drag or tap to extend',
    copy: 'Copy',
    copyFailed: 'Could not copy. Try again.',
    inputLabel: 'Terminal input',
    showKeyboard: 'Show keyboard',
    hideKeyboard: 'Hide keyboard',
    keys: { escape: 'Esc', tab: 'Tab', shiftTab: 'Shift+Tab', control: 'Ctrl', alt: 'Alt' },
    shiftTabCaption: '⇧Tab',
    arrows: { left: 'Left', down: 'Down', up: 'Up', right: 'Right' },
    paste: 'Paste',
    formatPasteTitle: (lineCount: number): string =>
        lineCount === 1 ? 'Paste and run this line?' : `Paste ${lineCount} lines?`,
    pasteDescription: 'This program takes each line break as Enter, so commands run at once.',
    pasteFailures: {
        empty: 'There is no text to paste.',
        unreadable: 'Could not read the clipboard.',
        tooLong: 'Nothing was pasted. The limit is about a million characters.',
    },
};

export const terminalErrorStrings = {
    invalid_terminal_size: `A terminal has from ${formatSize(MIN_TERMINAL_SIZE)} to ${formatSize(MAX_TERMINAL_SIZE)} characters.`,
    too_many_terminals: `${MAX_TERMINAL_COUNT} terminals are open, which is the limit. Close one first.`,
};
