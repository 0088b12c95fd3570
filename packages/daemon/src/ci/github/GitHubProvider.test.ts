import { FAILED_JOB, getLogText, RUNNING_JOB, startCiProject, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';
import { getGitHubApiUrl } from './GitHubProvider';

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
    project.overrideFields(/runs\/\d+$/, { conclusion: 'action_required' });
    const confirmApproval = await project.addPipeline([FAILED_JOB]).prepareApproval();

    await expect(confirmApproval()).rejects.toMatchObject({ code: 'ci_action_unavailable' });
});

it('offers no rerun after 30 days', async () => {
    const createdAt = Date.now() - 31 * 24 * 60 * 60_000;

    const { jobs } = await (await startCiProject('github')).addPipeline([FAILED_JOB], { createdAt }).getDetail();

    expect(jobs[0].rerun.unavailableReason).toBe('expired');
});
