import { rmSync, symlinkSync } from 'node:fs';
import {
    createConflict,
    createTestRepository,
    formatChangedLines,
    startWithRepository,
} from '@sidedesk/harness/testRepository';
import { expect, it } from 'vitest';

function createLines(lineCount) {
    return Array.from({ length: lineCount }, (_, index) => `line ${index + 1}\n`).join('');
}

async function readEditDiff(name, oldContent, newContent) {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ [name]: oldContent });
    repository.writeFiles({ [name]: newContent });
    return repositoryClient.readDiff(name);
}

it('puts distant changes in separate hunks', async () => {
    const { rows } = await readEditDiff(
        'f.txt',
        createLines(30),
        createLines(30).replace('line 5\n', '').replace('25', 'x'),
    );

    expect(rows.filter((row) => row.kind === 'hunk')).toMatchObject([
        { oldStart: 2, newStart: 2, firstChangeIndex: 0, changeCount: 1 },
        { oldStart: 22, newStart: 21, firstChangeIndex: 1, changeCount: 2 },
    ]);
});

it('colours a hunk that begins inside a comment', async () => {
    const content = `/*\n${createLines(20)}*/\n`;

    const { rows } = await readEditDiff('f.ts', content, content.replace('line 10', 'const x'));

    expect(rows.find((row) => row.kind === 'add').syntaxSpans).toEqual([[0, 7, 'comment']]);
});

it('marks the changed word against the line that a line resembles', async () => {
    const { rows } = await readEditDiff('f.txt', 'größe = 1\n', '# note\ngröße = 25\n');

    expect(rows.slice(1).map((row) => row.intraRanges)).toEqual([[[8, 9]], [], [[8, 10]]]);
});

it('shows text without its byte order mark and CRLF', async () => {
    const diff = await readEditDiff('f.txt', '\uFEFFa\r\n', '\uFEFF世界\r\n');

    expect(formatChangedLines(diff)).toEqual(['-a', '+世界']);
});

it('notes line endings when they are what changed', async () => {
    const { rows } = await readEditDiff('f.txt', 'a\nb\n', 'a\r\nb');

    expect(rows.filter((row) => row.kind === 'add').map((row) => row.note)).toEqual(['crlf', 'noNewline']);
});

it('truncates a very long line', async () => {
    const { rows } = await readEditDiff('f.json', '', 'x'.repeat(1_000_000));

    expect(rows[1]).toMatchObject({ text: 'x'.repeat(2000), note: 'truncated' });
});

it.each([
    ['binary', '\0\x01'],
    ['tooLarge', 'x'.repeat(9 * 1024 * 1024)],
    ['tooLarge', '\n'.repeat(300_000)],
])('offers no lines of a file that is %s', async (contentKind, content) => {
    const diff = await readEditDiff('f.txt', 'a\n', content);

    expect(diff).toMatchObject({ contentKind, canSelectLines: false, rows: [] });
});

it('returns a long diff in pages', async () => {
    const { client, repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ 'f.txt': createLines(500) });
    const { diffId, rows, rowCount } = await repositoryClient.readDiff('f.txt');

    const path = repository.getPath('f.txt');
    const page = await client.sendRequest('git.diffRows', { path, source: 'unstaged', diffId, offset: rows.length });

    expect([rows.length, page.rows.length, rowCount]).toEqual([400, 101, 501]);
    expect(page.rows[0]).toMatchObject({ text: 'line 400', lineNumber: 400, changeIndex: 399 });
});

it('shows an untracked file that is named like standard input', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ '-': 'a\n' });

    expect(formatChangedLines(await repositoryClient.readDiff('-'))).toEqual(['+a']);
});

it('shows the staged changes of a file that has no others', async () => {
    const { client, repository } = await startWithRepository();
    repository.writeFiles({ 'f.txt': 'a\n' });
    repository.runGit('add', 'f.txt');

    const review = await client.sendRequest('git.diff', { path: repository.getPath('f.txt') });

    expect(review).toMatchObject({ repositoryPath: repository.path, source: 'staged', diff: { status: 'added' } });
});

it('keeps a deleted file apart from the directory that replaced it', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ 'f.txt': 'old\n' });
    rmSync(repository.getPath('f.txt'));
    repository.writeFiles({ 'f.txt/g.txt': 'new\n' });
    repository.runGit('add', '--all');

    expect(formatChangedLines(await repositoryClient.readDiff('f.txt'))).toEqual(['-old']);
});

it('shows the markers of a conflict', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    createConflict(repository, 'f.txt');

    const diff = await repositoryClient.readDiff('f.txt');

    expect(diff).toMatchObject({ status: 'conflicted', canSelectLines: false });
    expect(formatChangedLines(diff)).toEqual(['+<<<<<<< HEAD', '+=======', '+theirs', '+>>>>>>> other']);
});

it('shows the old and new commit of a submodule', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    const submodule = createTestRepository(repository.getPath('library'));
    const oldCommitId = submodule.commitFiles({ 'f.txt': 'a\n' });
    repository.commitFiles({});
    const newCommitId = submodule.commitFiles({ 'f.txt': 'b\n' });

    const diff = await repositoryClient.readDiff('library');

    expect(diff).toMatchObject({ contentKind: 'submodule', canSelectLines: false });
    expect(formatChangedLines(diff)).toEqual([
        `-Subproject commit ${oldCommitId}`,
        `+Subproject commit ${newCommitId}`,
    ]);
});

it.each(['../.bash_profile', '../bin'])('shows a link to %s as the text of its target', async (target) => {
    const { repository, repositoryClient } = await startWithRepository();
    symlinkSync(target, repository.getPath('link'));

    const diff = await repositoryClient.readDiff('link');

    expect(diff).toMatchObject({ contentKind: 'symlink', canSelectLines: false });
    expect(formatChangedLines(diff)).toEqual([`+${target}`]);
});

it('shows a file as a commit changed it', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ 'f.txt': 'a\n' });
    const commitId = repository.commitFiles({ 'f.txt': 'b\n' });
    repository.writeFiles({ 'f.txt': 'c\n' });

    const diff = await repositoryClient.readDiff('f.txt', { commitId });

    expect(formatChangedLines(diff)).toEqual(['-a', '+b']);
});
