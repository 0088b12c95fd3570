import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeCiProvider } from '@sidedesk/fakes/ci/createFakeCiProvider';
import { FAKE_CI_TOKEN } from '@sidedesk/fakes/ci/fakeCiApi';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { runCli, startCli } from '@sidedesk/harness/daemonProcess';
import { connectFakeCiProvider, PASSED_JOB, startCiProject, TestCiProject } from '@sidedesk/harness/testCi';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import pino from 'pino';
import { expect, it } from 'vitest';
import { parseConnectionOptions, parseToken } from './connectionSettings';
import { findRemoteProject } from './remoteProjects';

async function startUnconnectedProvider(kind) {
    return { ...(await startTestDaemon()), provider: stopAfterTest(await createFakeCiProvider(kind)) };
}

async function runAddCommand({ home, provider }, input) {
    const cli = startCli(home, [
        'ci',
        'add',
        'gitlab',
        `--url=${provider.url}/`,
        '--name=work',
        `--project=${provider.projectName}`,
    ]);
    cli.child.stdin.end(input);
    return { exitCode: await cli.exited, output: cli.getOutput() };
}

function listFilesWithToken({ stateDirectory }) {
    return readdirSync(stateDirectory, { recursive: true })
        .map((name) => join(stateDirectory, name))
        .filter((path) => statSync(path).isFile() && readFileSync(path).includes(FAKE_CI_TOKEN));
}

it('adds a connection with a token from standard input', async () => {
    const setup = await startUnconnectedProvider('gitlab');

    const { output } = await runAddCommand(setup, `\uFEFF${FAKE_CI_TOKEN}\r\n`);

    expect(output).toBe('Connected to work as ada\nFollowing acme/platform/payments\n');
    expect((await runCli(setup.home, ['ci', 'list'])).output).toBe('work  gitlab  acme/platform/payments\n');
});

it('does not store a rejected token', async () => {
    const setup = await startUnconnectedProvider('gitlab');

    const result = await runAddCommand(setup, 'expired-token');

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('rejected the token (HTTP 401)') });
    expect(await setup.control.sendRequest('ci.list')).toEqual([]);
});

it('stores the token only in files with mode 0600', async () => {
    const { home } = (await startCiProject('github')).setup.daemon;
    const tokenPaths = listFilesWithToken(home);

    const modes = [...tokenPaths, join(home.stateDirectory, 'sidedesk.db-wal')].map(
        (path) => statSync(path).mode & 0o777,
    );

    expect(modes).toEqual([0o600, 0o600]);
});

it('erases the token of a removed connection from every file', async () => {
    const { setup, reference } = await startCiProject('github');
    await connectFakeCiProvider(setup.daemon, 'github');

    await runCli(setup.daemon.home, ['ci', 'remove', reference.connectionName]);

    expect(listFilesWithToken(setup.daemon.home)).toEqual([]);
});

it('keeps a token that the provider echoes out of replies and the log', async () => {
    const logLines = [];
    const project = await startCiProject('gitlab', {
        logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
    });
    project.provider.interceptRequests(/^GET/, () => ({ textParts: [`Bearer ${FAKE_CI_TOKEN}`] }));

    const connections = await project.setup.client.sendRequest('ci.connections', {});
    const errorMessage = await project.listPipelines().catch((error) => error.message);

    expect(JSON.stringify([connections, errorMessage, logLines])).not.toContain(FAKE_CI_TOKEN);
});

it('keeps the connections across a restart', async () => {
    const { daemon } = (await startCiProject('jenkins')).setup;
    await daemon.stop();

    const { control } = await startTestDaemon({ home: daemon.home });

    expect(await control.sendRequest('ci.list')).toMatchObject([{ provider: 'jenkins', projects: ['warehouse/main'] }]);
});

it('keeps the projects when only the token is replaced', async () => {
    const { setup, provider } = await startCiProject('teamcity');

    const connection = await setup.daemon.control.sendRequest('ci.add', {
        ...provider.connectionOptions,
        projects: [],
    });

    expect(connection.projects).toEqual([provider.projectName]);
});

it('names the jobs of a Jenkins folder that is given as a project', async () => {
    const { control, provider } = await startUnconnectedProvider('jenkins');

    const request = control.sendRequest('ci.add', { ...provider.connectionOptions, projects: ['warehouse'] });

    await expect(request).rejects.toThrow('is a folder, not a job. It contains: warehouse/main');
});

it('follows the repository that a shared directory was cloned from', async () => {
    const { control, home, provider } = await startUnconnectedProvider('github');
    execFileSync('git', ['remote', 'add', 'upstream', `${provider.url}/acme/corner-shop.git`], {
        cwd: home.projectDirectory,
    });

    const connection = await control.sendRequest('ci.add', { ...provider.connectionOptions, projects: [] });

    expect(connection.projects).toEqual(['acme/corner-shop']);
});

it('refuses a project that is not followed', async () => {
    const { setup, reference } = await startCiProject('github');

    const request = setup.client.sendRequest('ci.pipelines', { ...reference, project: 'acme/payroll', pageIndex: 0 });

    await expect(request).rejects.toMatchObject({ code: 'not_shared' });
});

it('serves one provider while another is rate limited', async () => {
    const limitedProject = await startCiProject('github');
    const { setup } = limitedProject;
    const project = new TestCiProject(setup, await connectFakeCiProvider(setup.daemon, 'gitlab'));
    project.addPipeline([PASSED_JOB]);
    limitedProject.provider.interceptRequests(/^GET/, () => ({ status: 429 }));

    await expect(limitedProject.listPipelines()).rejects.toMatchObject({ code: 'ci_rate_limited' });
    expect((await project.listPipelines()).pipelines).toHaveLength(1);
});

it.each([
    ['git@git.acme.test:web/shop.git', 'web/shop'],
    ['ssh://git@GIT.acme.test:2222/web/eu/shop', 'web/eu/shop'],
    ['https://ada:secret@git.acme.test/gitlab/web/shop.git/', 'web/shop'],
    ['https://git.acme.test.example.com/web/shop.git', undefined],
    ['/srv/git/shop.git', undefined],
])('derives the project from the remote %s', (remoteUrl, expectedProject) => {
    expect(findRemoteProject(remoteUrl, { provider: 'gitlab', address: 'https://git.acme.test/gitlab' })).toBe(
        expectedProject,
    );
});

it.each([
    [{ provider: 'teamcity' }, 'with --url'],
    [{ provider: 'jenkins', address: 'ci.acme.test' }, 'with --user'],
    [{ provider: 'gitlab', address: 'http://ci.acme.test' }, '--allow-http'],
    [{ provider: 'gitlab', address: 'https://ada:secret@ci.acme.test' }, 'must not contain'],
    [{ provider: 'gitlab', address: 'ci.acme.test', projects: ['web/../admin'] }, '--project must be'],
])('refuses the options %j', (options, expectedText) => {
    expect(() => parseConnectionOptions(options)).toThrow(expectedText);
});

it('refuses a token that is not a valid header value', () => {
    expect(() => parseToken('first\nsecond')).toThrow('characters that a token cannot have');
});
