import type {
    ApprovalGate,
    GateApproval,
    JobReference,
    MethodResult,
    PipelineDetail,
    PipelineReference,
} from '@sidedesk/protocol';
import { z } from 'zod';
import { type CiProvider, type LogDownload, PIPELINE_PAGE_SIZE } from '../ciProvider';
import type { ConnectionSettings } from '../connectionSettings';
import { CiHttpClient, type HttpEnvironment } from '../http/CiHttpClient';
import { appendQuery, listAllPages } from '../http/requestHelpers';
import { type AnsiStyle, applyAnsiStyle } from '../logs/ansiStyles';
import {
    getRerunUnavailableReason,
    type GitHubJob,
    type GitHubRun,
    jobSchema,
    pendingDeploymentSchema,
    runSchema,
    toDeploymentGate,
    toForkGate,
    toJob,
    toPipeline,
} from './githubResources';

const API_VERSION = '2022-11-28';
const LOG_PREFIX_PATTERN = /^\uFEFF?(?:\d{4}-\d\d-\d\dT[\d:.]+Z ?)?(?:##\[(\w+)\])?/;
const MARKER_STYLES = new Map<string, AnsiStyle>([
    ['group', 'bold'],
    ['error', 'red'],
    ['warning', 'yellow'],
    ['command', 'blue'],
]);

const runListSchema = z.object({ total_count: z.number(), workflow_runs: z.array(runSchema) });
const jobListSchema = z.object({ jobs: z.array(jobSchema) }).transform(({ jobs }) => jobs);

export function getGitHubApiUrl(address: string): string {
    const { hostname } = new URL(address);
    return hostname === 'github.com' || hostname.endsWith('.ghe.com') ? `https://api.${hostname}` : `${address}/api/v3`;
}

function getActionsPath(project: string): string {
    return `/repos/${project.split('/').map(encodeURIComponent).join('/')}/actions`;
}

export class GitHubProvider implements CiProvider {
    private readonly http: CiHttpClient;

    constructor(
        { address, token }: ConnectionSettings,
        private readonly environment: HttpEnvironment,
    ) {
        const headers = { authorization: `Bearer ${token}`, 'x-github-api-version': API_VERSION };
        this.http = new CiHttpClient(getGitHubApiUrl(address), headers, environment);
    }

    async getAccountName(): Promise<string> {
        return (await this.http.getJson('/user', z.object({ login: z.string() }))).login;
    }

    async listPipelines(project: string, pageIndex: number): Promise<MethodResult<'ci.pipelines'>> {
        const page = pageIndex + 1;
        const path = appendQuery(`${getActionsPath(project)}/runs`, { page, per_page: PIPELINE_PAGE_SIZE });
        const { workflow_runs: runs, total_count: runCount } = await this.http.getJson(path, runListSchema);
        return {
            pipelines: await Promise.all(runs.map(async (run) => toPipeline(run, await this.listGates(project, run)))),
            hasNextPage: page * PIPELINE_PAGE_SIZE < runCount,
        };
    }

    async getPipeline({ project, pipelineId }: PipelineReference): Promise<PipelineDetail> {
        const runPath = `${getActionsPath(project)}/runs/${pipelineId}`;
        const [run, jobs] = await Promise.all([
            this.http.getJson(runPath, runSchema),
            listAllPages(`${runPath}/jobs`, (path) => this.http.getJson(path, jobListSchema)),
        ]);
        const gates = await this.listGates(project, run, jobs);
        const unavailableReason = getRerunUnavailableReason(run, this.environment.getTime());
        return {
            pipeline: toPipeline(run, gates),
            jobs: jobs.map((job) => toJob(job, gates, { scope: 'job', unavailableReason })),
            gates,
        };
    }

    /** GitHub serves a job's log only after the job has ended. */
    async downloadLog({ project, jobId }: JobReference): Promise<LogDownload | undefined> {
        const jobPath = `${getActionsPath(project)}/jobs/${jobId}`;
        const { status } = await this.http.getJson(jobPath, jobSchema);
        if (status !== 'completed') {
            return undefined;
        }
        return { ...(await this.http.startDownload(`${jobPath}/logs`)), isComplete: true };
    }

    normalizeLogLine(line: string): string | undefined {
        const [prefix = '', marker = ''] = LOG_PREFIX_PATTERN.exec(line) ?? [];
        return marker === 'endgroup' ? undefined : applyAnsiStyle(MARKER_STYLES.get(marker), line.slice(prefix.length));
    }

    async rerunJob({ project, pipelineId, jobId }: JobReference): Promise<MethodResult<'ci.rerun'>> {
        await this.http.sendPost(`${getActionsPath(project)}/jobs/${jobId}/rerun`);
        return { pipelineId };
    }

    async approveGate({ project, pipelineId, gateId }: GateApproval): Promise<MethodResult<'ci.approve'>> {
        await this.http.sendPost(`${getActionsPath(project)}/runs/${pipelineId}/pending_deployments`, {
            body: { environment_ids: [Number(gateId)], state: 'approved', comment: 'Approved in Sidedesk' },
        });
        return { isReleased: true };
    }

    /** A job can wait at a gate while others keep the run `in_progress`. */
    private async listGates(project: string, run: GitHubRun, jobs: GitHubJob[] = []): Promise<ApprovalGate[]> {
        if (run.conclusion === 'action_required') {
            return [toForkGate(run)];
        }
        const waitingJobNames = jobs.filter(({ status }) => status === 'waiting').map(({ name }) => name);
        if (run.status !== 'waiting' && waitingJobNames.length === 0) {
            return [];
        }
        const path = `${getActionsPath(project)}/runs/${run.id}/pending_deployments`;
        const deployments = await this.http.getJson(path, z.array(pendingDeploymentSchema));
        // GitHub does not report which job waits for which environment.
        const canNameJobs = deployments.length === 1 && waitingJobNames.length > 0;
        const label = canNameJobs ? waitingJobNames.join(', ') : toPipeline(run, []).name;
        return deployments
            .filter(({ reviewers }) => reviewers.length > 0)
            .map((deployment) => toDeploymentGate(label, deployment));
    }
}
