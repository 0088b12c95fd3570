import { z } from 'zod';
import { FAKE_CI_TOKEN, FAKE_CI_USER, type FakeCiApi, formatIsoTime } from './fakeCiApi';
import {
    FAKE_JOB_DURATION_MS,
    type FakeCiProject,
    type FakeJob,
    type FakePipeline,
    type FakeStatus,
    getPipelineStatus,
    hasFinished,
    hasStarted,
    UNRECOGNIZED_STATUS,
} from './FakeCiProject';

const BUILD_TYPE_ID = 'Storefront_Release';
const LOG_HEADER = '[03:42:00] : Prepare the runner\n';
/** What TeamCity builds when a request names no revision. */
const LATEST_COMMIT = 'f'.repeat(40);

const STATES: Record<FakeStatus, object> = {
    queued: { state: 'queued' },
    waiting: { state: 'queued' },
    running: { state: 'running', status: 'SUCCESS' },
    success: { state: 'finished', status: 'SUCCESS' },
    failed: { state: 'finished', status: 'FAILURE' },
    cancelled: { state: 'finished', status: 'UNKNOWN', canceledInfo: { timestamp: '20270108T034200+0000' } },
    unrecognized: { state: UNRECOGNIZED_STATUS },
};

const queueRequestSchema = z.object({
    buildType: z.object({ id: z.literal(BUILD_TYPE_ID) }),
    branchName: z.string(),
    revisions: z.object({ revision: z.array(z.object({ version: z.string() })) }).optional(),
});

function formatTime(timestamp: number): string {
    return formatIsoTime(timestamp)
        .replace(/[-:]/g, '')
        .replace(/\.\d+Z/, '+0000');
}

function formatApproval({ status, canApprove }: FakeJob): object {
    return { status: status === 'waiting' ? 'waitingForApproval' : 'approved', canBeApprovedByCurrentUser: canApprove };
}

/** A pipeline's last job is the build of the followed configuration, and the others are its dependencies. */
function formatBuild(pipeline: FakePipeline, job: FakeJob, { origin }: URL): object {
    const revision = { version: pipeline.commit, 'vcs-root-instance': { 'vcs-root-id': 'Storefront_Git' } };
    return {
        id: job.id,
        ...STATES[job.status],
        branchName: pipeline.branch,
        webUrl: `${origin}/build/${job.id}`,
        queuedDate: formatTime(pipeline.createdAt),
        ...(hasStarted(job.status) && { number: String(job.id), startDate: formatTime(pipeline.createdAt) }),
        ...(hasFinished(job.status) && { finishDate: formatTime(pipeline.createdAt + FAKE_JOB_DURATION_MS) }),
        ...(job.status === 'waiting' && { approvalInfo: formatApproval(job) }),
        buildType: {
            id: job.id === pipeline.id ? BUILD_TYPE_ID : 'Storefront_Dependency',
            name: job.name,
            type: job.environment ? 'deployment' : 'regular',
        },
        revisions: { revision: [revision] },
    };
}

function findBuilds(project: FakeCiProject, url: URL): object[] {
    const locator = url.searchParams.get('locator') ?? '';
    const getDimension = (name: string): number => Number(new RegExp(`\\b${name}:(\\d+)`).exec(locator)?.[1] ?? 0);
    const isSelected = (pipeline: FakePipeline, job: FakeJob): boolean =>
        locator.startsWith('snapshotDependency:')
            ? pipeline.id === getDimension('id') && job.id !== pipeline.id
            : job.id === pipeline.id;
    return project
        .listJobs()
        .filter(({ pipeline, job }) => isSelected(pipeline, job))
        .filter(({ job }) => locator.includes('defaultFilter:false') || ['success', 'failed'].includes(job.status))
        .slice(getDimension('start'), getDimension('start') + getDimension('count'))
        .map(({ pipeline, job }) => formatBuild(pipeline, job, url));
}

export const teamcityApi: FakeCiApi = {
    projectName: BUILD_TYPE_ID,
    authorization: `Bearer ${FAKE_CI_TOKEN}`,
    createRoutes: (project) => ({
        'GET /app/rest/users/current': () => ({ json: { username: FAKE_CI_USER } }),
        'GET /app/rest/builds': ({ url }) => {
            const buildTypeId = /^buildType:\(id:(\w+)\)/.exec(url.searchParams.get('locator') ?? '')?.[1];
            return buildTypeId && buildTypeId !== BUILD_TYPE_ID
                ? undefined
                : { json: { build: findBuilds(project, url) } };
        },
        'GET /app/rest/builds/id:(\\d+)': ({ url }, id) => {
            const match = project.findJob(id);
            return match && { json: formatBuild(match.pipeline, match.job, url) };
        },
        'GET /downloadBuildLog.html': ({ url }) => {
            const job = project.findJob(url.searchParams.get('buildId'))?.job;
            return job && hasStarted(job.status) ? { textParts: [LOG_HEADER, job.log] } : undefined;
        },
        'POST /app/rest/buildQueue': ({ body }) => {
            const request = queueRequestSchema.safeParse(JSON.parse(body)).data;
            const commit = request?.revisions?.revision[0]?.version ?? LATEST_COMMIT;
            const candidates = project.pipelines.filter(
                (pipeline) => pipeline.branch === request?.branchName && getPipelineStatus(pipeline) === 'failed',
            );
            const template = candidates.find((pipeline) => pipeline.commit === commit) ?? candidates[0];
            return template ? { json: { id: project.repeatPipeline(template, commit).id } } : { status: 400 };
        },
        'POST /app/rest/buildQueue/id:(\\d+)/approve': (_request, id) => {
            const job = project.findJob(id)?.job;
            if (job?.status !== 'waiting' || !job.canApprove) {
                return { status: 400 };
            }
            job.missingApprovalCount -= 1;
            if (job.missingApprovalCount === 0) {
                project.startJob(job);
            }
            return { json: formatApproval(job) };
        },
    }),
};
