import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeArrow, encodePaste, readRangeText } from '@sidedesk/client/terminal';
import { attachTerminal, openShell } from '@sidedesk/harness/TestTerminal';
import { connectClient, createClient, startPairedDaemon, waitForEvent } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { startSession } from '@sidedesk/harness/TestSession';
import { SCROLLBACK_LINE_COUNT } from '@sidedesk/protocol';
import { describe, expect, it } from 'vitest';

async function startShell(size) {
    const setup = await startPairedDaemon();
    const getHomePath = (fileName) => join(setup.daemon.home.homeDirectory, fileName);
    return { ...setup, getHomePath, terminal: await openShell(setup.client, size) };
}

async function reconnectClient({ client, terminal }) {
    client.reconnect();
    await terminal.waitForCondition(() => terminal.isAttached);
}

it('keeps a command running while no device is connected', async () => {
    const shell = await startShell();
    shell.terminal.sendInput('echo waiting; until [ -e go ]; do sleep 0.05; done; echo finished | tee result\r');
    await shell.terminal.waitForLine('waiting');

    shell.client.stop();
    writeFileSync(shell.getHomePath('go'), '');
    await expect.poll(() => readFileSync(shell.getHomePath('result'), 'utf8')).toBe('finished\n');
    await reconnectClient(shell);

    await expect.poll(() => shell.terminal.listScreenLines()).toContain('finished');
});

it('keeps 10,000 lines of scrollback', async () => {
    const { terminal } = await startShell();
    await terminal.runCommand('seq 12000');
    const { firstLine, topLine } = terminal.buffer.getState();
    const firstNumber = Number(terminal.listScreenLines()[0]) - SCROLLBACK_LINE_COUNT;

    await terminal.loadHistory(0, topLine);

    const range = { start: { line: firstLine, column: 0 }, end: { line: topLine - 1, column: 79 } };
    const expectedLines = Array.from({ length: SCROLLBACK_LINE_COUNT }, (_, index) => firstNumber + index);
    expect(readRangeText(terminal.buffer, range)).toBe(expectedLines.join('\n'));
});

it('announces the title that a program sets', async () => {
    const { client, terminal } = await startShell();
    const update = waitForEvent(client, 'term.update', ({ terminals }) => terminals[0].title.startsWith('Build'));

    terminal.sendInput(String.raw`printf '\033]0;Building\007'; read` + '\r');

    expect((await update).terminals).toMatchObject([{ title: 'Building' }]);
});

it('keeps the input modes through much output and a reconnection', async () => {
    const shell = await startShell();
    const { terminal } = shell;
    const expectedInput = '\x1b[200~one\rtwo\x1b[201~\x1bOA';
    terminal.sendInput(String.raw`printf '\033[?2004;1h'; seq 160000; stty raw; echo reading; `);
    terminal.sendInput(`head -c ${expectedInput.length} > input\r`);
    await terminal.waitForLine('reading');
    await reconnectClient(shell);

    const state = terminal.buffer.getState();
    terminal.sendInput(encodePaste('one\ntwo\x1b', state) + encodeArrow('up', state));

    await expect.poll(() => readFileSync(shell.getHomePath('input'), 'utf8')).toBe(expectedInput);
});

it('never sends input that was typed while disconnected', async () => {
    const shell = await startShell();
    shell.client.stop();

    shell.terminal.sendInput('echo offline\r');
    await reconnectClient(shell);
    await shell.terminal.runCommand('echo online');

    expect(shell.terminal.listScreenLines().join('\n')).not.toContain('offline');
});

it('drops input from a connection that the device has replaced', async () => {
    const { daemon, keys, client, terminal } = await startShell();
    const newClient = await connectClient(createClient(keys, daemon.address));
    const newTerminal = await attachTerminal(newClient, terminal.terminalId);

    terminal.sendInput('echo late\r');
    await client.sendRequest('term.list', {});
    await newTerminal.runCommand('echo current');

    expect(newTerminal.listScreenLines()).not.toContain('late');
});

describe('during endless output', () => {
    async function startEndlessOutput() {
        const shell = await startShell();
        shell.terminal.sendInput('yes\r');
        await shell.terminal.waitForLine('y');
        return shell;
    }

    it("delivers an agent's question", async () => {
        const session = await startSession(await startEndlessOutput(), '/ask ls');

        expect(await session.waitForQuestion()).toMatchObject({ command: 'ls' });
    });

    it('returns to the prompt on Ctrl-C', async () => {
        const { terminal } = await startEndlessOutput();

        terminal.sendInput('\x03');

        await expect.poll(() => terminal.getCursorLineText()).toBe('ready>');
    });
});

describe('bad input', () => {
    it.each([
        ['binary output', createHash('shake128', { outputLength: 500_000 }).update('seed').digest()],
        ['a very long line', 'x'.repeat(2_000_000)],
    ])('runs a command after %s', async (_description, content) => {
        const { terminal, getHomePath } = await startShell();
        writeFileSync(getHomePath('content'), content);
        terminal.sendInput('cat content; echo $((1234 * 1001))\r');
        await terminal.waitForCondition(() => terminal.listScreenLines().join('').includes('1235234'));

        // Ctrl-U erases the emulator's replies to any queries in the output.
        terminal.sendInput('\x15echo $((6 * 7))\r');

        await expect.poll(() => terminal.listScreenLines()).toContain('42');
    });

    it('delivers a paste of 1 MB whole', async () => {
        const { terminal, getHomePath } = await startShell();
        const text = `${'p'.repeat(99)}\n`.repeat(10_000);
        terminal.sendInput('echo reading; cat > pasted\r');
        await terminal.waitForLine('reading');

        terminal.sendInput(encodePaste(text, terminal.buffer.getState()));
        terminal.sendInput('\x04');
        await terminal.waitForPrompt();

        expect(readFileSync(getHomePath('pasted'), 'utf8') === text).toBe(true);
    });
});

describe('with a second device', () => {
    const TABLET_SIZE = { columnCount: 160, rowCount: 48 };

    async function attachPhone() {
        const { daemon, terminal: tablet } = await startShell(TABLET_SIZE);
        const client = await connectClient(createClient((await completePairing(daemon)).keys, daemon.address));
        return { tablet, phone: await attachTerminal(client, tablet.terminalId, { columnCount: 45, rowCount: 30 }) };
    }

    it('keeps its size while that device only views it', async () => {
        const { phone } = await attachPhone();

        expect(phone.buffer.getState()).toMatchObject({ ...TABLET_SIZE, isSizedByOtherDevice: true });
    });

    it('takes the size of the device that types', async () => {
        const { phone } = await attachPhone();

        phone.setSize({ columnCount: 45, rowCount: 14 });
        phone.sendInput('stty size\r');

        await expect.poll(() => phone.listScreenLines()).toContain('14 45');
    });

    it('returns to the earlier size when that device detaches', async () => {
        const { tablet, phone } = await attachPhone();
        phone.sendInput('x');
        await tablet.waitForCondition(() => tablet.buffer.getState().isSizedByOtherDevice);

        phone.detach();

        await expect.poll(() => tablet.buffer.getState()).toMatchObject(TABLET_SIZE);
    });
});
