import type { ApprovalGate, Job, Pipeline } from '@sidedesk/protocol';
import { z } from 'zod';
import { type MappedStatus, mapStatus, type StatusTable } from '../ciProvider';
import {
    INPUT_TREE,
    inputExecutionSchema,
    isEnvironmentParameter,
    parameterValueSchema,
    toGate,
} from './jenkinsInputs';

/** The id of the job that stands for the whole build. A stage's id is numeric. */
export const BUILD_JOB_ID = 'build';

const BUILD_FIELDS = 'number,result,building,timestamp,duration,changeSets[items[msg]]';
const ACTION_FIELDS = 'waitingForInput,lastBuiltRevision[SHA1,branch[name]],revision[hash,pullHash,head[name]]';
export const BUILD_SUMMARY_TREE = `${BUILD_FIELDS},actions[${ACTION_FIELDS}]`;
export const BUILD_DETAIL_TREE = `${BUILD_FIELDS},actions[${ACTION_FIELDS},parameters[name,value],${INPUT_TREE}]`;

const RESULTS: StatusTable = {
    success: ['SUCCESS'],
    failed: ['FAILURE', 'UNSTABLE'],
    cancelled: ['ABORTED'],
    skipped: ['NOT_BUILT'],
};

const namedSchema = z.object({ name: z.string() });

/** Any plugin can add an action, and may use one of these field names for another type. */
function defineActionField<Value>(schema: z.ZodType<Value>): z.ZodCatch<z.ZodOptional<z.ZodType<Value>>> {
    return schema.optional().catch(undefined);
}

const actionSchema = z.object({
    waitingForInput: defineActionField(z.boolean()),
    /** One for each checkout, those of shared libraries included. */
    lastBuiltRevision: defineActionField(z.object({ SHA1: z.string(), branch: z.array(namedSchema) })),
    /** The revision to which a multibranch build is pinned. */
    revision: defineActionField(z.object({ hash: z.string(), pullHash: z.string(), head: namedSchema }).partial()),
    parameters: defineActionField(z.array(namedSchema.extend({ value: parameterValueSchema }))),
    executions: defineActionField(z.array(inputExecutionSchema)),
});
type BuildAction = z.infer<typeof actionSchema>;

export const buildSchema = z.object({
    _class: z.string(),
    number: z.number(),
    result: z.string().nullable(),
    building: z.boolean(),
    timestamp: z.number(),
    duration: z.number(),
    changeSets: z.array(z.object({ items: z.array(z.object({ msg: z.string().nullish() })) })).default([]),
    actions: z.array(actionSchema.nullable()),
});
export type JenkinsBuild = z.infer<typeof buildSchema>;

/** Takes the last value, because shared libraries are checked out before the project. */
function findActionField<Name extends keyof BuildAction>(
    build: JenkinsBuild,
    name: Name,
): BuildAction[Name] | undefined {
    return build.actions.findLast((action) => action?.[name] !== undefined)?.[name];
}

export function listParameters(build: JenkinsBuild): NonNullable<BuildAction['parameters']> {
    return findActionField(build, 'parameters') ?? [];
}

export function isPipelineBuild(build: JenkinsBuild): boolean {
    return build._class.endsWith('.WorkflowRun');
}

function getEnvironment(build: JenkinsBuild): string | null {
    const parameter = listParameters(build).find(({ name }) => isEnvironmentParameter(name));
    return parameter?.value?.toString() ?? null;
}

/** A running build reports intermediate results, so `result` counts only after the end. */
function getStatus(build: JenkinsBuild): MappedStatus {
    if (!build.building) {
        return mapStatus(RESULTS, build.result ?? 'none');
    }
    return {
        status: findActionField(build, 'waitingForInput') ? 'awaiting_approval' : 'running',
        rawStatus: 'building',
    };
}

export function toPipeline(build: JenkinsBuild, project: string, jobUrl: string): Pipeline {
    const revision = findActionField(build, 'revision');
    const checkout = findActionField(build, 'lastBuiltRevision');
    const checkoutBranch = checkout?.branch[0]?.name.replace(/^(?:refs\/remotes\/)?origin\//, '');
    return {
        id: String(build.number),
        name: build.changeSets.at(-1)?.items.at(-1)?.msg ?? project,
        number: String(build.number),
        ...getStatus(build),
        branch: revision?.head?.name ?? checkoutBranch ?? null,
        commit: revision?.hash ?? revision?.pullHash ?? checkout?.SHA1 ?? null,
        createdAt: build.timestamp,
        webUrl: `${jobUrl}/${build.number}/`,
    };
}

/** `id` is the number that the build will get when it leaves the queue. */
export function toQueuedPipeline(id: string, createdAt: number, project: string, jobUrl: string): Pipeline {
    const unassignedFields = { number: null, branch: null, commit: null };
    return { id, name: project, status: 'queued', rawStatus: 'queued', createdAt, webUrl: jobUrl, ...unassignedFields };
}

function getBuildRerun(build: JenkinsBuild): Job['rerun'] {
    if (isPipelineBuild(build)) {
        return { scope: findActionField(build, 'revision') ? 'pipeline' : 'branch', unavailableReason: null };
    }
    const hasHiddenValue = listParameters(build).some(({ value }) => value === undefined);
    return { scope: 'branch', unavailableReason: hasHiddenValue ? 'needs_parameters' : null };
}

export function toBuildJob(build: JenkinsBuild, project: string): Job {
    const { status, rawStatus } = getStatus(build);
    return {
        id: BUILD_JOB_ID,
        name: `${project} #${build.number}`,
        status,
        rawStatus,
        environment: getEnvironment(build),
        durationMs: build.building ? null : build.duration,
        hasLog: true,
        steps: [],
        rerun: status === 'failed' ? getBuildRerun(build) : null,
    };
}

export function listGates(build: JenkinsBuild): ApprovalGate[] {
    const executions = build.building ? (findActionField(build, 'executions') ?? []) : [];
    return executions.filter(({ settled }) => !settled).map((execution) => toGate(execution, getEnvironment(build)));
}
