import { chmodSync, existsSync, rmSync } from 'node:fs';
import { formatChangedLines, startWithRepository } from '@sidedesk/harness/testRepository';
import { expect, it } from 'vitest';

const TWENTY_LINES = Array.from({ length: 20 }, (_, index) => `line ${index}\n`).join('');

async function startWithEdit(oldContent, newContent) {
    const setup = await startWithRepository();
    setup.repository.commitFiles({ 'f.txt': oldContent });
    setup.repository.writeFiles({ 'f.txt': newContent });
    return setup;
}

it.each([
    ['after a last line without a newline', 'a\nb', 'a\nb\nc\n', ['+c'], 'a\nb\nc\n'],
    ['after a last line without CRLF', 'a\r\nb', 'a\r\nb\r\nc\r\n', ['+c'], 'a\r\nb\r\nc\r\n'],
    ['at the line that it replaces', 'a=1\nb=1\n', 'a=2\nb=2\n', ['-a=1', '+a=2'], 'a=2\nb=1\n'],
    ['at a replaced line that it does not resemble', 'a\nb\n', 'x\ny\nz\n', ['-a', '+x', '+y'], 'x\ny\nb\n'],
    ['above an edited line that stays unstaged', 'size = 1\n', '# note\nsize = 2\n', ['+# note'], '# note\nsize = 1\n'],
])('stages a line %s', async (_title, oldContent, newContent, lines, expectedContent) => {
    const { repository, repositoryClient } = await startWithEdit(oldContent, newContent);

    await repositoryClient.stageLines('f.txt', lines);

    expect(repository.readIndexedFile('f.txt')).toBe(expectedContent);
});

it('restores an unstaged deletion between its edited neighbours', async () => {
    const { repository, repositoryClient } = await startWithEdit('a=1\nb=1\nc=1\n', 'a=2\nc=2\n');
    repository.runGit('add', 'f.txt');

    await repositoryClient.unstageLines('f.txt', ['-b=1']);

    expect(repository.readIndexedFile('f.txt')).toBe('a=2\nb=1\nc=2\n');
});

it.each([
    ['false', 'a\r\nx\r\nb\r\n'],
    ['true', 'a\nx\nb\n'],
])('stores the line endings that core.autocrlf=%s asks for', async (autocrlf, expectedContent) => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.runGit('config', 'core.autocrlf', autocrlf);
    repository.commitFiles({ 'f.txt': 'a\r\nb\r\n' });
    repository.writeFiles({ 'f.txt': 'a\r\nx\r\nb\r\ny\r\n' });

    await repositoryClient.stageLines('f.txt', ['+x']);

    expect(repository.readIndexedFile('f.txt')).toBe(expectedContent);
});

it('converts the line endings of an untracked file as its attributes ask', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ '.gitattributes': '/src/f.txt text\n', 'src/f.txt': 'a\r\nb\r\n' });

    await repositoryClient.stageLines('src/f.txt', ['+a']);

    expect(repository.readIndexedFile('src/f.txt')).toBe('a\n');
});

it('stages lines of an untracked file before the first commit', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ 'f.txt': 'a\nb\nc\n' });

    await repositoryClient.stageLines('f.txt', ['+a', '+c']);

    expect(repository.readIndexedFile('f.txt')).toBe('a\nc\n');
});

it('unstages a line before the first commit', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ 'f.txt': 'a\nb\nc\n' });
    await repositoryClient.stageLines('f.txt', ['+a', '+c']);

    await repositoryClient.unstageLines('f.txt', ['+c']);

    expect(repository.readIndexedFile('f.txt')).toBe('a\n');
});

it('stages a line of a file that was added with --intent-to-add', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ 'f.txt': 'a\nb\n' });
    repository.runGit('add', '--intent-to-add', 'f.txt');

    await repositoryClient.stageLines('f.txt', ['+b']);

    expect(repository.readIndexedFile('f.txt')).toBe('b\n');
});

it('makes a new file untracked again when its last line is unstaged', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ 'f.txt': 'a\n' });
    repository.runGit('add', 'f.txt');

    await repositoryClient.unstageLines('f.txt', ['+a']);

    expect(repository.runGit('status', '--short')).toBe('?? f.txt');
});

it('stages one line of a deleted file without restoring the file', async () => {
    const { repository, repositoryClient } = await startWithEdit('a\nb\nc\n', '');
    rmSync(repository.getPath('f.txt'));

    await repositoryClient.stageLines('f.txt', ['-b']);

    expect(repository.readIndexedFile('f.txt')).toBe('a\nc\n');
    expect(existsSync(repository.getPath('f.txt'))).toBe(false);
});

it('stages the deletion when every line of a deleted file is selected', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ 'old/f.txt': 'a\nb\n' });
    rmSync(repository.getPath('old'), { recursive: true });

    await repositoryClient.stageLines('old/f.txt', ['-a', '-b']);

    expect(repository.runGit('status', '--short')).toBe('D  old/f.txt');
});

it('keeps a rename staged while its lines are staged and unstaged', async () => {
    const { repository, repositoryClient } = await startWithEdit(TWENTY_LINES, TWENTY_LINES);
    repository.runGit('mv', 'f.txt', 'g.txt');
    repository.writeFiles({ 'g.txt': `${TWENTY_LINES}x\ny\n` });

    await repositoryClient.stageLines('g.txt', ['+x']);
    await repositoryClient.unstageLines('g.txt', ['+x']);

    expect(repository.runGit('diff', '--cached', '--name-status')).toBe('R100\tf.txt\tg.txt');
});

it('leaves a mode change unstaged when a line is staged', async () => {
    const { repository, repositoryClient } = await startWithEdit('a\n', 'a\nb\n');
    chmodSync(repository.getPath('f.txt'), 0o755);

    await repositoryClient.stageLines('f.txt', ['+b']);

    expect(await repositoryClient.readDiff('f.txt', 'unstaged')).toMatchObject({
        rows: [],
        modeChange: { oldMode: '100644', newMode: '100755' },
    });
});

it.each([
    ['diff.noprefix', 'true'],
    ['diff.mnemonicPrefix', 'true'],
    ['color.diff', 'always'],
    ['diff.external', 'false'],
    ['diff.suppressBlankEmpty', 'true'],
    ['apply.whitespace', 'fix'],
])('gives the same diff and index with %s=%s', async (key, value) => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ 'f.txt': 'a\n\nb\n', 'src/f.txt': 'a\n\nb\n' });
    repository.writeFiles({ 'src/f.txt': 'a\n\nx  \nb\ny\n' });
    const defaultDiff = await repositoryClient.readDiff('src/f.txt');
    repository.runGit('config', key, value);

    const diff = await repositoryClient.readDiff('src/f.txt');
    await repositoryClient.stageLines('src/f.txt', ['+x  ']);

    expect(diff).toEqual(defaultDiff);
    expect(['f.txt', 'src/f.txt'].map((path) => repository.readIndexedFile(path))).toEqual([
        'a\n\nb\n',
        'a\n\nx  \nb\n',
    ]);
});

it('refuses a selection after the file has changed', async () => {
    const { client, repository, repositoryClient } = await startWithEdit('a\n', 'a\nb\nc\n');
    const { diffId } = await repositoryClient.readDiff('f.txt');
    repository.writeFiles({ 'f.txt': '1\n2\n3\n4\n5\na\nb\nc\n' });

    const path = repository.getPath('f.txt');
    const response = client.sendRequest('git.moveLines', { path, from: 'unstaged', diffId, changeIndexes: [0, 1] });

    await expect(response).rejects.toMatchObject({ code: 'git_outdated' });
    expect(repository.readIndexedFile('f.txt')).toBe('a\n');
});

it('replies with the lines that remain', async () => {
    const { client, repository, repositoryClient } = await startWithEdit('a\n', 'a\nb\nc\n');
    const { diffId } = await repositoryClient.readDiff('f.txt');

    const path = repository.getPath('f.txt');
    const { diff } = await client.sendRequest('git.moveLines', { path, from: 'unstaged', diffId, changeIndexes: [0] });

    expect(formatChangedLines(diff)).toEqual(['+c']);
});

it('reports that another program has locked the index', async () => {
    const { repository, repositoryClient } = await startWithEdit('a\n', 'a\nb\n');
    repository.writeFiles({ '.git/index.lock': '' });

    await expect(repositoryClient.stageLines('f.txt', ['+b'])).rejects.toMatchObject({ code: 'git_locked' });
});

it('refuses to unstage one line of what a filter stored', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ '.gitattributes': 'f.txt filter=pointer\n', 'f.txt': 'oid 1\nsize 2\n' });
    repository.runGit('add', 'f.txt');

    await expect(repositoryClient.unstageLines('f.txt', ['+size 2'])).rejects.toMatchObject({
        code: 'git_whole_file_only',
    });
});
