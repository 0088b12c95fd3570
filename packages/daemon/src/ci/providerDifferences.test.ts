import { appendLog } from '@sidedesk/fakes/ci/FakeCiProject';
import { FAILED_JOB, getLogText, RUNNING_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { describe, expect, it } from 'vitest';
import { getGitHubApiUrl } from './github/GitHubProvider';

function overrideFields(project, pattern, fields) {
    project.provider.interceptRequests(pattern, (getDefaultReply) => ({
        json: { ...getDefaultReply().json, ...fields },
    }));
}

function findPost(project) {
    return project.provider.requests.find(({ method }) => method === 'POST');
}

it.each(['gitlab', 'jenkins', 'teamcity'])('%s follows a running job to its end', async (kind) => {
    const pipeline = (await startCiProject(kind)).addPipeline([{ ...RUNNING_JOB, log: 'first\nsec' }]);
    const { revision, endOffset, continuation } = await pipeline.readLog();
    appendLog(pipeline.firstJob, 'ond\nthird');
    pipeline.firstJob.status = 'success';

    const page = await pipeline.readLog({ type: 'after', revision, offset: endOffset });

    expect(getLogText(page)).toEqual(['second', 'third']);
    expect([continuation, page.continuation]).toEqual(['live', 'none']);
});

it.each(['github', 'teamcity'])('%s reports that the user is not an approver', async (kind) => {
    const pipeline = (await startCiProject(kind)).addPipeline([{ ...WAITING_JOB, canApprove: false }]);

    expect((await pipeline.getDetail()).gates).toMatchObject([{ unavailableReason: 'not_approver' }]);
});

it.each(['gitlab', 'teamcity'])('%s does not release a gate that needs a second approver', async (kind) => {
    const project = await startCiProject(kind);
    const confirmApproval = await project.addPipeline([{ ...WAITING_JOB, missingApprovalCount: 2 }]).prepareApproval();

    expect(await confirmApproval()).toEqual({ isReleased: false });
    expect(project.listStartedJobNames()).toEqual([]);
});

it.each(['github', 'jenkins', 'teamcity'])('%s offers no rerun while the pipeline runs', async (kind) => {
    const { jobs } = await (await startCiProject(kind)).addPipeline([FAILED_JOB, RUNNING_JOB]).getDetail();

    expect(jobs[0].rerun.unavailableReason).toBe('pipeline_active');
});

describe('GitHub', () => {
    it.each([
        ['https://github.com', 'https://api.github.com'],
        ['https://acme.ghe.com', 'https://api.acme.ghe.com'],
        ['https://git.acme.test:8443', 'https://git.acme.test:8443/api/v3'],
    ])('derives the API URL from %s', (address, expectedUrl) => {
        expect(getGitHubApiUrl(address)).toBe(expectedUrl);
    });

    it('has no log until the job ends', async () => {
        const pipeline = (await startCiProject('github')).addPipeline([{ ...RUNNING_JOB, log: 'done\n' }]);
        expect(await pipeline.readLog()).toBeNull();

        pipeline.firstJob.status = 'success';

        expect(getLogText(await pipeline.readLog())).toContain('done');
    });

    it('does not send the token to the host that stores the log', async () => {
        const project = await startCiProject('github');

        await project.addPipeline([FAILED_JOB]).readLog();

        expect(project.provider.storageRequests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
    });

    it('shows a wait timer as queued', async () => {
        const pipeline = (await startCiProject('github')).addPipeline([{ ...WAITING_JOB, missingApprovalCount: 0 }]);

        expect(await pipeline.getDetail()).toMatchObject({ pipeline: { status: 'queued' }, gates: [] });
    });

    it("refuses to approve a fork's pull request", async () => {
        const project = await startCiProject('github');
        overrideFields(project, /runs\/\d+$/, { conclusion: 'action_required' });
        const confirmApproval = await project.addPipeline([FAILED_JOB]).prepareApproval();

        await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_action_unavailable' });
    });

    it('offers no rerun after 30 days', async () => {
        const createdAt = Date.now() - 31 * 24 * 60 * 60_000;

        const { jobs } = await (await startCiProject('github')).addPipeline([FAILED_JOB], { createdAt }).getDetail();

        expect(jobs[0].rerun.unavailableReason).toBe('expired');
    });
});

describe('GitLab', () => {
    it('plays an optional manual job of a successful pipeline', async () => {
        const project = await startCiProject('gitlab');
        overrideFields(project, /pipelines\/\d+$/, { status: 'success' });
        const confirmApproval = await project.addPipeline([{ name: 'Publish', status: 'waiting' }]).prepareApproval();

        await confirmApproval();

        expect(project.listStartedJobNames()).toEqual(['Publish']);
    });

    it('does not play a job that has started since its approval', async () => {
        const project = await startCiProject('gitlab');
        const pipeline = project.addPipeline([WAITING_JOB]);
        const confirmApproval = await pipeline.prepareApproval();
        project.provider.interceptRequests(/approval$/, (getDefaultReply) => {
            project.provider.project.startJob(pipeline.firstJob);
            return getDefaultReply();
        });

        await confirmApproval();

        expect(project.listStartedJobNames()).toHaveLength(1);
    });
});

describe('Jenkins', () => {
    const REGION_PARAMETER = {
        name: 'REGION',
        type: 'ChoiceParameterDefinition',
        choices: ['eu', 'us & "ca"'],
        defaultParameterValue: { value: 'eu' },
    };

    it('submits the chosen value of an input parameter', async () => {
        const project = await startCiProject('jenkins');
        const pipeline = project.addPipeline([{ ...WAITING_JOB, inputParameters: [REGION_PARAMETER] }]);
        const confirmApproval = await pipeline.prepareApproval({ REGION: 'us & "ca"' });

        await confirmApproval();

        const form = JSON.parse(new URLSearchParams(findPost(project).body).get('json'));
        expect(form).toEqual({ parameter: [{ name: 'REGION', value: 'us & "ca"' }] });
    });

    it('refuses an approval that omits a parameter', async () => {
        const pipeline = (await startCiProject('jenkins')).addPipeline([
            { ...WAITING_JOB, inputParameters: [REGION_PARAMETER] },
        ]);
        const confirmApproval = await pipeline.prepareApproval({});

        await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_action_unavailable' });
    });

    it('offers no approval for an input that asks for a password', async () => {
        const inputParameters = [{ name: 'OTP', type: 'PasswordParameterDefinition' }];
        const pipeline = (await startCiProject('jenkins')).addPipeline([{ ...WAITING_JOB, inputParameters }]);

        expect((await pipeline.getDetail()).gates).toMatchObject([{ unavailableReason: 'needs_parameters' }]);
    });

    it('reports a refused stage restart despite status 200', async () => {
        const project = await startCiProject('jenkins');
        const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();
        project.provider.interceptRequests(/restartPipeline$/, () => ({ json: { data: { success: 'false' } } }));

        await expect(confirmRerun()).rejects.toMatchObject({ code: 'ci_refused' });
    });

    it('reads stages from Stage View when Graph View is not installed', async () => {
        const project = await startCiProject('jenkins');
        const stages = [{ id: '6', name: 'Test', status: 'FAILED', durationMillis: 5 }];
        project.provider.interceptRequests(/stages\/tree$/, () => ({ status: 404 }));
        project.provider.interceptRequests(/wfapi\/describe$/, () => ({ json: { stages } }));

        const { jobs } = await project.addPipeline([FAILED_JOB]).getDetail();

        expect(jobs[0]).toMatchObject({ id: '6', status: 'failed', rerun: { scope: 'stage' } });
    });

    it('rebuilds the whole pipeline when no stage plugin is installed', async () => {
        const project = await startCiProject('jenkins');
        project.provider.interceptRequests(/stages\/tree$/, () => ({ status: 404 }));
        const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

        await confirmRerun();

        expect(findPost(project).url.pathname).toMatch(/replay\/rebuild$/);
    });

    it('repeats the parameters of a freestyle build', async () => {
        const project = await startCiProject('jenkins');
        const actions = [{ parameters: [{ name: 'TARGET', value: 'staging' }] }];
        overrideFields(project, /\d+\/api\/json$/, { _class: 'hudson.model.FreeStyleBuild', actions });
        project.provider.interceptRequests(/buildWithParameters$/, () => ({ status: 201 }));
        const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

        await confirmRerun();

        expect(findPost(project).body).toBe('TARGET=staging');
    });

    it("downloads only the new part of a build's log", async () => {
        const project = await startCiProject('jenkins');
        const pipeline = project.addPipeline([RUNNING_JOB]);
        const { revision, endOffset } = await pipeline.readLog({ type: 'end' }, 'build');
        appendLog(pipeline.firstJob, 'next\n');

        const page = await pipeline.readLog({ type: 'after', revision, offset: endOffset }, 'build');

        expect(getLogText(page)).toEqual(['next']);
        expect(project.provider.requests.at(-1).url.search).toBe(`?start=${endOffset}`);
    });

    it('opens a build that is still in the queue', async () => {
        const pipeline = (await startCiProject('jenkins')).addPipeline([{ name: 'Build', status: 'queued' }]);

        expect(await pipeline.getDetail()).toMatchObject({ pipeline: { status: 'queued' }, jobs: [] });
    });
});

describe('TeamCity', () => {
    it('repeats only the custom parameters of a build', async () => {
        const project = await startCiProject('teamcity');
        const customProperty = { name: 'target', value: 'staging' };
        const property = [customProperty, { name: 'jdk', value: '21', inherited: true }];
        overrideFields(project, /builds\/id:\d+$/, { properties: { property } });
        const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

        await confirmRerun();

        expect(JSON.parse(findPost(project).body).properties).toEqual({ property: [customProperty] });
    });

    it('refuses a build of another configuration', async () => {
        const project = await startCiProject('teamcity');
        overrideFields(project, /builds\/id:\d+$/, { buildType: { id: 'Payroll_Deploy', name: 'Deploy' } });

        await expect(project.addPipeline([FAILED_JOB]).getDetail()).rejects.toMatchObject({ code: 'ci_not_found' });
    });
});
