import { FAKE_CI_TOKEN, FAKE_CI_USER, type FakeCiApi, type RouteHandler } from './fakeCiApi';
import {
    FAKE_JOB_DURATION_MS,
    type FakeCiProject,
    type FakeJob,
    type FakePipeline,
    type FakeStatus,
    getPipelineStatus,
    hasFinished,
    UNRECOGNIZED_STATUS,
} from './FakeCiProject';
import type { FakeReply, FakeRequest } from './fakeHttpServer';

const JOB_PATH = '/job/warehouse/job/main';
const BUILD_PATH = `${JOB_PATH}/(\\d+)`;
const LOG_HEADER = '\x1b[8mha:////4Cq0AAAAnx+LCAAAAAAAAP9b==\x1b[0mPrepare the runner\n';

const STATES: Record<FakeStatus, { stageState: string; result: string | null }> = {
    queued: { stageState: 'queued', result: null },
    waiting: { stageState: 'paused', result: null },
    running: { stageState: 'running', result: 'SUCCESS' },
    success: { stageState: 'success', result: 'SUCCESS' },
    failed: { stageState: 'failure', result: 'FAILURE' },
    cancelled: { stageState: 'aborted', result: 'ABORTED' },
    unrecognized: { stageState: UNRECOGNIZED_STATUS, result: UNRECOGNIZED_STATUS },
};

function isQueued(pipeline: FakePipeline): boolean {
    return pipeline.jobs.every(({ status }) => status === 'queued');
}

function formatInput({ id, name, status, inputParameters = [] }: FakeJob): object {
    return { id: `Input${id}`, settled: status !== 'waiting', input: { message: name, parameters: inputParameters } };
}

function formatBuild(pipeline: FakePipeline): object {
    const status = getPipelineStatus(pipeline);
    const deployJobs = pipeline.jobs.filter((job) => job.environment);
    return {
        _class: 'org.jenkinsci.plugins.workflow.job.WorkflowRun',
        number: pipeline.id,
        building: !hasFinished(status),
        result: STATES[status].result,
        timestamp: pipeline.createdAt,
        duration: hasFinished(status) ? FAKE_JOB_DURATION_MS * pipeline.jobs.length : 0,
        changeSets: [{ items: [{ msg: pipeline.title }] }],
        actions: [
            {},
            { parameters: deployJobs.map((job) => ({ name: 'DEPLOY_ENV', value: job.environment })) },
            { revision: { hash: pipeline.commit, head: { name: pipeline.branch } } },
            { waitingForInput: status === 'waiting', executions: deployJobs.map(formatInput) },
        ],
    };
}

function formatJob({ pipelines }: FakeCiProject, { searchParams }: URL): object {
    const [, startIndex = 0, endIndex = 100] = /\{(\d+),(\d+)\}$/.exec(searchParams.get('tree') ?? '') ?? [];
    const queuedPipeline = pipelines.find(isQueued);
    const builds = pipelines.filter((pipeline) => !isQueued(pipeline));
    return {
        _class: 'org.jenkinsci.plugins.workflow.job.WorkflowJob',
        builds: builds.slice(Number(startIndex), Number(endIndex)).map(formatBuild),
        nextBuildNumber: queuedPipeline?.id ?? (builds[0]?.id ?? 0) + 1,
        queueItem: queuedPipeline ? { inQueueSince: queuedPipeline.createdAt } : null,
    };
}

function formatStage({ id, name, status }: FakeJob): object {
    return {
        id: String(id),
        name,
        state: STATES[status].stageState,
        totalDurationMillis: FAKE_JOB_DURATION_MS,
        children: [],
    };
}

function createProgressiveTextReply(pipeline: FakePipeline, { url }: FakeRequest): FakeReply {
    const log = Buffer.concat([Buffer.from(LOG_HEADER), ...pipeline.jobs.map((job) => job.log)]);
    const startOffset = Number(url.searchParams.get('start'));
    const isBuilding = !hasFinished(getPipelineStatus(pipeline));
    return {
        headers: { 'x-text-size': String(log.length), ...(isBuilding && { 'x-more-data': 'true' }) },
        textParts: [log.subarray(startOffset > log.length ? 0 : startOffset)],
    };
}

function createRoutes(project: FakeCiProject): Record<string, RouteHandler> {
    function defineBuildRoute(
        handleBuild: (pipeline: FakePipeline, request: FakeRequest) => FakeReply | undefined,
    ): RouteHandler {
        return (request, id) => {
            const pipeline = project.findPipeline(id);
            return pipeline && !isQueued(pipeline) ? handleBuild(pipeline, request) : undefined;
        };
    }

    return {
        'GET /me/api/json': () => ({ json: { id: FAKE_CI_USER } }),
        'GET /job/warehouse/api/json': () => ({
            json: { _class: 'com.cloudbees.hudson.plugins.folder.Folder', jobs: [{ name: 'main' }] },
        }),
        [`GET ${JOB_PATH}/api/json`]: ({ url }) => ({ json: formatJob(project, url) }),
        [`GET ${BUILD_PATH}/api/json`]: defineBuildRoute((pipeline) => ({ json: formatBuild(pipeline) })),
        [`GET ${BUILD_PATH}/logText/progressiveText`]: defineBuildRoute(createProgressiveTextReply),
        [`GET ${BUILD_PATH}/stages/tree`]: defineBuildRoute(({ jobs }) => ({
            json: { status: 'ok', data: { stages: jobs.map(formatStage) } },
        })),
        [`GET ${BUILD_PATH}/stages/log`]: ({ url }) => {
            const job = project.findJob(url.searchParams.get('nodeId'))?.job;
            return job && { textParts: [LOG_HEADER, job.log] };
        },
        [`GET ${BUILD_PATH}/restart/api/json`]: defineBuildRoute(({ jobs }) => ({
            json: { restartableStages: jobs.map(({ name }) => name) },
        })),
        [`POST ${BUILD_PATH}/restart/restartPipeline`]: defineBuildRoute((pipeline, { url }) => {
            const hasStage = pipeline.jobs.some(({ name }) => name === url.searchParams.get('stageName'));
            if (hasStage) {
                project.repeatPipeline(pipeline);
            }
            return { json: { status: 'ok', data: { success: String(hasStage) } } };
        }),
        [`POST ${BUILD_PATH}/replay/rebuild`]: defineBuildRoute((pipeline) => {
            project.repeatPipeline(pipeline);
            return { status: 302, headers: { location: '../..' } };
        }),
        [`POST ${BUILD_PATH}/input/\\w+/proceed(?:Empty)?`]: ({ url }) => {
            const job = project.findJob(/Input(\d+)/.exec(url.pathname)?.[1])?.job;
            if (job?.status !== 'waiting' || !job.canApprove) {
                return { status: 400, headers: { 'content-type': 'text/html' }, textParts: ['<h1>Error</h1>'] };
            }
            project.startJob(job);
            return {};
        },
    };
}

export const jenkinsApi: FakeCiApi = {
    projectName: 'warehouse/main',
    authorization: `Basic ${Buffer.from(`${FAKE_CI_USER}:${FAKE_CI_TOKEN}`).toString('base64')}`,
    createRoutes,
};
