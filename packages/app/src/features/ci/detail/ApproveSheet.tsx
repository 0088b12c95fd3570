import type { ApprovalGate, Pipeline } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ciStrings } from '@/strings/ci';
import { ActionSheet } from './ActionSheet';
import { listActionProperties } from './pipelineProperties';
import type { PipelineActions } from './usePipelineActions';

interface ApproveSheetProps {
    actions: PipelineActions;
    project: string;
    pipeline: Pipeline;
    gate: ApprovalGate;
}

export function ApproveSheet({ actions, project, pipeline, gate }: ApproveSheetProps): ReactNode {
    const [values, setValues] = useState(() =>
        Object.fromEntries(gate.parameters.map(({ name, defaultValue }) => [name, defaultValue])),
    );
    const fixedProperties = gate.parameters
        .filter(({ choices }) => choices.length === 0)
        .map(({ name, defaultValue }) => ({ label: name, value: defaultValue }));

    return (
        <ActionSheet
            actions={actions}
            title={ciStrings.approveTitle}
            description={ciStrings.formatApproveDescription(gate.label)}
            properties={[...listActionProperties(project, pipeline, gate.environment), ...fixedProperties]}
            confirmLabel={ciStrings.approveConfirm}
            onConfirm={() => actions.approveGate(gate.id, values)}
        >
            {gate.parameters
                .filter(({ choices }) => choices.length > 0)
                .map(({ name, choices }) => (
                    <ListGroup key={name} caption={name}>
                        {choices.map((choice) => (
                            <ListRow
                                key={choice}
                                title={choice}
                                isSelected={values[name] === choice}
                                isDisabled={actions.isPending}
                                onPress={() => setValues({ ...values, [name]: choice })}
                            />
                        ))}
                    </ListGroup>
                ))}
        </ActionSheet>
    );
}
