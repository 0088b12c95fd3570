import { appendLog } from '@sidedesk/fakes/ci/FakeCiProject';
import { connectFakeCiProvider, FAILED_JOB, PASSED_JOB, RUNNING_JOB, WAITING_JOB } from '@sidedesk/harness/testCi';
import { expect, test } from './support/pairedFixtures';

function createNumberedLog(lineCount) {
    return Array.from({ length: lineCount }, (_, index) => `line ${index + 1}\n`).join('');
}

/** Connects a provider that has one pipeline of `jobs`, and opens that pipeline. */
async function openPipeline({ phone, daemon, openPairedApp }, kind, jobs) {
    const { project } = await connectFakeCiProvider(daemon, kind);
    const pipeline = project.addPipeline(jobs, { commit: `4f2a9c1${'0'.repeat(33)}` });
    await openPairedApp();
    await phone.openTab('More');
    await phone.tapButton(/^CI\/CD/);
    await phone.tapButton(/4f2a9c1/);
    return { project, pipeline };
}

test('approves a deploy once after a confirmation that names the commit and environment', async ({
    phone,
    daemon,
    openPairedApp,
    page,
}) => {
    const { project } = await openPipeline({ phone, daemon, openPairedApp }, 'github', [PASSED_JOB, WAITING_JOB]);
    await expect(page.getByTestId('pipeline-summary')).toContainText('Awaiting approval');

    await phone.tapButton('Approve deploy');
    await expect(page.getByRole('dialog')).toContainText(/Commit4f2a9c1Environmentproduction/);
    expect(project.startedJobNames).toEqual([]);
    await phone.getButton('Approve').dblclick();

    await expect(page.getByTestId('pipeline-summary')).toContainText('Running');
    await expect(phone.getText('Deploy approved.')).toBeVisible();
    expect(project.startedJobNames).toEqual([WAITING_JOB.name]);
});

test('reruns a failed job and opens the new pipeline', async ({ phone, daemon, openPairedApp, page }) => {
    await openPipeline({ phone, daemon, openPairedApp }, 'teamcity', [FAILED_JOB]);

    await phone.tapButton('Rerun');
    await phone.tapButton('Rerun now');
    await phone.tapButton('Show');

    await expect(page.getByTestId('pipeline-summary')).toContainText('Running');
});

test("opens a running job's log at its end and follows it in colour", async ({ phone, daemon, openPairedApp }) => {
    const { pipeline } = await openPipeline({ phone, daemon, openPairedApp }, 'gitlab', [
        { ...RUNNING_JOB, log: createNumberedLog(500) },
    ]);
    await phone.tapButton(/^Lint/);
    await expect(phone.getText('line 500')).toBeInViewport();

    appendLog(pipeline.jobs[0], `${'checking\n'.repeat(100)}\x1b[32mno problems\x1b[0m\n`);

    await expect(phone.getText('no problems')).toBeInViewport();
    await expect(phone.getText('no problems')).toHaveCSS('color', 'rgb(80, 200, 120)');
});

test('loads older lines when a long log is scrolled up', async ({ phone, daemon, openPairedApp, page }) => {
    await openPipeline({ phone, daemon, openPairedApp }, 'jenkins', [{ ...FAILED_JOB, log: createNumberedLog(9000) }]);
    await phone.tapButton(/^Test/);
    await phone.getText('line 9000').hover();

    await expect(async () => {
        await page.mouse.wheel(0, -30_000);
        await expect(phone.getText('line 1')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [100] });
});
