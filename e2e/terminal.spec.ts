import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_TERMINAL_SIZE } from '@sidedesk/harness/TestTerminal';
import { expect, test } from './support/pairedFixtures';
import { dragFingers, spreadFingers } from './support/touchGestures';

const CELL_WIDTH = 7.2;

function getLine(phone, text) {
    return phone.page.getByTestId('terminal-grid').getByText(text, { exact: true }).first();
}

/** Inserts `command` at once, which is faster than typing it. */
async function runCommand(phone, command) {
    await phone.getField('Terminal input').focus();
    await phone.page.keyboard.insertText(command);
    await phone.page.keyboard.press('Enter');
}

async function typeKeys(phone, keys) {
    await phone.getField('Terminal input').pressSequentially(keys);
}

async function getCellPoint(phone, lineText, column = 0) {
    const { x, y, height } = await getLine(phone, lineText).boundingBox();
    return { x: x + (column + 0.5) * CELL_WIDTH, y: y + height / 2 };
}

test.beforeEach(async ({ phone, daemon, client, openPairedApp }) => {
    appendFileSync(join(daemon.home.homeDirectory, '.bash_profile'), "PS1='$ '\n");
    await client.sendRequest('term.open', { purpose: { type: 'shell' }, size: TEST_TERMINAL_SIZE });
    await openPairedApp();
    await phone.openTab('Terminal');
    await expect(getLine(phone, '$')).toBeVisible();
});

test('removes the control characters of a paste and types the rest', async ({ phone }) => {
    await phone.page.evaluate(() => globalThis.fakeServices.clipboard.writeText('echo red\x1b[31m\x03 text'));

    await phone.tapButton('Paste');
    await typeKeys(phone, '\n');

    await expect(getLine(phone, 'red[31m text')).toBeVisible();
});

test('keeps the screens of two terminals apart', async ({ phone }) => {
    await typeKeys(phone, 'echo first\n');
    await expect(getLine(phone, 'first')).toBeVisible();
    await phone.tapButton('New terminal');
    await phone.tapButton(/^corner-shop/);
    await expect(phone.getButton('Close bash · corner-shop')).toBeVisible();
    await expect(getLine(phone, '$')).toBeVisible();
    await typeKeys(phone, 'basename $PWD\n');
    await expect(getLine(phone, 'corner-shop')).toBeVisible();

    await phone.openTab('bash · ~');

    await expect(getLine(phone, 'first')).toBeVisible();
    await expect(getLine(phone, 'corner-shop')).toBeHidden();
});

test('closes a terminal after a confirmation', async ({ phone }) => {
    await phone.tapButton('Close bash · ~');
    await phone.tapButton('Close terminal');

    await expect(phone.getText('No terminal is open')).toBeVisible();
});

test('reattaches after a disconnection and shows what was printed meanwhile', async ({ phone, daemon, link }) => {
    await runCommand(phone, 'echo waiting; until [ -e go ]; do sleep 0.1; done; echo finished');
    await expect(getLine(phone, 'waiting')).toBeVisible();

    link.stop();
    await expect(phone.page.getByRole('alert')).toContainText('Unreachable');
    writeFileSync(join(daemon.home.homeDirectory, 'go'), '');
    await phone.announceDaemon(daemon);

    await expect(getLine(phone, 'finished')).toBeVisible();
});

test('shows the last screen read-only after an app restart without the computer', async ({ phone, link }) => {
    await typeKeys(phone, 'echo remembered\n');
    await expect(getLine(phone, 'remembered')).toBeVisible();
    await phone.setForeground(false);
    link.stop();

    await phone.openApp();
    await phone.openTab('Terminal');

    await expect(getLine(phone, 'remembered')).toBeInViewport();
    await expect(phone.getField('Terminal input')).toHaveCount(0);
});

test('edits and saves a file in vi', async ({ phone, daemon }) => {
    const filePath = join(daemon.home.homeDirectory, 'note.txt');
    writeFileSync(filePath, 'first\nsecond\n');
    await typeKeys(phone, 'vi note.txt\n');
    await expect(getLine(phone, 'second')).toBeVisible();

    await phone.tapButton('Down');
    await typeKeys(phone, 'A line');
    await phone.tapButton('Esc');
    await typeKeys(phone, ':wq\n');

    await expect.poll(() => readFileSync(filePath, 'utf8')).toBe('first\nsecond line\n');
});

test('replaces the letters of an input method composition', async ({ phone }) => {
    const session = await phone.page.context().newCDPSession(phone.page);
    await typeKeys(phone, 'echo ');

    for (const text of ['s', 'sh', 'shi', 'shi j', 'shi ji', 'shi jie']) {
        await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    }
    await session.send('Input.insertText', { text: '世界' });
    await typeKeys(phone, '\n');

    await expect(phone.page.getByTestId(/^terminal-line/).filter({ hasText: /^世界$/ })).toBeVisible();
});

test('loads the oldest lines when they are scrolled to', async ({ phone }) => {
    await typeKeys(phone, 'seq 5000\n');
    await expect(getLine(phone, '5000')).toBeInViewport();

    await phone.page.getByTestId('terminal-grid').evaluate((element) => (element.scrollTop = element.scrollHeight));

    await expect(getLine(phone, '1')).toBeInViewport();
});

test('does not move scrolled-back lines when output arrives', async ({ phone, daemon }) => {
    await runCommand(phone, "seq 200; until [ -e go ]; do sleep 0.1; done; seq 50; printf '\\e]0;Done\\a'; read");
    await expect(getLine(phone, '200')).toBeInViewport();
    await phone.page.getByTestId('terminal-grid').evaluate((element) => (element.scrollTop = 1400));
    await expect(getLine(phone, '100')).toBeInViewport();
    const expectedPoint = await getCellPoint(phone, '100');

    writeFileSync(join(daemon.home.homeDirectory, 'go'), '');
    await expect(phone.getText('Done')).toBeVisible();

    expect(await getCellPoint(phone, '100')).toEqual(expectedPoint);
});

test('copies cells across rows after a long press', async ({ phone }) => {
    await runCommand(phone, "printf 'one two\\nthree four\\n'");
    const [start, end] = [await getCellPoint(phone, 'one two', 5), await getCellPoint(phone, 'three four', 4)];

    await dragFingers(phone.page, [start], [end], () => expect(phone.getButton('Copy')).toBeVisible());
    await phone.tapButton('Copy');

    await expect.poll(() => phone.page.evaluate(() => globalThis.fakeServices.clipboard.readText())).toBe('two\nthree');
});

test('opens a tapped link', async ({ phone }) => {
    await runCommand(phone, 'echo https://example.com/docs');
    const { x, y } = await getCellPoint(phone, 'https://example.com/docs', 3);
    const message = phone.page.waitForEvent('console', (event) => event.text().startsWith('A phone would open'));

    await phone.page.touchscreen.tap(x, y);

    expect((await message).text()).toContain(' https://example.com/docs ');
});

test('scrolls a full-screen program with a swipe', async ({ phone }) => {
    await runCommand(phone, "printf '\\e[?1049h\\e[Hready\\n'; read -rsn3 key; echo ${key:1}; read -s");
    await expect(getLine(phone, 'ready')).toBeVisible();

    await dragFingers(phone.page, [{ x: 200, y: 550 }], [{ x: 200, y: 200 }]);

    await expect(getLine(phone, '[B')).toBeVisible();
});

test('has fewer columns after a pinch that enlarges the font', async ({ phone }) => {
    await runCommand(phone, 'until [ $(tput cols) -lt 45 ]; do sleep 0.1; done; echo narrow');

    await spreadFingers(phone.page);

    await expect(getLine(phone, 'narrow')).toBeVisible();
});
