import { appendLog } from '@sidedesk/fakes/ci/FakeCiProject';
import { FAILED_JOB, getLogText, RUNNING_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';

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

    const form = JSON.parse(new URLSearchParams(project.listPosts()[0].body).get('json'));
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

    expect(project.listPosts()[0].url.pathname).toMatch(/replay\/rebuild$/);
});

it('repeats the parameters of a freestyle build', async () => {
    const project = await startCiProject('jenkins');
    const actions = [{ parameters: [{ name: 'TARGET', value: 'staging' }] }];
    project.overrideFields(/\d+\/api\/json$/, { _class: 'hudson.model.FreeStyleBuild', actions });
    project.provider.interceptRequests(/buildWithParameters$/, () => ({ status: 201 }));
    const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

    await confirmRerun();

    expect(project.listPosts()[0].body).toBe('TARGET=staging');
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
