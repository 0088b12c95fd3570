import { createFakeCiProvider } from '@sidedesk/fakes/ci/createFakeCiProvider';
import { UNRECOGNIZED_STATUS } from '@sidedesk/fakes/ci/FakeCiProject';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { FAILED_JOB, PASSED_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { CI_PROVIDER_KINDS } from '@sidedesk/protocol';
import { describe, expect, it } from 'vitest';

const LOGIN_PAGE = { headers: { 'content-type': 'text/html; charset=utf-8' }, textParts: ['<h1>Sign in</h1>'] };

describe.each(CI_PROVIDER_KINDS)('%s', (kind) => {
    it('lists a pipeline with its status, branch, commit and creation time', async () => {
        const project = await startCiProject(kind);
        const source = { branch: 'fix/größe', commit: 'a'.repeat(40), createdAt: Date.UTC(2027, 0, 8, 3, 42) };
        project.addPipeline([FAILED_JOB], source);

        expect((await project.listPipelines()).pipelines).toMatchObject([{ ...source, status: 'failed' }]);
    });

    it('maps each status', async () => {
        const project = await startCiProject(kind);
        for (const status of ['success', 'failed', 'cancelled', 'waiting', 'running', 'queued']) {
            project.addPipeline([{ ...WAITING_JOB, status }]);
        }

        const { pipelines } = await project.listPipelines();

        expect(pipelines.map(({ status }) => status)).toEqual([
            'queued',
            'running',
            'awaiting_approval',
            'cancelled',
            'failed',
            'success',
        ]);
    });

    it('keeps the raw value of an unknown status', async () => {
        const project = await startCiProject(kind);

        const { pipeline, jobs } = await project.addPipeline([{ name: 'Build', status: 'unrecognized' }]).getDetail();

        const expectedStatus = { status: 'unknown', rawStatus: UNRECOGNIZED_STATUS };
        expect([pipeline, jobs[0]]).toMatchObject([expectedStatus, expectedStatus]);
    });

    it('pages through the pipelines, newest first', async () => {
        const project = await startCiProject(kind);
        const ids = Array.from({ length: 25 }, () => project.addPipeline([PASSED_JOB]).reference.pipelineId);

        const pages = [await project.listPipelines(0), await project.listPipelines(1)];

        expect(pages.flatMap(({ pipelines }) => pipelines.map(({ id }) => id))).toEqual(ids.reverse());
        expect(pages.map(({ hasNextPage }) => hasNextPage)).toEqual([true, false]);
    });

    it('lists more than 100 jobs in order', async () => {
        const project = await startCiProject(kind);
        const expectedJobs = Array.from({ length: 130 }, (_, index) => ({ name: `Shard ${index}`, status: 'success' }));

        const { jobs } = await project.addPipeline(expectedJobs).getDetail();

        expect(jobs.slice(0, 130)).toMatchObject(expectedJobs);
    });

    it("reads a log with its colours and without the vendor's markup", async () => {
        const project = await startCiProject(kind);

        const page = await project.addPipeline([{ ...FAILED_JOB, log: '\x1b[31m✗ total\x1b[0m\r\n' }]).readLog();

        expect(page.lines).toMatchObject([[{ text: 'Prepare the runner' }], [{ text: '✗ total', foreground: 1 }]]);
    });

    it('reruns a failed job on the same commit', async () => {
        const project = await startCiProject(kind);
        const pipeline = project.addPipeline([PASSED_JOB, FAILED_JOB]);
        const confirmRerun = await pipeline.prepareRerun();

        await confirmRerun();

        expect(project.listStartedJobNames()).toEqual([FAILED_JOB.name]);
        expect((await project.listPipelines()).pipelines[0]).toMatchObject({
            status: 'running',
            commit: pipeline.state.commit,
        });
    });

    it('reruns once for simultaneous and repeated requests', async () => {
        const project = await startCiProject(kind);
        const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

        await Promise.allSettled([confirmRerun(), confirmRerun()]);

        await expect(confirmRerun()).rejects.toMatchObject({ code: 'ci_already_requested' });
        expect(project.listStartedJobNames()).toHaveLength(1);
    });

    it('reports a gate with its job and environment', async () => {
        const { gates } = await (await startCiProject(kind)).addPipeline([PASSED_JOB, WAITING_JOB]).getDetail();

        expect(gates).toMatchObject([{ label: WAITING_JOB.name, environment: 'production', unavailableReason: null }]);
    });

    it('releases an approved deploy', async () => {
        const pipeline = (await startCiProject(kind)).addPipeline([PASSED_JOB, WAITING_JOB]);
        const confirmApproval = await pipeline.prepareApproval();

        expect(await confirmApproval()).toEqual({ isReleased: true });
        expect(await pipeline.getDetail()).toMatchObject({ pipeline: { status: 'running' }, gates: [] });
    });

    it('deploys once for simultaneous approvals', async () => {
        const project = await startCiProject(kind);
        const confirmApproval = await project.addPipeline([WAITING_JOB]).prepareApproval();

        const results = await Promise.allSettled([confirmApproval(), confirmApproval()]);

        expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'ci_already_requested' } }]);
        expect(project.listStartedJobNames()).toHaveLength(1);
    });

    it('sends no POST for a gate that someone else has released', async () => {
        const project = await startCiProject(kind);
        const pipeline = project.addPipeline([WAITING_JOB]);
        const confirmApproval = await pipeline.prepareApproval();
        pipeline.firstJob.status = 'success';

        await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_action_unavailable' });
        expect(project.listPosts()).toEqual([]);
    });

    it('does not repeat a POST that was answered with 502', async () => {
        const project = await startCiProject(kind);
        const confirmApproval = await project.addPipeline([WAITING_JOB]).prepareApproval();
        project.provider.interceptRequests(/^POST/, () => ({ status: 502 }));

        await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_outcome_unknown' });
        await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_already_requested' });
        expect(project.listPosts()).toHaveLength(1);
    });

    it.each([
        ['ci_unauthorized', { status: 401 }],
        ['ci_forbidden', { ...LOGIN_PAGE, status: 403 }],
        ['ci_not_found', { status: 404 }],
        ['ci_rate_limited', { status: 429, headers: { 'retry-after': '30' } }],
        ['ci_server_error', { status: 503 }],
        ['ci_login_page', LOGIN_PAGE],
        ['ci_invalid_response', { json: 'maintenance' }],
    ])('reports %s', async (code, reply) => {
        const project = await startCiProject(kind);
        project.provider.interceptRequests(/^GET/, () => reply);

        await expect(project.listPipelines()).rejects.toMatchObject({ code });
    });

    it('reports a timeout', async () => {
        const { control } = await startTestDaemon({ limits: { ciRequestTimeoutMs: 50 } });
        const provider = stopAfterTest(await createFakeCiProvider(kind));
        provider.interceptRequests(/^GET/, () => new Promise(() => undefined));

        await expect(control.sendRequest('ci.add', provider.connectionOptions)).rejects.toThrow(
            'did not answer within 50 ms',
        );
    });
});
