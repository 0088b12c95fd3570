import type { AgentOption } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { sessionStrings } from '@/strings/sessions';
import { AgentOptionList } from './AgentOptionList';

interface AgentOptionPickerProps {
    caption: string;
    icon: IconName;
    options: AgentOption[];
    selectedId?: string;
    onSelect: (optionId: string) => void;
}

export function AgentOptionPicker({ caption, icon, options, selectedId, onSelect }: AgentOptionPickerProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find(({ id }) => id === selectedId);
    const hasOptions = options.length > 0;

    function selectOption(optionId: string): void {
        onSelect(optionId);
        setIsOpen(false);
    }

    return (
        <>
            <ListGroup caption={caption}>
                <ListRow
                    icon={icon}
                    title={selectedOption?.name ?? sessionStrings.agentDefault}
                    subtitle={hasOptions ? selectedOption?.description : sessionStrings.optionsUnknown}
                    onPress={hasOptions ? () => setIsOpen(true) : undefined}
                />
            </ListGroup>
            <Sheet title={caption} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <AgentOptionList options={options} selectedId={selectedId} onSelect={selectOption} />
            </Sheet>
        </>
    );
}
