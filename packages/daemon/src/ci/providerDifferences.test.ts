import { appendLog } from '@sidedesk/fakes/ci/FakeCiProject';
import { FAILED_JOB, getLogText, RUNNING_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';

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
