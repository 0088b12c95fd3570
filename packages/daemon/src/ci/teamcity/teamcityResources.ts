import type { ApprovalGate, Job, Pipeline } from '@sidedesk/protocol';
import { z } from 'zod';
import { getDurationMs, type MappedStatus, mapStatus, type StatusTable } from '../ciProvider';

/** Without `status`, TeamCity reports `canBeApprovedByCurrentUser` as false. */
export const BUILD_SUMMARY_FIELDS = [
    'id,number,state,status,branchName,webUrl,queuedDate,startDate,finishDate,failedToStart,canceledInfo(timestamp)',
    'buildType(id,name,type),approvalInfo(status,canBeApprovedByCurrentUser)',
    'revisions(revision(version,vcsBranchName,vcs-root-instance(vcs-root-id)))',
].join(',');
export const BUILD_DETAIL_FIELDS = `${BUILD_SUMMARY_FIELDS},properties(property(name,value,inherited))`;

const STATUSES: StatusTable = {
    queued: ['queued', 'approved'],
    running: ['running'],
    awaiting_approval: ['waitingForApproval'],
    success: ['SUCCESS'],
    failed: ['FAILURE', 'ERROR', 'failedToStart'],
    cancelled: ['canceled', 'timedOut', 'UNKNOWN'],
};

/** A time such as `20270108T034200+0000`, as milliseconds since the Unix epoch. */
const timeSchema = z
    .string()
    .transform((text) => Date.parse(text.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\d[+-]\d\d)/, '$1-$2-$3:$4:$5:')))
    .pipe(z.number());

const revisionSchema = z.object({
    version: z.string(),
    vcsBranchName: z.string().optional(),
    'vcs-root-instance': z.object({ 'vcs-root-id': z.string() }).optional(),
});

/** A password has no `value`. */
const propertySchema = z.object({ name: z.string(), value: z.string().optional(), inherited: z.boolean().optional() });

export const approvalSchema = z.object({ status: z.string(), canBeApprovedByCurrentUser: z.boolean().optional() });

export const buildSchema = z.object({
    id: z.number(),
    number: z.string().optional(),
    state: z.string(),
    status: z.string().optional(),
    branchName: z.string().optional(),
    webUrl: z.string(),
    queuedDate: timeSchema,
    startDate: timeSchema.optional(),
    finishDate: timeSchema.optional(),
    failedToStart: z.boolean().optional(),
    canceledInfo: z.object({}).optional(),
    buildType: z.object({ id: z.string(), name: z.string(), type: z.string().optional() }),
    approvalInfo: approvalSchema.optional(),
    revisions: z.object({ revision: z.array(revisionSchema).default([]) }).optional(),
    properties: z.object({ property: z.array(propertySchema).default([]) }).optional(),
});
export type TeamCityBuild = z.infer<typeof buildSchema>;

/** A running build reports an intermediate `status`, so it counts only after the end. */
function getRawStatus({ state, status, approvalInfo, canceledInfo, failedToStart }: TeamCityBuild): string {
    if (state === 'queued') {
        return approvalInfo?.status ?? state;
    }
    if (state !== 'finished') {
        return state;
    }
    if (canceledInfo) {
        return 'canceled';
    }
    return failedToStart ? 'failedToStart' : (status ?? state);
}

export function getStatus(build: TeamCityBuild): MappedStatus {
    return mapStatus(STATUSES, getRawStatus(build));
}

/** TeamCity has no environments; a build configuration of type `deployment` stands for one. */
function getEnvironment({ buildType }: TeamCityBuild): string | null {
    return buildType.type === 'deployment' ? buildType.name : null;
}

export function listCustomProperties(build: TeamCityBuild): z.infer<typeof propertySchema>[] {
    return build.properties?.property.filter(({ inherited }) => !inherited) ?? [];
}

export function toPipeline(build: TeamCityBuild): Pipeline {
    const revision = build.revisions?.revision[0];
    return {
        id: String(build.id),
        name: build.buildType.name,
        number: build.number ?? null,
        ...getStatus(build),
        branch: build.branchName ?? revision?.vcsBranchName?.replace(/^refs\/heads\//, '') ?? null,
        commit: revision?.version ?? null,
        createdAt: build.queuedDate,
        webUrl: build.webUrl,
    };
}

/** A rerun queues the last build of the chain, for which TeamCity builds the failed dependencies again. */
function getRerun(lastBuild: TeamCityBuild): Job['rerun'] {
    const scope = lastBuild.revisions?.revision.length ? 'pipeline' : 'branch';
    if (lastBuild.state !== 'finished') {
        return { scope, unavailableReason: 'pipeline_active' };
    }
    const hasHiddenValue = listCustomProperties(lastBuild).some(({ value }) => value === undefined);
    return { scope, unavailableReason: hasHiddenValue ? 'needs_parameters' : null };
}

export function toJob(build: TeamCityBuild, lastBuild: TeamCityBuild): Job {
    const { status, rawStatus } = getStatus(build);
    return {
        id: String(build.id),
        name: build.buildType.name,
        status,
        rawStatus,
        environment: getEnvironment(build),
        durationMs: getDurationMs(build.startDate, build.finishDate),
        hasLog: true,
        steps: [],
        rerun: status === 'failed' ? getRerun(lastBuild) : null,
    };
}

export function toGate(build: TeamCityBuild): ApprovalGate {
    return {
        id: String(build.id),
        label: build.buildType.name,
        environment: getEnvironment(build),
        parameters: [],
        unavailableReason: build.approvalInfo?.canBeApprovedByCurrentUser ? null : 'not_approver',
    };
}
