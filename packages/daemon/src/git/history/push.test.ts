import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { addCleanup } from '@sidedesk/harness/cleanups';
import { advanceRemote, startWithRepository } from '@sidedesk/harness/testRepository';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { expect, it } from 'vitest';

async function startWithOutgoingCommit(options) {
    const setup = await startWithRepository(options);
    setup.repository.commitFiles({ f: 'a\n' });
    const remote = setup.repository.addRemote();
    return { ...setup, remote, commitId: setup.repository.commitFiles({ f: 'b\n' }, 'Change f') };
}

function readPreview({ client, repository }) {
    return client.sendRequest('git.pushPreview', { repositoryPath: repository.path });
}

function sendPush({ client, repository, commitId }, destination = { remote: 'origin', branchName: 'main' }) {
    return client.sendRequest('git.push', { repositoryPath: repository.path, destination, commitId });
}

/** Replaces SSH with `script`, so that no connection is made. */
function installFakeSsh(repository, script) {
    repository.runGit('config', 'core.sshCommand', repository.writeScript('.git/ssh', script));
    repository.runGit('remote', 'set-url', 'origin', `ssh://${LOOPBACK_HOST}/shop.git`);
}

it('lists the outgoing commits and their destination', async () => {
    const setup = await startWithOutgoingCommit();

    expect(await readPreview(setup)).toMatchObject({
        destination: { remote: 'origin', branchName: 'main' },
        isNewBranch: false,
        newestCommits: [{ commitId: setup.commitId, subject: 'Change f', authorName: 'Ada' }],
    });
});

it('pushes the branch', async () => {
    const setup = await startWithOutgoingCommit();

    const { outcome } = await sendPush(setup);

    expect(outcome).toBe('pushed');
    expect(setup.remote.runGit('rev-parse', 'main')).toBe(setup.commitId);
});

it('refuses to push a commit that was made after the review', async () => {
    const setup = await startWithOutgoingCommit();
    setup.repository.commitFiles({ f: 'not reviewed\n' });

    await expect(sendPush(setup)).rejects.toMatchObject({ code: 'git_outdated' });
});

it('pushes only to a configured remote', async () => {
    const setup = await startWithOutgoingCommit();

    const response = sendPush(setup, { remote: setup.remote.path, branchName: 'main' });

    await expect(response).rejects.toMatchObject({ code: 'git_outdated' });
});

it("returns the remote's message when it has newer commits", async () => {
    const setup = await startWithOutgoingCommit();
    advanceRemote(setup.remote);

    expect(await sendPush(setup)).toEqual({ outcome: 'rejected', output: expect.stringContaining('fetch first') });
});

it('offers to publish a branch without an upstream', async () => {
    const setup = await startWithOutgoingCommit();
    setup.repository.runGit('switch', '--create', 'feature');

    expect(await readPreview(setup)).toMatchObject({
        destination: { remote: 'origin', branchName: 'feature' },
        isNewBranch: true,
        commitCount: 1,
    });
});

it('tracks a branch after publishing it', async () => {
    const setup = await startWithOutgoingCommit();
    setup.repository.runGit('switch', '--create', 'feature');

    await sendPush(setup, { remote: 'origin', branchName: 'feature' });

    expect((await setup.repositoryClient.readStatus()).branch).toMatchObject({ upstream: 'origin/feature', ahead: 0 });
});

it('names an upstream of another name as the destination, beside a new branch', async () => {
    const setup = await startWithOutgoingCommit();
    setup.repository.runGit('config', 'push.default', 'upstream');
    setup.repository.runGit('switch', '--create', 'feature', 'origin/main');

    expect(await readPreview(setup)).toMatchObject({
        destination: { branchName: 'main' },
        destinationChoices: [{ branchName: 'main' }, { branchName: 'feature' }],
    });
});

it.each([
    ['detached', ['switch', '--detach']],
    ['noRemote', ['remote', 'remove', 'origin']],
])('reports the state %s, in which nothing can be pushed', async (state, gitArguments) => {
    const setup = await startWithOutgoingCommit();
    setup.repository.runGit(...gitArguments);

    expect(await readPreview(setup)).toEqual({ state });
});

it('fails at once when the remote asks for a password', async () => {
    const setup = await startWithOutgoingCommit();
    const server = createServer((_request, response) => response.writeHead(401, { 'WWW-Authenticate': 'Basic' }).end());
    addCleanup(() => server.close());
    const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}/shop.git`;
    setup.repository.runGit('remote', 'set-url', 'origin', url);
    setup.repository.runGit('config', 'credential.helper', '');

    expect(await sendPush(setup)).toEqual({
        outcome: 'authenticationFailed',
        output: expect.stringContaining('could not read Username'),
    });
});

it('ends a push that waits for a passphrase', async () => {
    const setup = await startWithOutgoingCommit({ limits: { gitPushTimeoutMs: 300 } });
    installFakeSsh(setup.repository, 'echo "Enter passphrase:" >&2; sleep 600');

    expect(await sendPush(setup)).toMatchObject({ outcome: 'timedOut' });
});

it('stages a file while a push is waiting', async () => {
    const setup = await startWithOutgoingCommit();
    const { repository, repositoryClient } = setup;
    installFakeSsh(repository, 'touch "$0.started"; until [ -e "$0.released" ]; do sleep 0.05; done');
    repository.writeFiles({ f: 'c\n' });
    const push = sendPush(setup);
    await waitUntil(() => existsSync(repository.getPath('.git/ssh.started')));

    await repositoryClient.moveFile('f', 'unstaged');
    repository.writeFiles({ '.git/ssh.released': '' });
    await push;

    expect(repository.readIndexedFile('f')).toBe('c\n');
});
