import {
    type GateApproval,
    type JobReference,
    type MethodParams,
    type MethodResult,
    type Pipeline,
    type PipelineDetail,
    type PipelineReference,
    ProtocolError,
} from '@sidedesk/protocol';
import { z } from 'zod';
import { type CiProvider, hasEnded, type LogDownload, PIPELINE_PAGE_SIZE } from '../ciProvider';
import type { ConnectionSettings } from '../connectionSettings';
import { CiHttpClient, type HttpEnvironment } from '../http/CiHttpClient';
import { ignoreErrors } from '../http/httpErrors';
import { appendQuery } from '../http/requestHelpers';
import {
    BUILD_DETAIL_TREE,
    BUILD_JOB_ID,
    BUILD_SUMMARY_TREE,
    buildSchema,
    isPipelineBuild,
    type JenkinsBuild,
    listGates,
    listParameters,
    toBuildJob,
    toPipeline,
    toQueuedPipeline,
} from './jenkinsBuilds';
import { createInputForm } from './jenkinsInputs';
import { type JenkinsStage, listStages, toStageJob } from './jenkinsStages';

// eslint-disable-next-line no-control-regex -- A console note is delimited by escape sequences.
const CONSOLE_NOTE_PATTERN = /\x1b\[8mha:[^\x1b]*\x1b\[0m/g;

/** A folder or multibranch project has `jobs` instead of `builds`. */
const jobSchema = z.object({
    builds: z.array(buildSchema).optional(),
    nextBuildNumber: z.number().optional(),
    queueItem: z.object({ inQueueSince: z.number() }).nullish(),
    jobs: z.array(z.object({ name: z.string() })).default([]),
    _class: z.string(),
});
const restartActionSchema = z.object({ restartableStages: z.array(z.string()) });
const restartResultSchema = z.object({ data: z.object({ success: z.coerce.string() }) });

function getJobPath(project: string): string {
    return `/job/${project.split('/').map(encodeURIComponent).join('/job/')}`;
}

function getBuildPath({ project, pipelineId }: PipelineReference): string {
    return `${getJobPath(project)}/${pipelineId}`;
}

export class JenkinsProvider implements CiProvider {
    private readonly http: CiHttpClient;

    constructor({ address, userName, token }: ConnectionSettings, environment: HttpEnvironment) {
        const authorization = `Basic ${Buffer.from(`${userName}:${token}`).toString('base64')}`;
        this.http = new CiHttpClient(address, { authorization }, environment);
    }

    async getAccountName(): Promise<string> {
        return (await this.http.getJson('/me/api/json?tree=id', z.object({ id: z.string() }))).id;
    }

    async listPipelines(project: string, pageIndex: number): Promise<MethodResult<'ci.pipelines'>> {
        const startIndex = pageIndex * PIPELINE_PAGE_SIZE;
        // One build more than a page shows whether another page follows.
        const range = `{${startIndex},${startIndex + PIPELINE_PAGE_SIZE + 1}}`;
        const tree = `nextBuildNumber,queueItem[inQueueSince],jobs[name]{0,10},builds[${BUILD_SUMMARY_TREE}]${range}`;
        const job = await this.http.getJson(appendQuery(`${getJobPath(project)}/api/json`, { tree }), jobSchema);
        if (!job.builds) {
            const childNames = job.jobs.map(({ name }) => `${project}/${name}`).join(', ');
            throw new ProtocolError('ci_not_found', `${project} is a folder, not a job. It contains: ${childNames}`);
        }
        const jobUrl = this.http.baseUrl + getJobPath(project);
        const pipelines = job.builds.slice(0, PIPELINE_PAGE_SIZE).map((build) => toPipeline(build, project, jobUrl));
        if (pageIndex === 0 && job.queueItem) {
            pipelines.unshift(
                toQueuedPipeline(String(job.nextBuildNumber), job.queueItem.inQueueSince, project, jobUrl),
            );
        }
        return { pipelines, hasNextPage: job.builds.length > PIPELINE_PAGE_SIZE };
    }

    async getPipeline(reference: PipelineReference): Promise<PipelineDetail> {
        const { project } = reference;
        const build = await ignoreErrors(this.getBuild(reference), 'ci_not_found');
        if (!build) {
            return { pipeline: await this.getQueuedPipeline(reference), jobs: [], gates: [] };
        }
        const stages = isPipelineBuild(build) ? await listStages(this.http, getBuildPath(reference)) : [];
        const hasFailedStage = stages.some(({ status }) => status === 'failed');
        const restartableNames = hasFailedStage ? await this.listRestartableNames(reference) : [];
        const buildJob = toBuildJob(build, project);
        return {
            pipeline: toPipeline(build, project, this.http.baseUrl + getJobPath(project)),
            jobs: [...stages.map((stage) => toStageJob(stage, buildJob, restartableNames)), buildJob],
            gates: listGates(build),
        };
    }

    async downloadLog(reference: JobReference, resumeOffset = 0): Promise<LogDownload | undefined> {
        const stage = reference.jobId === BUILD_JOB_ID ? undefined : await this.getStage(reference);
        if (stage?.status === 'queued') {
            return undefined;
        }
        if (stage?.logPath) {
            return { ...(await this.http.startDownload(stage.logPath)), isComplete: hasEnded(stage.status) };
        }
        const path = `${getBuildPath(reference)}/logText/progressiveText?start=${resumeOffset}`;
        const download = await this.http.startDownload(path);
        const textSize = Number(download.headers.get('x-text-size'));
        return {
            ...download,
            isComplete: !download.headers.has('x-more-data'),
            resumeOffset: textSize,
            // For an offset past the end, Jenkins starts again at 0.
            isResumed: resumeOffset > 0 && textSize >= resumeOffset,
        };
    }

    normalizeLogLine(line: string): string {
        return line.replace(CONSOLE_NOTE_PATTERN, '');
    }

    /** The new build gets its number only when it leaves the queue. */
    async rerunJob(request: MethodParams<'ci.rerun'>): Promise<MethodResult<'ci.rerun'>> {
        await (request.scope === 'stage' ? this.restartStage(request) : this.repeatBuild(request));
        return { pipelineId: null };
    }

    async approveGate(approval: GateApproval): Promise<MethodResult<'ci.approve'>> {
        const inputPath = `${getBuildPath(approval)}/input/${encodeURIComponent(approval.gateId)}`;
        if (Object.keys(approval.parameterValues).length === 0) {
            await this.http.sendPost(`${inputPath}/proceedEmpty`);
        } else {
            await this.http.sendPost(`${inputPath}/proceed`, { body: createInputForm(approval.parameterValues) });
        }
        return { isReleased: true };
    }

    private getBuild(reference: PipelineReference): Promise<JenkinsBuild> {
        const path = appendQuery(`${getBuildPath(reference)}/api/json`, { tree: BUILD_DETAIL_TREE });
        return this.http.getJson(path, buildSchema);
    }

    private async getQueuedPipeline({ project, pipelineId }: PipelineReference): Promise<Pipeline> {
        const pipeline = (await this.listPipelines(project, 0)).pipelines.find(({ id }) => id === pipelineId);
        if (!pipeline) {
            throw new ProtocolError('ci_not_found', `Job "${project}" has no build ${pipelineId}`);
        }
        return pipeline;
    }

    private async getStage(reference: JobReference): Promise<JenkinsStage> {
        const stage = (await listStages(this.http, getBuildPath(reference))).find(({ id }) => id === reference.jobId);
        if (!stage) {
            throw new ProtocolError('ci_not_found', `Build ${reference.pipelineId} has no stage ${reference.jobId}`);
        }
        return stage;
    }

    private async listRestartableNames(reference: PipelineReference): Promise<string[]> {
        const request = this.http.getJson(`${getBuildPath(reference)}/restart/api/json`, restartActionSchema);
        return (await ignoreErrors(request, 'ci_not_found'))?.restartableStages ?? [];
    }

    private async restartStage(reference: JobReference): Promise<void> {
        const [stageName = ''] = (await this.getStage(reference)).namePath;
        const path = appendQuery(`${getBuildPath(reference)}/restart/restartPipeline`, { stageName });
        const { data } = await this.http.sendPost(path, { schema: restartResultSchema });
        // A refusal has status 200.
        if (data.success !== 'true') {
            throw new ProtocolError('ci_refused', `Jenkins refused to restart stage "${stageName}"`);
        }
    }

    private async repeatBuild(reference: PipelineReference): Promise<void> {
        const build = await this.getBuild(reference);
        if (isPipelineBuild(build)) {
            await this.http.sendPost(`${getBuildPath(reference)}/replay/rebuild`, { isRedirectExpected: true });
            return;
        }
        const body = new URLSearchParams();
        listParameters(build).forEach(({ name, value }) => body.append(name, String(value)));
        const action = body.size > 0 ? 'buildWithParameters' : 'build';
        await this.http.sendPost(`${getJobPath(reference.project)}/${action}`, { body, isRedirectExpected: true });
    }
}
