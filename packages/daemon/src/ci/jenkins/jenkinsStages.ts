import type { Job } from '@sidedesk/protocol';
import { z } from 'zod';
import { hasEnded, type MappedStatus, mapStatus, type StatusTable } from '../ciProvider';
import type { CiHttpClient } from '../http/CiHttpClient';
import { ignoreErrors } from '../http/httpErrors';

/** Pipeline Graph View's values are lower case, and Pipeline Stage View's upper case. */
const STATUSES: StatusTable = {
    queued: ['queued'],
    running: ['running', 'IN_PROGRESS'],
    awaiting_approval: ['paused', 'PAUSED_PENDING_INPUT'],
    success: ['success', 'SUCCESS'],
    failed: ['failure', 'unstable', 'FAILED', 'UNSTABLE'],
    cancelled: ['aborted', 'ABORTED'],
    skipped: ['skipped', 'not_built', 'NOT_EXECUTED'],
};

/** The URL segment of Pipeline Graph View depends on its version. */
const GRAPH_VIEW_SEGMENTS = ['stages', 'pipeline-overview'];

const graphNodeSchema = z.object({
    id: z.coerce.string(),
    name: z.string(),
    state: z.string(),
    totalDurationMillis: z.number().nullish(),
    get children() {
        return z.array(graphNodeSchema).optional();
    },
});
const graphViewSchema = z.object({ data: z.object({ stages: z.array(graphNodeSchema) }) });

const stageViewSchema = z.object({
    stages: z.array(z.object({ id: z.string(), name: z.string(), status: z.string(), durationMillis: z.number() })),
});

export interface JenkinsStage extends MappedStatus {
    id: string;
    /** The names of the enclosing stages, outermost first, then this stage's. */
    namePath: string[];
    durationMs: number | null;
    /** Undefined when only the whole build's log is available. */
    logPath?: string;
}

function listLeafStages(
    nodes: z.infer<typeof graphNodeSchema>[],
    pluginPath: string,
    parentNames: string[],
): JenkinsStage[] {
    return nodes.flatMap(({ id, name, state, totalDurationMillis, children = [] }) => {
        const namePath = [...parentNames, name];
        if (children.length > 0) {
            return listLeafStages(children, pluginPath, namePath);
        }
        const logPath = `${pluginPath}/log?nodeId=${encodeURIComponent(id)}`;
        return { id, namePath, ...mapStatus(STATUSES, state), durationMs: totalDurationMillis ?? null, logPath };
    });
}

/** Resolves with no stages when neither plugin is installed. */
export async function listStages(http: CiHttpClient, buildPath: string): Promise<JenkinsStage[]> {
    for (const segment of GRAPH_VIEW_SEGMENTS) {
        const pluginPath = `${buildPath}/${segment}`;
        const tree = await ignoreErrors(http.getJson(`${pluginPath}/tree`, graphViewSchema), 'ci_not_found');
        if (tree) {
            return listLeafStages(tree.data.stages, pluginPath, []);
        }
    }
    const run = await ignoreErrors(http.getJson(`${buildPath}/wfapi/describe`, stageViewSchema), 'ci_not_found');
    return (run?.stages ?? []).map(({ id, name, status, durationMillis }) => ({
        id,
        namePath: [name],
        ...mapStatus(STATUSES, status),
        durationMs: durationMillis,
    }));
}

/** Only a top-level stage of a finished declarative pipeline can be restarted. Any other reruns the whole build. */
function getStageRerun({ namePath }: JenkinsStage, buildJob: Job, restartableNames: string[]): Job['rerun'] {
    if (!hasEnded(buildJob.status)) {
        return { scope: 'stage', unavailableReason: 'pipeline_active' };
    }
    if (restartableNames.some((name) => name === namePath[0])) {
        return { scope: 'stage', unavailableReason: null };
    }
    return buildJob.rerun ?? { scope: 'stage', unavailableReason: 'other' };
}

export function toStageJob(stage: JenkinsStage, buildJob: Job, restartableNames: string[]): Job {
    const { id, namePath, status, rawStatus, durationMs } = stage;
    return {
        id,
        name: namePath.join(' / '),
        status,
        rawStatus,
        environment: buildJob.environment,
        durationMs: hasEnded(status) ? durationMs : null,
        hasLog: status !== 'skipped',
        steps: [],
        rerun: status === 'failed' ? getStageRerun(stage, buildJob, restartableNames) : null,
    };
}
