import type { ApprovalGate, GateApproval, Job, PipelineReference, RerunScope } from '@sidedesk/protocol';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useQueryReloader } from '@/runtime/reloadingHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';

/** A copy from the time of the tap, so that a poll cannot change what the user is confirming. */
export type ActionTarget = { type: 'rerun'; job: Job; scope: RerunScope } | { type: 'approve'; gate: ApprovalGate };

interface ActionOutcome {
    message: string;
    /** Set when the action started another pipeline whose id is known. */
    newPipelineId?: string;
}

export interface PipelineActions {
    /** Outlasts `isConfirming`, so that the sheet keeps its content while it closes. */
    target?: ActionTarget;
    isConfirming: boolean;
    isPending: boolean;
    outcome?: ActionOutcome;
    error: Error | null;
    openConfirmation: (target: ActionTarget) => void;
    closeConfirmation: () => void;
    rerunJob: (jobId: string, scope: RerunScope) => void;
    approveGate: (gateId: string, parameterValues: GateApproval['parameterValues']) => void;
}

/** Confirms and runs one action on a pipeline at a time. */
export function usePipelineActions(reference: PipelineReference): PipelineActions {
    const { connection } = useComputer();
    const reloadQueries = useQueryReloader();
    const [target, setTarget] = useState<ActionTarget>();
    const [isConfirming, setIsConfirming] = useState(false);
    // The second tap of a double tap can arrive before `isPending` has disabled the button.
    const isRunningRef = useRef(false);
    const mutation = useMutation({
        mutationFn: (sendRequest: () => Promise<ActionOutcome>) => sendRequest(),
        onSuccess: () => setIsConfirming(false),
        onSettled: () => {
            isRunningRef.current = false;
            void reloadQueries('ci.pipeline', 'ci.pipelines');
        },
    });

    function runAction(sendRequest: () => Promise<ActionOutcome>): void {
        if (!isRunningRef.current) {
            isRunningRef.current = true;
            mutation.mutate(sendRequest);
        }
    }

    return {
        target,
        isConfirming,
        isPending: mutation.isPending,
        outcome: mutation.data,
        error: mutation.error,
        openConfirmation: (newTarget) => {
            if (!isRunningRef.current) {
                mutation.reset();
                setTarget(newTarget);
            }
            setIsConfirming(true);
        },
        closeConfirmation: () => setIsConfirming(false),
        rerunJob: (jobId, scope) =>
            runAction(async () => {
                const { pipelineId } = await connection.sendRequest('ci.rerun', { ...reference, jobId, scope });
                return pipelineId === reference.pipelineId
                    ? { message: ciStrings.rerunStarted }
                    : { message: ciStrings.rerunStartedElsewhere, newPipelineId: pipelineId ?? undefined };
            }),
        approveGate: (gateId, parameterValues) =>
            runAction(async () => {
                const { isReleased } = await connection.sendRequest('ci.approve', {
                    ...reference,
                    gateId,
                    parameterValues,
                });
                return { message: isReleased ? ciStrings.approved : ciStrings.approvedPartly };
            }),
    };
}
