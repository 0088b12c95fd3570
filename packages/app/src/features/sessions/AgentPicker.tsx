import type { AgentSummary } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { sessionStrings } from '@/strings/sessions';

interface AgentPickerProps {
    agents: AgentSummary[];
    selectedAgent: AgentSummary;
    onSelect: (agentId: string) => void;
}

export function AgentPicker({ agents, selectedAgent, onSelect }: AgentPickerProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function selectAgent(agentId: string): void {
        onSelect(agentId);
        setIsOpen(false);
    }

    return (
        <>
            <ListGroup caption={sessionStrings.tool}>
                <ListRow icon="sparkles-outline" title={selectedAgent.name} onPress={() => setIsOpen(true)} />
            </ListGroup>
            <Sheet title={sessionStrings.chooseTool} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ListGroup>
                    {agents.map(({ id, name, isInstalled }) => (
                        <ListRow
                            key={id}
                            icon="sparkles-outline"
                            title={name}
                            subtitle={isInstalled ? undefined : sessionStrings.notInstalled}
                            isSelected={id === selectedAgent.id}
                            isDisabled={!isInstalled}
                            onPress={() => selectAgent(id)}
                        />
                    ))}
                </ListGroup>
            </Sheet>
        </>
    );
}
