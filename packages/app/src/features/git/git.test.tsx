import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const ROOT_PATH = '/home/ada/shop';
const COMMIT_ID = 'a'.repeat(40);
const BRANCH = { name: 'main', commitId: COMMIT_ID, upstream: 'origin/main', ahead: 1, behind: 0 };
const DESTINATION = { remote: 'origin', branchName: 'main' };
const PUSH_PREVIEW = {
    state: 'ready',
    branchName: 'main',
    commitId: COMMIT_ID,
    destination: DESTINATION,
    destinationChoices: [DESTINATION],
    isNewBranch: false,
    commitCount: 1,
    unsharedCommitCount: 0,
    newestCommits: [{ commitId: COMMIT_ID, subject: 'Add tea', authorName: 'Ada', committedAt: 0 }],
};

function createReview(diffId) {
    const lines = ['tea', 'milk'].map((text, changeIndex) => {
        return { kind: 'add', text, lineNumber: changeIndex + 1, changeIndex, intraRanges: [], syntaxSpans: [] };
    });
    const rows = [{ kind: 'hunk', oldStart: 1, newStart: 1, firstChangeIndex: 0, changeCount: 2 }, ...lines];
    const change = { relativePath: 'cart.js', status: 'modified' };
    const diff = { ...change, diffId, contentKind: 'text', canSelectLines: true, rowCount: rows.length, rows };
    return { repositoryPath: ROOT_PATH, source: 'unstaged', changedAreas: ['unstaged'], diff };
}

async function openRepository(script) {
    const app = await renderPairedApp({
        'git.repositories': {
            repositories: [{ path: ROOT_PATH, branch: BRANCH, changedFileCount: 2 }],
            isTruncated: false,
        },
        'git.status': {
            rootPath: ROOT_PATH,
            branch: BRANCH,
            staged: { files: [{ relativePath: 'README.md', status: 'modified' }], totalCount: 1 },
            unstaged: { files: [{ relativePath: 'cart.js', status: 'modified' }], totalCount: 1 },
            conflictCount: 0,
            unsharedStagedCount: 0,
        },
        'git.diff': createReview('first'),
        'git.pushPreview': PUSH_PREVIEW,
        ...script,
    });
    fireEvent.press(screen.getByRole('tab', { name: 'Git' }));
    await pressButton(/~\/shop/);
    return app;
}

async function selectHunk() {
    await pressButton(/^cart\.js/);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Hunk at line 1' }));
}

it('stages every line of a selected hunk', async () => {
    const { daemon } = await openRepository({ 'git.moveLines': createReview('second') });

    await selectHunk();
    await pressButton('Stage 2 lines');

    await waitFor(() =>
        expect(daemon.listReceived('git.moveLines')).toEqual([
            { path: `${ROOT_PATH}/cart.js`, from: 'unstaged', diffId: 'first', changeIndexes: [0, 1] },
        ]),
    );
});

it('reloads the diff and clears the selection when the daemon finds it outdated', async () => {
    await openRepository({
        'git.diff': (_params, daemon) => createReview(`version ${daemon.listReceived('git.moveLines').length}`),
        'git.moveLines': () => Promise.reject(new ProtocolError('git_outdated', '')),
    });

    await selectHunk();
    await pressButton('Stage 2 lines');

    expect(await screen.findByText(/Select the lines again/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Stage lines' })).toBeDisabled();
});

it.each([
    ['is unchanged', { ...createReview('first'), changedAreas: [], diff: null }],
    ['is in no repository', () => Promise.reject(new ProtocolError('git_not_repository', ''))],
])('offers to open a file that %s', async (_title, reply) => {
    await openRepository({ 'git.diff': reply });

    await pressButton(/^cart\.js/);

    expect(await screen.findByRole('button', { name: 'Open file' })).toBeEnabled();
});

it('keeps the diff visible but read-only while offline', async () => {
    const { daemon } = await openRepository();
    await selectHunk();

    daemon.stop();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Stage 2 lines' })).toBeDisabled());
    expect(screen.getByText('milk')).toBeVisible();
});

it('does not offer to commit without a message', async () => {
    await openRepository();

    await pressButton('Commit');
    await typeText('Commit message', ' ');

    expect(screen.getByRole('button', { name: 'Commit 1 file to main' })).toBeDisabled();
});

it('keeps the message after a hook fails, also after leaving the screen', async () => {
    await openRepository({ 'git.commit': { outcome: 'failed', output: 'lint failed' } });
    await pressButton('Commit');
    await typeText('Commit message', 'fix');

    await pressButton('Commit 1 file to main');
    await screen.findByText('lint failed');
    await pressButton('Back');
    await pressButton('Commit');

    expect(await screen.findByLabelText('Commit message')).toHaveDisplayValue('fix');
});

it('offers a terminal, not a pull, after a credential failure', async () => {
    await openRepository({ 'git.push': { outcome: 'authenticationFailed', output: 'could not read Username' } });

    await pressButton('Push');
    await pressButton('Push to origin/main');

    expect(await screen.findByRole('button', { name: 'Push in terminal' })).toBeEnabled();
    expect(screen.queryByText(/pull/i)).toBeNull();
});

it('asks before pushing to a branch of another name', async () => {
    const { daemon } = await openRepository({ 'git.pushPreview': { ...PUSH_PREVIEW, branchName: 'feature' } });

    await pressButton('Push');
    await pressButton('Push to origin/main');

    expect(await screen.findByText('You are on feature, but this updates origin/main.')).toBeVisible();
    expect(daemon.listReceived('git.push')).toEqual([]);
});
