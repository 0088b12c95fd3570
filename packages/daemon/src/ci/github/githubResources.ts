import type { ApprovalGate, CiUnavailableReason, Job, Pipeline } from '@sidedesk/protocol';
import { z } from 'zod';
import { getDurationMs, type MappedStatus, mapStatus, type StatusTable } from '../ciProvider';
import { isoTimeSchema } from '../http/requestHelpers';

const RERUN_LIFETIME_MS = 30 * 24 * 60 * 60_000;

const STATUSES: StatusTable = {
    queued: ['queued', 'requested', 'pending', 'waiting'],
    running: ['in_progress'],
    awaiting_approval: ['action_required'],
    success: ['success', 'neutral'],
    failed: ['failure', 'timed_out', 'startup_failure'],
    cancelled: ['cancelled', 'stale'],
    skipped: ['skipped'],
};

const stateSchema = z.object({ status: z.string().nullable(), conclusion: z.string().nullable() });

export const runSchema = stateSchema.extend({
    id: z.number(),
    name: z.string().nullish(),
    display_title: z.string().nullish(),
    run_number: z.number(),
    head_branch: z.string().nullable(),
    head_sha: z.string(),
    created_at: isoTimeSchema,
    html_url: z.string(),
});
export type GitHubRun = z.infer<typeof runSchema>;

export const jobSchema = stateSchema.extend({
    id: z.number(),
    name: z.string(),
    started_at: isoTimeSchema.nullish(),
    completed_at: isoTimeSchema.nullish(),
    steps: z.array(stateSchema.extend({ name: z.string() })).default([]),
});
export type GitHubJob = z.infer<typeof jobSchema>;

export const pendingDeploymentSchema = z.object({
    environment: z.object({ id: z.number(), name: z.string() }),
    current_user_can_approve: z.boolean(),
    reviewers: z.array(z.unknown()),
});

/** `waiting` also stands for a wait timer, so it needs approval only when the run has a gate. */
function getStatus({ status, conclusion }: z.infer<typeof stateSchema>, gates: ApprovalGate[]): MappedStatus {
    if (status === 'waiting' && gates.length > 0) {
        return { status: 'awaiting_approval', rawStatus: status };
    }
    return mapStatus(STATUSES, (status === 'completed' ? conclusion : status) ?? 'none');
}

export function toPipeline(run: GitHubRun, gates: ApprovalGate[]): Pipeline {
    return {
        id: String(run.id),
        name: [...new Set([run.name, run.display_title])].filter(Boolean).join(': '),
        number: String(run.run_number),
        ...getStatus(run, gates),
        branch: run.head_branch,
        commit: run.head_sha,
        createdAt: run.created_at,
        webUrl: run.html_url,
    };
}

export function getRerunUnavailableReason(run: GitHubRun, now: number): CiUnavailableReason | null {
    if (run.status !== 'completed') {
        return 'pipeline_active';
    }
    return now - run.created_at > RERUN_LIFETIME_MS ? 'expired' : null;
}

export function toJob(job: GitHubJob, gates: ApprovalGate[], rerun: Job['rerun']): Job {
    const { status, rawStatus } = getStatus(job, gates);
    return {
        id: String(job.id),
        name: job.name,
        status,
        rawStatus,
        environment: null,
        durationMs: getDurationMs(job.started_at, job.completed_at),
        hasLog: status !== 'skipped',
        steps: job.steps.map((step) => ({ name: step.name, status: getStatus(step, []).status })),
        rerun: status === 'failed' ? rerun : null,
    };
}

export function toDeploymentGate(label: string, deployment: z.infer<typeof pendingDeploymentSchema>): ApprovalGate {
    return {
        id: String(deployment.environment.id),
        label,
        environment: deployment.environment.name,
        parameters: [],
        unavailableReason: deployment.current_user_can_approve ? null : 'not_approver',
    };
}

/** Approving a fork's pull request executes a contributor's code, so it is never offered as a deploy. */
export function toForkGate(run: GitHubRun): ApprovalGate {
    return {
        id: 'fork',
        label: run.display_title ?? run.head_sha,
        environment: null,
        parameters: [],
        unavailableReason: 'fork_pull_request',
    };
}
