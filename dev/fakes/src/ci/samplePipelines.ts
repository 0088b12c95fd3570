import { appendLog, type FakeCiProject, type FakeJobOptions } from './FakeCiProject';

const MINUTE_MS = 60_000;
const SUITE_NAMES = ['cart', 'checkout', 'discounts', 'inventory', 'receipts', 'shipping'];
/** A running job succeeds once its log has this many lines. */
const RUNNING_JOB_LINE_COUNT = 120;

function formatTestLine(index: number): string {
    const suiteName = SUITE_NAMES[index % SUITE_NAMES.length];
    return `\x1b[32m✓\x1b[0m ${suiteName} › case ${index + 1} \x1b[90m(${3 + ((index * 7) % 40)} ms)\x1b[0m\n`;
}

function createTestLog(testCount: number, summary: string): string {
    const testLines = Array.from({ length: testCount }, (_, index) => formatTestLine(index));
    return `\x1b[36m$ npm test\x1b[0m\n${testLines.join('')}${summary}`;
}

const FAILURE_SUMMARY = `
\x1b[41;30;1m FAIL \x1b[0m src/cart.test.js
\x1b[31m✗ applies the discount before tax\x1b[0m

  Expected: \x1b[32m1782\x1b[0m
  Received: \x1b[31m1800\x1b[0m
  \x1b[90mat getTotal (/builds/acme/corner-shop/src/cart.js:14:11)\x1b[0m

\x1b[1mTests:\x1b[0m \x1b[31m1 failed\x1b[0m, \x1b[32m3000 passed\x1b[0m
`;

const BUILD_JOB: FakeJobOptions = {
    name: 'Build',
    status: 'success',
    log: '\x1b[36m$ npm run build\x1b[0m\nBundling 10%\rBundling 100%\n\x1b[32mBuilt in 4.2 s\x1b[0m\n',
};
const TEST_JOB: FakeJobOptions = { name: 'Unit tests', status: 'success', log: createTestLog(60, '') };
const DEPLOY_JOB: FakeJobOptions = { name: 'Deploy to production', status: 'waiting', environment: 'production' };

/** Adds a failed, a waiting and a running pipeline, after enough finished ones for a second page. */
export function addSamplePipelines(project: FakeCiProject): void {
    const addPipeline = (ageMinutes: number, title: string, branch: string, ...jobs: FakeJobOptions[]): void => {
        project.addPipeline([BUILD_JOB, ...jobs], { title, branch, createdAt: Date.now() - ageMinutes * MINUTE_MS });
    };
    for (let dayCount = 24; dayCount > 0; dayCount -= 1) {
        addPipeline(dayCount * 24 * 60, 'Update dependencies', 'main', TEST_JOB);
    }
    addPipeline(190, 'Try a faster bundler', 'experiment/bundler', { ...TEST_JOB, status: 'cancelled' });
    addPipeline(42, 'Add discount codes', 'feature/discount-codes-for-returning-customers', {
        ...TEST_JOB,
        status: 'failed',
        log: createTestLog(3000, FAILURE_SUMMARY),
    });
    addPipeline(12, 'Round totals to cents', 'main', TEST_JOB, DEPLOY_JOB);
    addPipeline(1, 'Email the receipt', 'feature/receipts', {
        ...TEST_JOB,
        status: 'running',
        log: createTestLog(3, ''),
    });
}

/** Makes every running job print one line, or succeed. */
export function advanceRunningJobs(project: FakeCiProject): void {
    for (const { job } of project.listJobs().filter((entry) => entry.job.status === 'running')) {
        const lineCount = job.log.toString().split('\n').length;
        appendLog(job, job.environment ? `Updated server ${lineCount}\n` : formatTestLine(lineCount));
        if (lineCount >= RUNNING_JOB_LINE_COUNT) {
            job.status = 'success';
        }
    }
}
