import { advanceRemote, TestRepository } from '@sidedesk/harness/testRepository';
import { expect, test } from './support/pairedFixtures';

function createRepositoryWithRemote(daemon) {
    const repository = new TestRepository(daemon.home.projectDirectory);
    repository.commitFiles({ 'prices.js': 'const coffee = 1;\nconst tea = 1;\n' });
    return { repository, remote: repository.addRemote() };
}

async function openRepository(phone, openPairedApp) {
    await openPairedApp();
    await phone.openTab('Git');
    await phone.tapButton(/^corner-shop/);
}

async function causeRejectedPush(phone, daemon, openPairedApp) {
    const { repository, remote } = createRepositoryWithRemote(daemon);
    advanceRemote(remote);
    repository.commitFiles({ 'prices.js': 'const coffee = 2;\n' });
    await openRepository(phone, openPairedApp);
    await phone.tapButton('Push');
    await phone.tapButton('Push to origin/main');
    return repository;
}

function getCheckbox(phone, name) {
    return phone.page.getByRole('checkbox', { name, exact: true });
}

test('stages two lines, commits them and pushes', async ({ phone, daemon, openPairedApp }) => {
    const { repository, remote } = createRepositoryWithRemote(daemon);
    repository.writeFiles({ 'prices.js': 'const coffee = 2;\nconst tea = 2;\n' });
    await openRepository(phone, openPairedApp);

    await phone.tapButton(/^prices\.js/);
    await getCheckbox(phone, 'Removed line 1: const coffee = 1;').click();
    await getCheckbox(phone, 'Added line 1: const coffee = 2;').click();
    await phone.tapButton('Stage 2 lines');
    await expect(getCheckbox(phone, /coffee/)).toHaveCount(0);
    await phone.tapButton('Back');
    await phone.tapButton('Commit');
    await phone.getField('Commit message').fill('fix');
    await phone.tapButton('Commit 1 file to main');
    await phone.tapButton('Done');

    await expect(phone.getText('1 ahead')).toBeVisible();
    await phone.tapButton(/^prices\.js/);
    await expect(getCheckbox(phone, /^(Added|Removed)/)).toHaveText([/const tea = 1;/, /const tea = 2;/]);
    await phone.tapButton('Back');

    await phone.tapButton('Push');
    await phone.tapButton('Push to origin/main');
    await phone.tapButton('Done');

    await expect(phone.getText('0 ahead')).toBeVisible();
    expect(remote.runGit('log', '-1', '--format=%s')).toBe('fix');
    expect(remote.runGit('show', 'main:prices.js')).toBe('const coffee = 2;\nconst tea = 1;');
});

test('lists a file as soon as it changes on the computer', async ({ phone, daemon, openPairedApp }) => {
    await openRepository(phone, openPairedApp);
    await expect(phone.getText('No changes')).toBeVisible();

    new TestRepository(daemon.home.projectDirectory).writeFiles({ '资料/résumé 1.md': 'a\n' });

    await expect(phone.getButton(/^résumé 1\.md Untracked · 资料/)).toBeVisible();
});

test('stages the last line of a diff of several pages', async ({ phone, daemon, openPairedApp }) => {
    const repository = new TestRepository(daemon.home.projectDirectory);
    repository.writeFiles({ 'long.txt': Array.from({ length: 2000 }, (_, index) => `row ${index + 1}\n`).join('') });
    await openRepository(phone, openPairedApp);
    await phone.tapButton(/^long\.txt/);
    const lastLine = getCheckbox(phone, 'Added line 2000: row 2000');

    await expect(async () => {
        await phone.page.getByTestId('diff-rows').evaluate((list) => (list.scrollTop = list.scrollHeight));
        await expect(lastLine).toBeInViewport({ timeout: 1000 });
    }).toPass();
    await lastLine.click();
    await phone.tapButton('Stage 1 line');

    await expect(phone.getButton('Stage lines')).toBeVisible();
    expect(repository.readIndexedFile('long.txt')).toBe('row 2000\n');
});

test("shows the remote's message when a push is rejected", async ({ phone, daemon, openPairedApp }) => {
    await causeRejectedPush(phone, daemon, openPairedApp);

    await expect(phone.getText(/\[rejected\] +main -> main \(fetch first\)/)).toBeVisible();
});

test('pulls in a terminal after a rejected push', async ({ phone, daemon, openPairedApp }) => {
    const repository = await causeRejectedPush(phone, daemon, openPairedApp);
    repository.runGit('config', 'pull.rebase', 'true');

    await phone.tapButton('Pull in terminal');

    await expect(phone.page.getByTestId('terminal-grid')).toContainText('Successfully rebased');
    expect(repository.readIndexedFile('teammate.txt')).toBe('teammate\n');
});

test('shows the diff of an outgoing commit before the push', async ({ phone, daemon, openPairedApp }) => {
    const { repository } = createRepositoryWithRemote(daemon);
    repository.commitFiles({ 'prices.js': 'const coffee = 9;\n' }, 'Raise the prices');
    await openRepository(phone, openPairedApp);

    await phone.tapButton('Push');
    await phone.tapButton(/^Raise the prices/);
    await phone.tapButton(/^prices\.js/);

    await expect(phone.page.getByLabel('Added line 1: const coffee = 9;')).toBeVisible();
});

test('opens the area that has changes when a chat names only the path', async ({ phone, daemon, openPairedApp }) => {
    await openPairedApp();
    await phone.startFirstSession('/edit');
    await phone.tapButton('Allow');
    await expect(phone.getText('Idle')).toBeVisible();
    new TestRepository(daemon.home.projectDirectory).runGit('add', '--all');

    await phone.tapButton('Open diff of cart.js');

    await expect(phone.page.getByRole('radio', { name: 'Staged', exact: true })).toBeChecked();
    await expect(getCheckbox(phone, /^Added line \d+: export function applyDiscount/)).toBeVisible();
});

test('shows "Not shared" as soon as the share is removed', async ({ phone, daemon, openPairedApp }) => {
    await openRepository(phone, openPairedApp);
    await expect(phone.getText('No changes')).toBeVisible();

    await daemon.control.sendRequest('share.remove', { path: daemon.home.projectDirectory });

    await expect(phone.getText('Not shared')).toBeVisible();
});
