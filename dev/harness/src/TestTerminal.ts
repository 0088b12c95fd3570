import type { ComputerConnection } from '@sidedesk/client';
import { listCellTexts, RemoteTerminal } from '@sidedesk/client/terminal';
import type { TerminalPurpose, TerminalSize } from '@sidedesk/protocol';

export const TEST_TERMINAL_SIZE: TerminalSize = { columnCount: 80, rowCount: 40 };
export const TEST_PROMPT = 'ready>';
const WAIT_TIMEOUT_MS = 50_000;

/** A terminal as a client sees it, with waits that end on the very frame that satisfies them. */
export class TestTerminal extends RemoteTerminal {
    listScreenLines(): string[] {
        return this.buffer.listScreenRows().map((row) => listCellTexts(row).join('').trimEnd());
    }

    getCursorLineText(): string {
        return this.listScreenLines()[this.buffer.getState()?.cursorRow ?? 0] ?? '';
    }

    waitForCondition(isMet: () => boolean): Promise<void> {
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => {
                const screenText = this.listScreenLines().join('\n').trimEnd();
                reject(new Error(`${isMet.toString()} was not met within ${WAIT_TIMEOUT_MS} ms:\n${screenText}`));
            }, WAIT_TIMEOUT_MS);
            const checkCondition = (): void => {
                if (isMet()) {
                    clearTimeout(timer);
                    unsubscribe();
                    resolve();
                }
            };
            const unsubscribe = this.onChange(checkCondition);
            checkCondition();
        });
    }

    waitForLine(expectedText: string): Promise<void> {
        return this.waitForCondition(() => this.listScreenLines().includes(expectedText));
    }

    waitForPrompt(): Promise<void> {
        return this.waitForCondition(() => this.getCursorLineText().endsWith(TEST_PROMPT));
    }

    /** Types `command` at the prompt and waits for the next prompt. */
    async runCommand(command: string): Promise<void> {
        const getScreenJson = (): string => JSON.stringify([this.buffer.getState(), this.buffer.listScreenRows()]);
        const previousScreenJson = getScreenJson();
        this.sendInput(`${command}\r`);
        await this.waitForCondition(() => getScreenJson() !== previousScreenJson);
        await this.waitForPrompt();
    }
}

/** Resolves with the first screen. */
export async function attachTerminal(
    client: ComputerConnection,
    terminalId: string,
    size = TEST_TERMINAL_SIZE,
): Promise<TestTerminal> {
    const terminal = new TestTerminal(client, terminalId, size);
    terminal.attach();
    await terminal.waitForCondition(() => terminal.isAttached);
    return terminal;
}

export async function openTerminal(
    client: ComputerConnection,
    purpose: TerminalPurpose,
    size = TEST_TERMINAL_SIZE,
): Promise<TestTerminal> {
    const { terminalId } = await client.sendRequest('term.open', { purpose, size });
    return attachTerminal(client, terminalId, size);
}

/** A shell in the home directory that waits at `TEST_PROMPT`. */
export async function openShell(client: ComputerConnection, size = TEST_TERMINAL_SIZE): Promise<TestTerminal> {
    const terminal = await openTerminal(client, { type: 'shell' }, size);
    await terminal.runCommand(`PS1='${TEST_PROMPT} '`);
    return terminal;
}
