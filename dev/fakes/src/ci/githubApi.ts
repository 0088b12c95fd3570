import { z } from 'zod';
import { FAKE_CI_TOKEN, FAKE_CI_USER, type FakeCiApi, formatIsoTime, selectPage } from './fakeCiApi';
import {
    FAKE_JOB_DURATION_MS,
    type FakeJob,
    type FakePipeline,
    type FakeStatus,
    getPipelineStatus,
    hasFinished,
    hasStarted,
    UNRECOGNIZED_STATUS,
} from './FakeCiProject';

const ACTIONS_PATH = '/api/v3/repos/acme/corner-shop/actions';

export const GITHUB_LOG_HEADER =
    '\uFEFF2027-01-08T03:42:00.1234567Z ##[group]Prepare the runner\n2027-01-08T03:42:01.1234567Z ##[endgroup]\n';

const STATES: Record<FakeStatus, { status: string; conclusion: string | null }> = {
    queued: { status: 'queued', conclusion: null },
    waiting: { status: 'waiting', conclusion: null },
    running: { status: 'in_progress', conclusion: null },
    success: { status: 'completed', conclusion: 'success' },
    failed: { status: 'completed', conclusion: 'failure' },
    cancelled: { status: 'completed', conclusion: 'cancelled' },
    unrecognized: { status: 'completed', conclusion: UNRECOGNIZED_STATUS },
};

const reviewSchema = z.object({
    environment_ids: z.array(z.number()),
    state: z.literal('approved'),
    comment: z.string(),
});

function formatRun(pipeline: FakePipeline, { origin }: URL): object {
    return {
        id: pipeline.id,
        run_number: pipeline.id,
        name: 'Release',
        display_title: pipeline.title,
        head_branch: pipeline.branch,
        head_sha: pipeline.commit,
        created_at: formatIsoTime(pipeline.createdAt),
        html_url: `${origin}/acme/corner-shop/actions/runs/${pipeline.id}`,
        ...STATES[getPipelineStatus(pipeline)],
    };
}

function formatJob({ createdAt }: FakePipeline, { id, name, status }: FakeJob): object {
    const steps = [
        { name: 'Set up job', ...STATES.success },
        { name: 'Check out the repository', ...STATES.success },
        { name, ...STATES[status] },
    ];
    return {
        id,
        name,
        started_at: formatIsoTime(createdAt),
        completed_at: hasFinished(status) ? formatIsoTime(createdAt + FAKE_JOB_DURATION_MS) : null,
        steps: hasStarted(status) ? steps : [],
        ...STATES[status],
    };
}

function listWaitingJobs({ jobs }: FakePipeline): FakeJob[] {
    return jobs.filter(({ status }) => status === 'waiting');
}

/** An environment has the id of its job. One that needs no approval waits for a timer. */
function formatPendingDeployment(job: FakeJob): object {
    return {
        environment: { id: job.id, name: job.environment },
        current_user_can_approve: job.canApprove,
        reviewers: job.missingApprovalCount > 0 ? [{ type: 'User', reviewer: { login: FAKE_CI_USER } }] : [],
    };
}

export const githubApi: FakeCiApi = {
    projectName: 'acme/corner-shop',
    authorization: `Bearer ${FAKE_CI_TOKEN}`,
    createRoutes: (project, storageUrl) => ({
        'GET /api/v3/user': () => ({ json: { login: FAKE_CI_USER } }),
        [`GET ${ACTIONS_PATH}/runs`]: ({ url }) => ({
            json: {
                total_count: project.pipelines.length,
                workflow_runs: selectPage(project.pipelines, url).map((pipeline) => formatRun(pipeline, url)),
            },
        }),
        [`GET ${ACTIONS_PATH}/runs/(\\d+)`]: ({ url }, id) => {
            const pipeline = project.findPipeline(id);
            return pipeline && { json: formatRun(pipeline, url) };
        },
        [`GET ${ACTIONS_PATH}/runs/(\\d+)/jobs`]: ({ url }, id) => {
            const pipeline = project.findPipeline(id);
            const jobs = pipeline?.jobs.map((job) => formatJob(pipeline, job));
            return jobs && { json: { total_count: jobs.length, jobs: selectPage(jobs, url) } };
        },
        [`GET ${ACTIONS_PATH}/jobs/(\\d+)`]: (_request, id) => {
            const match = project.findJob(id);
            return match && { json: formatJob(match.pipeline, match.job) };
        },
        [`GET ${ACTIONS_PATH}/jobs/(\\d+)/logs`]: (_request, id) => {
            const job = project.findJob(id)?.job;
            return job && hasFinished(job.status)
                ? { status: 302, headers: { location: `${storageUrl}/${id}` } }
                : undefined;
        },
        [`POST ${ACTIONS_PATH}/jobs/(\\d+)/rerun`]: (_request, id) => {
            const match = project.findJob(id);
            if (!match || !hasFinished(getPipelineStatus(match.pipeline))) {
                return { status: 403, json: { message: 'The workflow run is still running' } };
            }
            project.retryJob(match.pipeline, match.job);
            return { status: 201, json: {} };
        },
        [`GET ${ACTIONS_PATH}/runs/(\\d+)/pending_deployments`]: (_request, id) => {
            const pipeline = project.findPipeline(id);
            return pipeline && { json: listWaitingJobs(pipeline).map(formatPendingDeployment) };
        },
        [`POST ${ACTIONS_PATH}/runs/(\\d+)/pending_deployments`]: ({ body }, id) => {
            const environmentIds = reviewSchema.safeParse(JSON.parse(body)).data?.environment_ids ?? [];
            const pipeline = project.findPipeline(id);
            const job =
                pipeline && listWaitingJobs(pipeline).find((candidate) => environmentIds.includes(candidate.id));
            if (!job?.canApprove) {
                return { status: 422, json: { message: 'Validation Failed' } };
            }
            project.startJob(job);
            return { json: [{ id: job.id, environment: job.environment }] };
        },
    }),
};
