import { chmodSync } from 'node:fs';
import { createConflict, startWithRepository } from '@sidedesk/harness/testRepository';
import { expect, it } from 'vitest';

async function startWithStagedLine(options) {
    const setup = await startWithRepository(options);
    setup.repository.commitFiles({ f: 'a\n' });
    setup.repository.writeFiles({ f: 'a\nb\n' });
    setup.repository.runGit('add', 'f');
    setup.repository.writeFiles({ f: 'a\nb\nc\n' });
    return setup;
}

function sendCommit({ client, repository }, message = 'fix') {
    return client.sendRequest('git.commit', { repositoryPath: repository.path, message });
}

it('commits only what is staged', async () => {
    const setup = await startWithStagedLine();

    const result = await sendCommit(setup);

    expect(result).toMatchObject({ outcome: 'committed', wasAltered: false });
    expect(setup.repository.runGit('show', `${result.commitId}:f`)).toBe('a\nb');
});

it('stores the message as it was typed', async () => {
    const setup = await startWithStagedLine();
    setup.repository.runGit('config', 'commit.cleanup', 'strip');
    const message = '--amend "$(date)" 修复\n\n#12 is fixed';

    await sendCommit(setup, message);

    expect(setup.repository.runGit('log', '-1', '--format=%B')).toBe(message);
});

it('requires a message', async () => {
    await expect(sendCommit(await startWithStagedLine(), ' \n')).rejects.toMatchObject({
        code: 'git_message_required',
    });
});

it('requires a staged change', async () => {
    await expect(sendCommit(await startWithRepository())).rejects.toMatchObject({ code: 'git_nothing_staged' });
});

it('refuses to commit during a conflict', async () => {
    const setup = await startWithRepository();
    createConflict(setup.repository, 'f');

    await expect(sendCommit(setup)).rejects.toMatchObject({ code: 'git_conflict' });
});

it.each([
    ['a rename', (repository) => repository.runGit('mv', 'f', 'g')],
    ['a mode change', (repository) => chmodSync(repository.getPath('f'), 0o755)],
    ['an empty file', (repository) => repository.writeFiles({ empty: '' })],
    ['a binary change', (repository) => repository.writeFiles({ f: '\0' })],
])('commits %s alone', async (_title, changeRepository) => {
    const setup = await startWithRepository();
    setup.repository.commitFiles({ f: 'a\n' });
    changeRepository(setup.repository);
    await setup.repositoryClient.moveAllFiles('unstaged');

    const result = await sendCommit(setup);

    expect(result.outcome).toBe('committed');
    expect(setup.repository.runGit('status', '--short')).toBe('');
});

it('returns the output of a failing hook that needs the login PATH, and keeps the index', async () => {
    const setup = await startWithStagedLine();
    setup.repository.writeScript('../bin/check-style', 'printf "\\033[31mf:2 is too short\\033[0m\\n"; exit 1');
    setup.repository.writeScript('.git/hooks/pre-commit', 'check-style');

    const result = await sendCommit(setup);

    expect(result).toEqual({ outcome: 'failed', output: 'f:2 is too short' });
    expect(setup.repository.readIndexedFile('f')).toBe('a\nb\n');
});

it('reports what was really committed when a hook stages more', async () => {
    const setup = await startWithStagedLine();
    setup.repository.writeScript('.git/hooks/pre-commit', 'git add f');

    const { commitId, wasAltered } = await sendCommit(setup);

    const params = { repositoryPath: setup.repository.path, commitId, fileLimit: 10 };
    const { changes } = await setup.client.sendRequest('git.commitDetails', params);
    expect(wasAltered).toBe(true);
    expect(changes.files).toMatchObject([{ relativePath: 'f', lineCounts: { added: 2 } }]);
});

it('ends a hook that never finishes', async () => {
    const setup = await startWithStagedLine({ limits: { gitCommitTimeoutMs: 200 } });
    setup.repository.writeScript('.git/hooks/pre-commit', 'sleep 600');

    expect(await sendCommit(setup)).toMatchObject({ outcome: 'timedOut' });
});
