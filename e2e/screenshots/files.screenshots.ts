import { mkdirSync, symlinkSync } from 'node:fs';
import { createSamplePdf } from '@sidedesk/fakes/files/createSamplePdf';
import { createSamplePng } from '@sidedesk/fakes/files/createSamplePng';
import { FilesPage } from '../support/FilesPage';
import { expect, test } from '../support/fixtures';

const SAMPLE_FILES = [
    ['file-image', 'banner.png', createSamplePng(900, 600)],
    ['file-pdf', 'sales.pdf', createSamplePdf(['Sales by month', 'Costs by month'])],
    ['file-damaged', 'draft.pdf', '%PDF-1.4'],
    ['file-truncated', 'server.log', '12:00:01 GET /cart 200 3 ms\n'.repeat(100_000)],
    ['file-binary', 'orders from the last financial year (copy).sqlite', Buffer.alloc(70_000)],
    ['file-empty', '.env', ''],
];

test.beforeEach(({ phone, daemon, link }) => phone.pairWithDaemon(daemon, [link.address]));

test('tree', async ({ phone, daemon, link, saveScreenshot }) => {
    const files = new FilesPage(phone, daemon.home.projectDirectory);
    mkdirSync(files.getPath('build'));
    symlinkSync(daemon.home.homeDirectory, files.getPath('home'));

    await files.openFile('docs/guide.md');
    await saveScreenshot('file-markdown');
    await phone.page.getByRole('radio', { name: 'Source' }).click();
    await saveScreenshot('file-markdown-source');
    await phone.tapButton('Back');
    await files.openFile('src/cart.js');
    await saveScreenshot('file-code');
    await phone.tapButton('Back');
    await phone.tapButton('home');
    await saveScreenshot('file-not-shared');
    await phone.tapButton('Back');

    await phone.getField('Search by file name').fill('.js');
    await saveScreenshot('files-search');
    await phone.getField('Search by file name').fill('invoice');
    await saveScreenshot('files-search-empty');
    await phone.tapButton('Clear');
    await phone.tapButton('build');
    await saveScreenshot('files');
    await phone.getButton('docs').click({ delay: 800 });
    await saveScreenshot('file-directory');
    await phone.tapButton('Back');

    link.stop();
    await phone.tapButton('img');
    await saveScreenshot('files-offline');
});

test('previews', async ({ phone, daemon, saveScreenshot }) => {
    const files = new FilesPage(phone, daemon.home.projectDirectory);
    SAMPLE_FILES.forEach(([, fileName, content]) => files.writeFile(fileName, content));
    files.writeFile('catalogue.pdf', createSamplePdf(['Catalogue'], 40_000_000));

    for (const [screenshotName, fileName] of SAMPLE_FILES) {
        await files.openFile(fileName);
        await expect(phone.getButton('Refresh')).toBeEnabled();
        await phone.page.waitForTimeout(1000);
        await saveScreenshot(screenshotName);
        await phone.tapButton('Back');
    }
    await files.openFile('catalogue.pdf');
    await expect(phone.getButton('Cancel')).toBeVisible();
    await saveScreenshot('file-transfer');
});
