import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, timestampSchema } from '../methodDefinition';

export const MAX_CI_LOG_MEGABYTES = 500;

export const ciErrorCodes = [
    'ci_unauthorized',
    'ci_forbidden',
    'ci_not_found',
    'ci_rate_limited',
    'ci_server_error',
    'ci_timeout',
    'ci_unreachable',
    'ci_untrusted_certificate',
    'ci_login_page',
    'ci_invalid_response',
    'ci_refused',
    'ci_action_unavailable',
    'ci_already_requested',
    'ci_outcome_unknown',
    'ci_log_too_large',
] as const;
export type CiErrorCode = (typeof ciErrorCodes)[number];

export const CI_PROVIDER_KINDS = ['github', 'gitlab', 'jenkins', 'teamcity'] as const;
export type CiProviderKind = (typeof CI_PROVIDER_KINDS)[number];

/** One account at one provider, without its credential. */
const ciConnectionSchema = z.object({
    name: z.string(),
    provider: z.enum(CI_PROVIDER_KINDS),
    /** Repository paths, Jenkins job names or TeamCity build configuration ids. */
    projects: z.array(z.string()),
});
export type CiConnection = z.infer<typeof ciConnectionSchema>;

const ciStatusSchema = z
    .enum(['queued', 'running', 'success', 'failed', 'awaiting_approval', 'cancelled', 'skipped', 'unknown'])
    .catch('unknown');
export type CiStatus = z.infer<typeof ciStatusSchema>;

/** `rawStatus` is the provider's own value. */
const statusShape = { status: ciStatusSchema, rawStatus: z.string() };

const pipelineSchema = z.object({
    id: z.string(),
    name: z.string(),
    /** The number that the provider's own pages show. A queued build may not have one. */
    number: z.string().nullable(),
    ...statusShape,
    branch: z.string().nullable(),
    commit: z.string().nullable(),
    createdAt: timestampSchema,
    webUrl: z.string(),
});
export type Pipeline = z.infer<typeof pipelineSchema>;

const unavailableReasonSchema = z
    .enum(['pipeline_active', 'expired', 'not_approver', 'fork_pull_request', 'needs_parameters', 'other'])
    .catch('other');
export type CiUnavailableReason = z.infer<typeof unavailableReasonSchema>;

/** What a rerun starts. `branch` is a new pipeline on the latest commit; the others keep the commit. */
const rerunScopeSchema = z.enum(['job', 'stage', 'pipeline', 'branch']);
export type RerunScope = z.infer<typeof rerunScopeSchema>;

const jobSchema = z.object({
    id: z.string(),
    name: z.string(),
    ...statusShape,
    environment: z.string().nullable(),
    durationMs: z.number().nullable(),
    hasLog: z.boolean(),
    steps: z.array(z.object({ name: z.string(), status: ciStatusSchema })),
    /** Null unless the job failed. */
    rerun: z.object({ scope: rerunScopeSchema, unavailableReason: unavailableReasonSchema.nullable() }).nullable(),
});
export type Job = z.infer<typeof jobSchema>;

/** `choices` is empty when only `defaultValue` can be submitted. */
const gateParameterSchema = z.object({ name: z.string(), defaultValue: z.string(), choices: z.array(z.string()) });
export type GateParameter = z.infer<typeof gateParameterSchema>;

const approvalGateSchema = z.object({
    id: z.string(),
    label: z.string(),
    environment: z.string().nullable(),
    parameters: z.array(gateParameterSchema),
    unavailableReason: unavailableReasonSchema.nullable(),
});
export type ApprovalGate = z.infer<typeof approvalGateSchema>;

const pipelineDetailSchema = z.object({
    pipeline: pipelineSchema,
    jobs: z.array(jobSchema),
    gates: z.array(approvalGateSchema),
});
export type PipelineDetail = z.infer<typeof pipelineDetailSchema>;

/** An index into the 256-colour palette, or `#rrggbb`. */
const logColorSchema = z.union([z.number(), z.string()]);

const logSpanSchema = z.object({
    text: z.string(),
    foreground: logColorSchema.optional(),
    background: logColorSchema.optional(),
    isBold: z.boolean().optional(),
});
export type LogSpan = z.infer<typeof logSpanSchema>;

const logPageSchema = z.object({
    /** Changes when the provider rewrites the log instead of appending, which invalidates earlier offsets. */
    revision: z.string(),
    /** Byte offsets into the log; the end is exclusive. */
    startOffset: z.number(),
    endOffset: z.number(),
    /** What follows this page: more of the log, whatever the running job prints next, or nothing. */
    continuation: z.enum(['stored', 'live', 'none']),
    lines: z.array(z.array(logSpanSchema)),
});
export type LogPage = z.infer<typeof logPageSchema>;

const logPositionSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['start', 'end']) }),
    z.object({ type: z.enum(['before', 'after']), revision: idSchema, offset: z.int().nonnegative() }),
]);
export type LogPosition = z.infer<typeof logPositionSchema>;

const projectReferenceSchema = z.object({ connectionName: z.string(), project: z.string() });
export type CiProjectReference = z.infer<typeof projectReferenceSchema>;

// These ids become segments of a provider's URLs.
const pipelineReferenceSchema = projectReferenceSchema.extend({ pipelineId: idSchema.regex(/^\d+$/) });
export type PipelineReference = z.infer<typeof pipelineReferenceSchema>;

const jobReferenceSchema = pipelineReferenceSchema.extend({ jobId: idSchema.regex(/^\w+$/) });
export type JobReference = z.infer<typeof jobReferenceSchema>;

const gateApprovalSchema = pipelineReferenceSchema.extend({
    gateId: z.string(),
    parameterValues: z.record(z.string(), z.string()),
});
export type GateApproval = z.infer<typeof gateApprovalSchema>;

export const ciMethods = {
    'ci.connections': defineQuery(emptySchema, z.object({ connections: z.array(ciConnectionSchema) })),
    /** Newest first. */
    'ci.pipelines': defineQuery(
        projectReferenceSchema.extend({ pageIndex: z.int().nonnegative() }),
        z.object({ pipelines: z.array(pipelineSchema), hasNextPage: z.boolean() }),
    ),
    'ci.pipeline': defineQuery(pipelineReferenceSchema, pipelineDetailSchema),
    /** `page` is null until the provider serves the job's log. A position in an outdated revision reads the end. */
    'ci.log': defineQuery(
        jobReferenceSchema.extend({ position: logPositionSchema }),
        z.object({ page: logPageSchema.nullable() }),
    ),
    /** `scope` is the one that the user confirmed. `pipelineId` is null when the provider has not assigned it yet. */
    'ci.rerun': defineMutation(
        jobReferenceSchema.extend({ scope: rerunScopeSchema }),
        z.object({ pipelineId: z.string().nullable() }),
    ),
    /** `isReleased` is false while the gate waits for further approvers. */
    'ci.approve': defineMutation(gateApprovalSchema, z.object({ isReleased: z.boolean() })),
};
