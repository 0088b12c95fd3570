import { existsSync, readFileSync, rmSync, utimesSync } from 'node:fs';
import { waitForEvent } from '@sidedesk/harness/testClient';
import { startWithRepository } from '@sidedesk/harness/testRepository';
import { expect, it } from 'vitest';

it('lists each kind of change with its line counts', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ binary: '\0', deleted: 'a\nb\n', edited: 'c\n', moved: 'd\n' });
    repository.runGit('mv', 'moved', 'renamed');
    rmSync(repository.getPath('deleted'));
    repository.writeFiles({ binary: '\0\0', edited: 'x\ny\n', 'new/file': '1\n2\n3' });

    const { staged, unstaged } = await repositoryClient.readStatus();

    expect(staged.files).toEqual([
        { relativePath: 'renamed', renamedFrom: 'moved', status: 'renamed', lineCounts: { added: 0, removed: 0 } },
    ]);
    expect(unstaged.files).toEqual([
        { relativePath: 'binary', status: 'modified' },
        { relativePath: 'deleted', status: 'deleted', lineCounts: { added: 0, removed: 2 } },
        { relativePath: 'edited', status: 'modified', lineCounts: { added: 2, removed: 1 } },
        { relativePath: 'new/file', status: 'untracked', lineCounts: { added: 3, removed: 0 } },
    ]);
});

it('returns no more files than the limit, and the total', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ a: '', b: '', c: '' });

    const { unstaged } = await repositoryClient.readStatus(2);

    expect(unstaged).toMatchObject({ files: [{ relativePath: 'a' }, { relativePath: 'b' }], totalCount: 3 });
});

it('reports a detached HEAD', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    const commitId = repository.commitFiles({ f: 'a\n' });
    repository.runGit('switch', '--detach');

    expect((await repositoryClient.readStatus()).branch).toMatchObject({ name: null, commitId });
});

it('does not write the index while reading', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ edited: 'a\n', touched: 'a\n' });
    repository.writeFiles({ edited: 'b\n' });
    utimesSync(repository.getPath('touched'), 1, 1);
    const index = readFileSync(repository.getPath('.git/index'));

    await repositoryClient.readStatus();
    await repositoryClient.readDiff('edited');

    expect(readFileSync(repository.getPath('.git/index'))).toEqual(index);
});

it("runs no program that the repository's configuration names while reading", async () => {
    const { client, repository, repositoryClient } = await startWithRepository();
    const attributes = 'converted diff=custom\nfiltered filter=a=b\n';
    repository.commitFiles({ '.gitattributes': attributes, converted: 'a\n', filtered: 'a\n', plain: 'a\n' });
    repository.writeFiles({ converted: 'b\n', filtered: 'b\n', plain: 'b\n' });
    const program = repository.writeScript('.git/program', 'touch "$0.ran"');
    const keys = ['core.fsmonitor', 'diff.external', 'diff.custom.command', 'diff.custom.textconv', 'filter.a=b.clean'];
    keys.forEach((key) => repository.runGit('config', key, program));
    repository.runGit('config', 'filter.a=b.required', 'true');

    await client.sendRequest('git.repositories', {});
    await repositoryClient.readStatus();
    await Promise.all(['converted', 'filtered', 'plain'].map((name) => repositoryClient.readDiff(name)));

    expect(existsSync(`${program}.ran`)).toBe(false);
});

it.each([
    ['a file is edited', (repository) => repository.writeFiles({ 'src/f': 'c\n' })],
    ['a file is staged', (repository) => repository.runGit('add', '.')],
])('tells a watching device when %s on the computer', async (_title, changeRepository) => {
    const { client, repository } = await startWithRepository();
    repository.writeFiles({ 'src/f': 'a\n' });
    const initialEvent = waitForEvent(client, 'git.change');
    client.sendEvent('git.watch', { repositoryPath: repository.path, watchId: 'screen' });
    await initialEvent;

    const changeEvent = waitForEvent(client, 'git.change');
    changeRepository(repository);

    expect(await changeEvent).toEqual({ watchId: 'screen' });
});
