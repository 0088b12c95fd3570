import type { ApprovalGate, Job, Pipeline } from '@sidedesk/protocol';
import { z } from 'zod';
import { getDurationMs, mapStatus, type StatusTable } from '../ciProvider';
import { isoTimeSchema } from '../http/requestHelpers';

export const STATUSES: StatusTable = {
    queued: ['created', 'waiting_for_resource', 'preparing', 'pending', 'scheduled'],
    running: ['running', 'waiting_for_callback', 'canceling'],
    awaiting_approval: ['manual'],
    success: ['success'],
    failed: ['failed'],
    cancelled: ['canceled'],
    skipped: ['skipped'],
};

export const pipelineSchema = z.object({
    id: z.number(),
    project_id: z.number(),
    name: z.string().nullish(),
    status: z.string(),
    ref: z.string(),
    sha: z.string(),
    created_at: isoTimeSchema,
    web_url: z.string(),
});
export type GitLabPipeline = z.infer<typeof pipelineSchema>;

export const jobSchema = z.object({
    id: z.number(),
    name: z.string(),
    status: z.string(),
    archived: z.boolean().optional(),
    started_at: isoTimeSchema.nullish(),
    finished_at: isoTimeSchema.nullish(),
    /** Present, though possibly null, only on a trigger job. */
    downstream_pipeline: z.object({}).nullish(),
});
export type GitLabJob = z.infer<typeof jobSchema>;

export const deploymentSchema = z.object({
    id: z.number(),
    environment: z.object({ name: z.string() }),
    deployable: z.object({ id: z.number() }).nullish(),
    /** Only in a single deployment's response, and only with GitLab Premium. */
    pending_approval_count: z.number().default(0),
});
export type GitLabDeployment = z.infer<typeof deploymentSchema>;

export function findDeployment(deployments: GitLabDeployment[], jobId: number): GitLabDeployment | undefined {
    return deployments.find(({ deployable }) => deployable?.id === jobId);
}

export function toPipeline(pipeline: GitLabPipeline): Pipeline {
    return {
        id: String(pipeline.id),
        name: pipeline.name ?? pipeline.ref,
        number: String(pipeline.id),
        ...mapStatus(STATUSES, pipeline.status),
        branch: pipeline.ref,
        commit: pipeline.sha,
        createdAt: pipeline.created_at,
        webUrl: pipeline.web_url,
    };
}

export function toJob(job: GitLabJob, deployments: GitLabDeployment[]): Job {
    return {
        id: String(job.id),
        name: job.name,
        ...mapStatus(STATUSES, job.status),
        environment: findDeployment(deployments, job.id)?.environment.name ?? null,
        durationMs: getDurationMs(job.started_at, job.finished_at),
        hasLog: job.downstream_pipeline === undefined && job.status !== 'skipped',
        steps: [],
        rerun: job.status === 'failed' ? { scope: 'job', unavailableReason: job.archived ? 'expired' : null } : null,
    };
}

export function toGate(job: GitLabJob, deployments: GitLabDeployment[]): ApprovalGate {
    const { id, name, environment } = toJob(job, deployments);
    return { id, label: name, environment, parameters: [], unavailableReason: job.archived ? 'expired' : null };
}
