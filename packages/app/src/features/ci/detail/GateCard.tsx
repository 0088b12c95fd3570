import type { ApprovalGate } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ciStrings } from '@/strings/ci';
import { ActionFooter } from './ActionFooter';

export function GateCard({ gate, onApprove }: { gate: ApprovalGate; onApprove: () => void }): ReactNode {
    const { label, environment, unavailableReason } = gate;
    return (
        <Card isHighlighted={unavailableReason === null}>
            <ListRow
                icon="rocket-outline"
                title={label}
                subtitle={
                    environment === null
                        ? ciStrings.statuses.awaiting_approval
                        : ciStrings.formatGateTarget(environment)
                }
            />
            <ActionFooter
                variant="primary"
                icon="checkmark"
                label={unavailableReason === 'fork_pull_request' ? ciStrings.approveFork : ciStrings.approve}
                unavailableReason={unavailableReason}
                onPress={onApprove}
            />
        </Card>
    );
}
