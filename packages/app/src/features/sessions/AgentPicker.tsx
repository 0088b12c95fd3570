import type { AgentSummary } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { sessionStrings } from '@/strings/sessions';

interface AgentPickerProps {
    agents: AgentSummary[];
    selectedAgent: AgentSummary;
    onSelect: (agentId: string) => void;
}

function getAgentIcon({ hasChat }: AgentSummary): IconName {
    return hasChat ? 'sparkles-outline' : 'terminal-outline';
}

function describeAgent({ isInstalled, hasChat }: AgentSummary): string | undefined {
    if (!isInstalled) {
        return sessionStrings.notInstalled;
    }
    return hasChat ? undefined : sessionStrings.opensInTerminal;
}

export function AgentPicker({ agents, selectedAgent, onSelect }: AgentPickerProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const orderedAgents = [...agents].sort((first, second) => Number(second.isInstalled) - Number(first.isInstalled));

    function selectAgent(agentId: string): void {
        onSelect(agentId);
        setIsOpen(false);
    }

    return (
        <>
            <ListGroup caption={sessionStrings.tool}>
                <ListRow
                    icon={getAgentIcon(selectedAgent)}
                    title={selectedAgent.name}
                    subtitle={describeAgent(selectedAgent)}
                    onPress={() => setIsOpen(true)}
                />
            </ListGroup>
            <Sheet title={sessionStrings.chooseTool} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ListGroup>
                    {orderedAgents.map((agent) => (
                        <ListRow
                            key={agent.id}
                            icon={getAgentIcon(agent)}
                            title={agent.name}
                            subtitle={describeAgent(agent)}
                            isSelected={agent.id === selectedAgent.id}
                            isDisabled={!agent.isInstalled}
                            onPress={() => selectAgent(agent.id)}
                        />
                    ))}
                </ListGroup>
            </Sheet>
        </>
    );
}
