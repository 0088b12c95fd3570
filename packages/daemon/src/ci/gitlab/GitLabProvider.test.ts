import { startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';

it('plays an optional manual job of a successful pipeline', async () => {
    const project = await startCiProject('gitlab');
    project.overrideFields(/pipelines\/\d+$/, { status: 'success' });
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
