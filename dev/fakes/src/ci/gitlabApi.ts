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

const PROJECT_ID = 42;
const PROJECT_PATH = `/api/v4/projects/(?:${PROJECT_ID}|acme%2Fplatform%2Fpayments)`;
const LOG_HEADER =
    '2027-01-08T03:42:00.123456Z 00O section_start:1799379720:prepare[collapsed=true]\r\x1b[0K\x1b[36;1mPrepare the runner\x1b[0;m\n';

const STATUSES: Record<FakeStatus, string> = {
    queued: 'pending',
    waiting: 'manual',
    running: 'running',
    success: 'success',
    failed: 'failed',
    cancelled: 'canceled',
    unrecognized: UNRECOGNIZED_STATUS,
};

function formatPipeline(pipeline: FakePipeline, { origin }: URL): object {
    return {
        id: pipeline.id,
        project_id: PROJECT_ID,
        name: pipeline.title,
        status: STATUSES[getPipelineStatus(pipeline)],
        ref: pipeline.branch,
        sha: pipeline.commit,
        created_at: formatIsoTime(pipeline.createdAt),
        web_url: `${origin}/acme/platform/payments/-/pipelines/${pipeline.id}`,
    };
}

function formatJob({ createdAt }: FakePipeline, { id, name, status }: FakeJob): object {
    return {
        id,
        name,
        status: STATUSES[status],
        started_at: hasStarted(status) ? formatIsoTime(createdAt) : null,
        finished_at: hasFinished(status) ? formatIsoTime(createdAt + FAKE_JOB_DURATION_MS) : null,
    };
}

/** A deployment has the id of its job. */
function formatDeployment({ id, status, environment }: FakeJob): Record<string, unknown> {
    const deploymentStatus = status === 'waiting' ? 'blocked' : STATUSES[status];
    return { id, status: deploymentStatus, environment: { name: environment }, deployable: { id } };
}

export const gitlabApi: FakeCiApi = {
    projectName: 'acme/platform/payments',
    authorization: `Bearer ${FAKE_CI_TOKEN}`,
    createRoutes: (project) => ({
        'GET /api/v4/user': () => ({ json: { username: FAKE_CI_USER } }),
        [`GET ${PROJECT_PATH}/pipelines`]: ({ url }) => ({
            json: selectPage(project.pipelines, url).map((pipeline) => formatPipeline(pipeline, url)),
        }),
        [`GET ${PROJECT_PATH}/pipelines/(\\d+)`]: ({ url }, id) => {
            const pipeline = project.findPipeline(id);
            return pipeline && { json: formatPipeline(pipeline, url) };
        },
        [`GET ${PROJECT_PATH}/pipelines/(\\d+)/jobs`]: ({ url }, id) => {
            const pipeline = project.findPipeline(id);
            return (
                pipeline && { json: selectPage(pipeline.jobs.toReversed(), url).map((job) => formatJob(pipeline, job)) }
            );
        },
        [`GET ${PROJECT_PATH}/pipelines/\\d+/bridges`]: () => ({ json: [] }),
        [`GET ${PROJECT_PATH}/jobs/(\\d+)`]: (_request, id) => {
            const match = project.findJob(id);
            return match && { json: formatJob(match.pipeline, match.job) };
        },
        [`GET ${PROJECT_PATH}/jobs/(\\d+)/trace`]: (_request, id) => {
            const job = project.findJob(id)?.job;
            return job && { textParts: hasStarted(job.status) ? [LOG_HEADER, job.log] : [] };
        },
        [`POST ${PROJECT_PATH}/jobs/(\\d+)/retry`]: (_request, id) => {
            const match = project.findJob(id);
            if (!match || !hasFinished(match.job.status)) {
                return { status: 403, json: { message: '403 Forbidden - Job is not retryable' } };
            }
            return { status: 201, json: formatJob(match.pipeline, project.retryJob(match.pipeline, match.job)) };
        },
        /** As in GitLab, playing a job that has already run starts it again. */
        [`POST ${PROJECT_PATH}/jobs/(\\d+)/play`]: (_request, id) => {
            const match = project.findJob(id);
            if (!match || (match.job.environment && match.job.missingApprovalCount > 0)) {
                return { status: 400, json: { message: '400 Bad request - Unplayable Job' } };
            }
            project.startJob(match.job);
            return { json: formatJob(match.pipeline, match.job) };
        },
        [`GET ${PROJECT_PATH}/deployments`]: ({ url }) => {
            const deployments = project
                .listJobs()
                .flatMap(({ job }) => (job.environment ? [formatDeployment(job)] : []));
            return { json: deployments.filter(({ status }) => status === url.searchParams.get('status')) };
        },
        [`GET ${PROJECT_PATH}/deployments/(\\d+)`]: (_request, id) => {
            const job = project.findJob(id)?.job;
            return job && { json: { ...formatDeployment(job), pending_approval_count: job.missingApprovalCount } };
        },
        [`POST ${PROJECT_PATH}/deployments/(\\d+)/approval`]: ({ body }, id) => {
            const job = project.findJob(id)?.job;
            if (!job?.canApprove || body !== '{"status":"approved"}') {
                return { status: 400, json: { message: 'You cannot approve this deployment' } };
            }
            job.missingApprovalCount -= 1;
            return { status: 201, json: { status: 'approved' } };
        },
    }),
};
