import type { GateApproval, JobReference, MethodResult, PipelineDetail, PipelineReference } from '@sidedesk/protocol';
import { z } from 'zod';
import { type CiProvider, hasEnded, type LogDownload, mapStatus, PIPELINE_PAGE_SIZE } from '../ciProvider';
import type { ConnectionSettings } from '../connectionSettings';
import { CiHttpClient, type HttpEnvironment } from '../http/CiHttpClient';
import { ignoreErrors } from '../http/httpErrors';
import { appendQuery, listAllPages } from '../http/requestHelpers';
import {
    deploymentSchema,
    findDeployment,
    type GitLabDeployment,
    type GitLabJob,
    type GitLabPipeline,
    jobSchema,
    pipelineSchema,
    STATUSES,
    toGate,
    toJob,
    toPipeline,
} from './gitlabResources';

const LOG_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z [\da-f]{2}[OE][ +]/;
const SECTION_MARKER_PATTERN = /section_(?:start|end):\d+:[\w.-]+(?:\[[\w=,]*\])?\r/g;

/** A POST needs the numeric id, because the path of a moved project redirects. */
function getProjectPath(pathOrId: string | number): string {
    return `/projects/${encodeURIComponent(pathOrId)}`;
}

function getPipelinePath({ project, pipelineId }: PipelineReference): string {
    return `${getProjectPath(project)}/pipelines/${pipelineId}`;
}

export class GitLabProvider implements CiProvider {
    private readonly http: CiHttpClient;

    constructor({ address, token }: ConnectionSettings, environment: HttpEnvironment) {
        // Not PRIVATE-TOKEN, which `fetch` would forward at a cross-origin redirect.
        this.http = new CiHttpClient(`${address}/api/v4`, { authorization: `Bearer ${token}` }, environment);
    }

    async getAccountName(): Promise<string> {
        return (await this.http.getJson('/user', z.object({ username: z.string() }))).username;
    }

    async listPipelines(project: string, pageIndex: number): Promise<MethodResult<'ci.pipelines'>> {
        const query = { page: pageIndex + 1, per_page: PIPELINE_PAGE_SIZE };
        const path = appendQuery(`${getProjectPath(project)}/pipelines`, query);
        const pipelines = await this.http.getJson(path, z.array(pipelineSchema));
        return { pipelines: pipelines.map(toPipeline), hasNextPage: pipelines.length === PIPELINE_PAGE_SIZE };
    }

    /** Gates come from the jobs, because an optional manual job does not change the pipeline's status. */
    async getPipeline(reference: PipelineReference): Promise<PipelineDetail> {
        const pipelinePath = getPipelinePath(reference);
        const [pipeline, scriptJobs, triggerJobs] = await Promise.all([
            this.http.getJson(pipelinePath, pipelineSchema),
            this.listJobs(`${pipelinePath}/jobs`),
            this.listTriggerJobs(pipelinePath),
        ]);
        const jobs = [...scriptJobs, ...triggerJobs].sort((first, second) => first.id - second.id);
        const manualJobs = jobs.filter(({ status }) => status === 'manual');
        const deploymentLists = await Promise.all([
            manualJobs.length > 0 ? this.listDeployments(pipeline, 'blocked') : [],
            jobs.some(({ status }) => status === 'failed') ? this.listDeployments(pipeline, 'failed') : [],
        ]);
        const deployments = deploymentLists.flat();
        return {
            pipeline: toPipeline(pipeline),
            jobs: jobs.map((job) => toJob(job, deployments)),
            gates: manualJobs.map((job) => toGate(job, deployments)),
        };
    }

    async downloadLog({ project, jobId }: JobReference): Promise<LogDownload | undefined> {
        const jobPath = `${getProjectPath(project)}/jobs/${jobId}`;
        const job = await this.http.getJson(jobPath, jobSchema);
        const isComplete = hasEnded(mapStatus(STATUSES, job.status).status);
        if (!isComplete && !job.started_at) {
            return undefined;
        }
        return { ...(await this.http.startDownload(`${jobPath}/trace`)), isComplete };
    }

    normalizeLogLine(line: string): string {
        return line.replace(LOG_TIMESTAMP_PATTERN, '').replace(SECTION_MARKER_PATTERN, '');
    }

    async rerunJob(reference: JobReference): Promise<MethodResult<'ci.rerun'>> {
        const pipeline = await this.http.getJson(getPipelinePath(reference), pipelineSchema);
        await this.http.sendPost(`${getProjectPath(pipeline.project_id)}/jobs/${reference.jobId}/retry`);
        return { pipelineId: reference.pipelineId };
    }

    /** Approving a protected deployment does not start its job, so the job is played after the last approval. */
    async approveGate(approval: GateApproval): Promise<MethodResult<'ci.approve'>> {
        const pipeline = await this.http.getJson(getPipelinePath(approval), pipelineSchema);
        const projectPath = getProjectPath(pipeline.project_id);
        const deployment = findDeployment(await this.listDeployments(pipeline, 'blocked'), Number(approval.gateId));
        if (deployment && !(await this.approveDeployment(`${projectPath}/deployments/${deployment.id}`))) {
            return { isReleased: false };
        }
        // Playing a job that has already run would deploy again.
        const { gates } = await this.getPipeline(approval);
        if (gates.some(({ id }) => id === approval.gateId)) {
            await this.http.sendPost(`${projectPath}/jobs/${approval.gateId}/play`);
        }
        return { isReleased: true };
    }

    /** Resolves with whether the deployment now has every approval that it requires. */
    private async approveDeployment(deploymentPath: string): Promise<boolean> {
        const isApproved = async (): Promise<boolean> =>
            (await this.http.getJson(deploymentPath, deploymentSchema)).pending_approval_count === 0;
        if (await isApproved()) {
            return true;
        }
        await this.http.sendPost(`${deploymentPath}/approval`, { body: { status: 'approved' } });
        return isApproved();
    }

    private listJobs(path: string): Promise<GitLabJob[]> {
        return listAllPages(path, (pagePath) => this.http.getJson(pagePath, z.array(jobSchema)));
    }

    /** GitLab 19.2 renamed `bridges` to `trigger_jobs`. */
    private async listTriggerJobs(pipelinePath: string): Promise<GitLabJob[]> {
        const jobs = await ignoreErrors(this.listJobs(`${pipelinePath}/trigger_jobs`), 'ci_not_found');
        return jobs ?? this.listJobs(`${pipelinePath}/bridges`);
    }

    /** A project that has environments turned off answers 403. */
    private async listDeployments(pipeline: GitLabPipeline, status: string): Promise<GitLabDeployment[]> {
        const path = appendQuery(`${getProjectPath(pipeline.project_id)}/deployments`, {
            status,
            updated_after: new Date(pipeline.created_at).toISOString(),
            order_by: 'updated_at',
            per_page: 100,
        });
        return (await ignoreErrors(this.http.getJson(path, z.array(deploymentSchema)), 'ci_forbidden')) ?? [];
    }
}
