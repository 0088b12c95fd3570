import { rmSync } from 'node:fs';
import { createConflict, startWithRepository } from '@sidedesk/harness/testRepository';
import { expect, it } from 'vitest';

it('treats file names as text, not as options or patterns', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    const stagedNames = ['-n.txt', '[id].tsx', '资料/résumé 1.md'];
    const createFiles = (content) => Object.fromEntries([...stagedNames, 'i.tsx'].map((name) => [name, content]));
    repository.commitFiles(createFiles('a\n'));
    repository.writeFiles(createFiles('b\n'));

    await Promise.all(stagedNames.map((name) => repositoryClient.moveFile(name, 'unstaged')));

    const { staged, unstaged } = await repositoryClient.readStatus();
    expect(staged.files.map((file) => file.relativePath)).toEqual(stagedNames);
    expect(unstaged.files.map((file) => file.relativePath)).toEqual(['i.tsx']);
});

it('unstages both paths of a rename', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ f: 'a\n' });
    repository.runGit('mv', 'f', 'g');

    await repositoryClient.moveFile('g', 'staged');

    expect(repository.runGit('status', '--short')).toBe(' D f\n?? g');
});

it('stages a whole file through its filter', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.runGit('config', 'filter.upper.clean', 'tr a-z A-Z');
    repository.writeFiles({ '.gitattributes': 'f filter=upper\n', f: 'secret\n' });

    await repositoryClient.moveFile('f', 'unstaged');

    expect(repository.readIndexedFile('f')).toBe('SECRET\n');
});

it('refuses to stage a reviewed file that has changed since', async () => {
    const { client, repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ f: 'reviewed\n' });
    const { diffId } = await repositoryClient.readDiff('f');
    repository.writeFiles({ f: 'not reviewed\n' });

    const response = client.sendRequest('git.moveFile', { path: repository.getPath('f'), from: 'unstaged', diffId });

    await expect(response).rejects.toMatchObject({ code: 'git_outdated' });
});

it('stages all files, also where a directory replaced a file', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.commitFiles({ edited: 'a\n', replaced: 'b\n' });
    rmSync(repository.getPath('replaced'));
    repository.writeFiles({ edited: 'c\n', 'replaced/new': 'd\n' });

    await repositoryClient.moveAllFiles('unstaged');

    expect(repository.runGit('status', '--short')).toBe('M  edited\nD  replaced\nA  replaced/new');
});

it('unstages all files before the first commit', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    repository.writeFiles({ f: 'a\n', g: 'b\n' });
    repository.runGit('add', '.');

    await repositoryClient.moveAllFiles('staged');

    expect(repository.runGit('status', '--short')).toBe('?? f\n?? g');
});

it('leaves a conflict unresolved when all files are staged', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    createConflict(repository, 'f');

    await repositoryClient.moveAllFiles('unstaged');

    expect(repository.runGit('status', '--short')).toBe('UU f');
});

it('refuses to mark a file resolved while it has conflict markers', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    createConflict(repository, 'f');

    await expect(repositoryClient.moveFile('f', 'unstaged')).rejects.toMatchObject({ code: 'git_conflict_markers' });
});

it('marks an edited conflict resolved', async () => {
    const { repository, repositoryClient } = await startWithRepository();
    createConflict(repository, 'f');
    repository.writeFiles({ f: 'both\n' });

    await repositoryClient.moveFile('f', 'unstaged');

    expect(repository.runGit('status', '--short')).toBe('M  f');
});
