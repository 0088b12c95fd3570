import {
    type ApprovalGate,
    type GateApproval,
    hasErrorCode,
    type MethodParams,
    type MethodResult,
    type PipelineReference,
    ProtocolError,
} from '@sidedesk/protocol';
import type { CiProvider } from './ciProvider';

export const DUPLICATE_WINDOW_MS = 60_000;

function getActionKey({ connectionName, project, pipelineId }: PipelineReference, target: string): string {
    return JSON.stringify([connectionName, project, pipelineId, target]);
}

function acceptsValues({ parameters }: ApprovalGate, values: GateApproval['parameterValues']): boolean {
    return (
        Object.keys(values).length === parameters.length &&
        parameters.every(({ name, defaultValue, choices }) =>
            [defaultValue, ...choices].some((value) => value === values[name]),
        )
    );
}

/**
 * Starts each rerun and deploy once. Reading the state first is not enough for that: a provider can report a gate as
 * waiting just after its approval, and a failed Jenkins or TeamCity build stays failed after a rerun.
 */
export class CiActions {
    /** The time until which each action is refused as a duplicate. */
    private readonly lockExpiryTimes = new Map<string, number>();

    constructor(private readonly getTime: () => number) {}

    rerunJob(provider: CiProvider, request: MethodParams<'ci.rerun'>): Promise<MethodResult<'ci.rerun'>> {
        const { jobId, scope } = request;
        // Any wider scope starts a new pipeline, whichever of the failed jobs it is requested for.
        const target = scope === 'job' ? `job ${jobId}` : 'pipeline';
        return this.runOnce(getActionKey(request, target), async () => {
            const rerun = (await provider.getPipeline(request)).jobs.find(({ id }) => id === jobId)?.rerun;
            if (rerun?.scope !== scope || rerun.unavailableReason) {
                throw new ProtocolError('ci_action_unavailable', `Job ${jobId} cannot be rerun with scope "${scope}"`);
            }
            return provider.rerunJob(request);
        });
    }

    approveGate(provider: CiProvider, approval: GateApproval): Promise<MethodResult<'ci.approve'>> {
        const { gateId, parameterValues } = approval;
        return this.runOnce(getActionKey(approval, `gate ${gateId}`), async () => {
            const gate = (await provider.getPipeline(approval)).gates.find(({ id }) => id === gateId);
            if (!gate || gate.unavailableReason || !acceptsValues(gate, parameterValues)) {
                throw new ProtocolError('ci_action_unavailable', `Gate "${gateId}" does not accept this approval`);
            }
            return provider.approveGate(approval);
        });
    }

    private async runOnce<Result>(key: string, runAction: () => Promise<Result>): Promise<Result> {
        this.deleteExpiredLocks();
        if (this.lockExpiryTimes.has(key)) {
            throw new ProtocolError('ci_already_requested', `Action ${key} was already requested`);
        }
        this.lockExpiryTimes.set(key, Infinity);
        let lockDurationMs = DUPLICATE_WINDOW_MS;
        try {
            return await runAction();
        } catch (error) {
            if (!hasErrorCode(error, 'ci_outcome_unknown')) {
                lockDurationMs = 0;
            }
            throw error;
        } finally {
            this.lockExpiryTimes.set(key, this.getTime() + lockDurationMs);
        }
    }

    private deleteExpiredLocks(): void {
        for (const [key, expiryTime] of this.lockExpiryTimes) {
            if (expiryTime <= this.getTime()) {
                this.lockExpiryTimes.delete(key);
            }
        }
    }
}
