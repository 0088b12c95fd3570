import type { AgentOption } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

interface AgentOptionListProps {
    caption?: string;
    options: AgentOption[];
    selectedId?: string;
    isDisabled?: boolean;
    onSelect: (optionId: string) => void;
}

/** An agent's modes or models. */
export function AgentOptionList({
    caption,
    options,
    selectedId,
    isDisabled,
    onSelect,
}: AgentOptionListProps): ReactNode {
    if (options.length === 0) {
        return null;
    }
    return (
        <ListGroup caption={caption}>
            {options.map(({ id, name, description }) => (
                <ListRow
                    key={id}
                    title={name}
                    subtitle={description}
                    isSelected={id === selectedId}
                    isDisabled={isDisabled}
                    onPress={() => onSelect(id)}
                />
            ))}
        </ListGroup>
    );
}
