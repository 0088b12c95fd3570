import { FAILED_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';
import { DUPLICATE_WINDOW_MS } from './CiActions';

it('deploys once when the device reconnects during the approval', async () => {
    const project = await startCiProject('gitlab');
    const confirmApproval = await project.addPipeline([WAITING_JOB]).prepareApproval();
    project.provider.interceptRequests(/play$/, (getDefaultReply) => {
        project.setup.client.reconnect();
        return getDefaultReply();
    });

    expect(await confirmApproval()).toEqual({ isReleased: true });
    expect(project.listStartedJobNames()).toHaveLength(1);
});

it('allows another attempt after a refusal', async () => {
    const project = await startCiProject('github');
    const confirmApproval = await project.addPipeline([WAITING_JOB]).prepareApproval();
    const stopIntercepting = project.provider.interceptRequests(/^POST/, () => ({ status: 403 }));
    await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_forbidden' });
    stopIntercepting();

    expect(await confirmApproval()).toEqual({ isReleased: true });
});

it('allows a second rerun after the duplicate window', async () => {
    let time = Date.now();
    const project = await startCiProject('teamcity', { getTime: () => time });
    const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();
    await confirmRerun();
    time += DUPLICATE_WINDOW_MS;

    await confirmRerun();

    expect(project.listStartedJobNames()).toHaveLength(2);
});
