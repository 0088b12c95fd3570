import { execFileSync } from 'node:child_process';
import { rmSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createSamplePdf } from '@sidedesk/fakes/files/createSamplePdf';
import { createSamplePng } from '@sidedesk/fakes/files/createSamplePng';
import { listenOnLoopback, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { addCleanup } from '@sidedesk/harness/cleanups';
import { test as baseTest, expect } from './support/pairedFixtures';
import { FilesPage } from './support/FilesPage';

const KEYWORD_COLOR = 'rgb(95, 168, 255)';
const MEBIBYTE = 1024 * 1024;

const test = baseTest.extend({
    files: async ({ phone, daemon, openPairedApp }, provide) => {
        await openPairedApp();
        await provide(new FilesPage(phone, daemon.home.projectDirectory));
    },
});

async function startRecordingServer() {
    const requestedUrls = [];
    const server = createServer((request, response) => {
        requestedUrls.push(request.url);
        response.end();
    });
    addCleanup(() => server.close());
    return { origin: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`, requestedUrls };
}

test('highlights code that has a Unicode name, a BOM and CRLF', async ({ files }) => {
    files.writeFile('资料/résumé.ts', '\uFEFFconst tag = "<b>é</b>";\r\nexport { tag };\r\n');

    await files.openFile('资料/résumé.ts');

    await expect(files.preview.locator('.line')).toHaveText([/^const tag = "<b>é<\/b>";$/, /^export { tag };$/]);
    await expect(files.preview.getByText('const')).toHaveCSS('color', KEYWORD_COLOR);
});

test('renders markdown with its relative images and highlighted code', async ({ files }) => {
    files.writeFile('docs/img/a b.png', createSamplePng(40, 30));
    files.writeFile(
        'docs/guide.md',
        '![one](img/a%20b.png) ![two](<img/a b.png>) ![three](img/a b.png)\n```js\nlet a\n```',
    );

    await files.openFile('docs/guide.md');

    for (const name of ['one', 'two', 'three']) {
        await expect(files.preview.getByRole('img', { name })).toHaveJSProperty('naturalWidth', 40);
    }
    await expect(files.preview.getByText('let')).toHaveCSS('color', KEYWORD_COLOR);
});

test('follows a relative markdown link and returns', async ({ files, phone }) => {
    await files.openFile('docs/guide.md');

    await files.preview.getByRole('link', { name: 'README' }).click();
    await expect(files.preview.getByRole('heading', { name: 'Corner shop' })).toBeVisible();

    await phone.tapButton('Back');
    await expect(files.preview.getByRole('heading', { name: 'Checkout guide' })).toBeVisible();
});

test('resolves the relative references of markdown over the relay', async ({ account, files, phone, link }) => {
    files.writeFile('docs/img/a b.png', createSamplePng(40, 30));
    files.writeFile('docs/guide.md', '![chart](img/a b.png) [README](../README.md)');
    // The app reads the server's address when it starts.
    await phone.openApp();
    await account.subscribeWithRemoteAccess();
    link.refuseConnections();
    await expect(phone.getButton('Studio · Relay')).toBeVisible();

    await files.openFile('docs/guide.md');
    await expect(files.preview.getByRole('img', { name: 'chart' })).toHaveJSProperty('naturalWidth', 40);
    await files.preview.getByRole('link', { name: 'README' }).click();

    await expect(files.preview.getByRole('heading', { name: 'Corner shop' })).toBeVisible();
});

test('runs no script, loads nothing and stays on the page for markdown with active content', async ({ files }) => {
    const { origin, requestedUrls } = await startRecordingServer();
    const script = 'document.body.replaceChildren()';
    files.writeFile('art.svg', `<svg xmlns="http://www.w3.org/2000/svg"><image href="${origin}/svg"/></svg>`);
    files.writeFile(
        'active.md',
        [
            '# Still here',
            `<script>${script}</script><img src="data:," onerror="${script}">`,
            `<meta http-equiv="refresh" content="0;url=${origin}/refresh"><iframe src="${origin}/frame"></iframe>`,
            `<p style="background: url(${origin}/style)"><img srcset="${origin}/srcset"></p>`,
            `![remote](${origin}/image) ![art](art.svg) [web](${origin}/link) [script](javascript:${script})`,
        ].join('\n\n'),
    );

    await files.openFile('active.md');
    await files.preview.getByText('web', { exact: true }).click();
    await files.preview.getByText('script', { exact: true }).click();

    await expect(files.preview.getByRole('img', { name: 'art' })).toBeVisible();
    await expect(files.preview.getByRole('heading', { name: 'Still here' })).toBeVisible();
    expect(requestedUrls).toEqual([]);
});

test('zooms an image on a double tap', async ({ files }) => {
    files.writeFile('photo.png', createSamplePng(200, 100));
    await files.openFile('photo.png');
    const image = files.preview.getByRole('img', { name: 'photo.png' });

    await image.dblclick();

    await expect(image).toHaveCSS('width', '600px');
});

test('shows a 20 MB PDF whose transfer was cancelled and resumed', async ({ files, phone }) => {
    files.writeFile('report.pdf', createSamplePdf(['Sales', 'Costs'], 20 * MEBIBYTE));
    const releaseTransfer = await files.stallNextTransfer();
    await files.openFile('report.pdf');

    await phone.tapButton('Cancel');
    await releaseTransfer();
    await expect(phone.getText(/^\d\d?% of 20 MB$/)).toBeVisible();
    await phone.tapButton('Resume');

    await expect(files.preview.getByText('Sales')).toBeVisible({ timeout: 90_000 });
    await expect(files.preview.getByText('1 / 2')).toBeVisible();
});

test('starts normally after a relaunch during a transfer', async ({ files, phone }) => {
    files.writeFile('report.pdf', createSamplePdf(['Sales'], 20 * MEBIBYTE));
    await files.stallNextTransfer();
    await files.openFile('report.pdf');
    await expect(phone.getButton('Cancel')).toBeVisible();

    await phone.openApp();
    await files.openFile('README.md');

    await expect(files.preview.getByRole('heading', { name: 'Corner shop' })).toBeVisible();
});

test('says that a PDF is damaged', async ({ files, phone }) => {
    files.writeFile('report.pdf', createSamplePdf(['Sales']).subarray(0, 100));

    await files.openFile('report.pdf');

    await expect(phone.getText('This PDF is damaged or incomplete.')).toBeVisible();
});

test('truncates a 3 MB line with a notice, and can show its end', async ({ files, phone }) => {
    files.writeFile('data.json', JSON.stringify(['first', 'x'.repeat(3 * MEBIBYTE), 'last']));

    await files.openFile('data.json');
    await expect(phone.getText('Showing the first 256 KB of 3 MB.')).toBeVisible();
    await expect(files.preview.getByText('"first"')).toBeVisible();

    await phone.tapButton('Show end');
    await expect(files.preview.getByText('"last"')).toBeVisible();
});

test('shows only metadata for a FIFO', async ({ files, phone }) => {
    execFileSync('mkfifo', [files.getPath('events')]);

    await files.openFile('events');

    await expect(phone.getText(/^This is a pipe, socket or device/)).toBeVisible();
    await expect(phone.getText(files.getPath('events'))).toBeVisible();
});

test('says that a listed file was deleted', async ({ files, phone }) => {
    await phone.openTab('Files');
    await expect(phone.getButton('README.md')).toBeVisible();

    rmSync(files.getPath('README.md'));
    await phone.tapButton('README.md');

    await expect(phone.getText('That no longer exists on your computer.')).toBeVisible();
});

test('shows "Not shared" for a symbolic link out of the shared folder', async ({ files, phone, daemon }) => {
    symlinkSync(join(daemon.home.homeDirectory, '.bash_profile'), files.getPath('profile'));

    await files.openFile('profile');

    await expect(phone.getText('Not shared')).toBeVisible();
});

test('hides the open file and the tree when their share is removed', async ({ files, phone, daemon }) => {
    await files.openFile('README.md');
    await expect(files.preview.getByRole('heading', { name: 'Corner shop' })).toBeVisible();

    await daemon.control.sendRequest('share.remove', { path: daemon.home.projectDirectory });

    await expect(phone.getText('Not shared')).toBeVisible();
    await expect(files.preview.owner()).toHaveCount(0);
    await phone.tapButton('Back');
    await expect(phone.getText('No shared folders')).toBeVisible();
});
