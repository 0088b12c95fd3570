import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { chatStrings } from '@/strings/chat';
import type { CommandInputProps } from './CommandSuggestions';

/** Lists the agent's commands. The chosen one is put before the text that has been typed. */
export function CommandButton({ text, commands, onChangeText }: CommandInputProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function insertCommand(name: string): void {
        setIsOpen(false);
        onChangeText(`${name} ${name.startsWith(text) ? '' : text}`);
    }

    if (commands.length === 0) {
        return null;
    }
    return (
        <>
            <IconButton icon="code-slash-outline" label={chatStrings.commands} onPress={() => setIsOpen(true)} />
            <Sheet title={chatStrings.commands} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ListGroup>
                    {commands.map(({ name, description }, index) => (
                        <ListRow key={index} title={name} subtitle={description} onPress={() => insertCommand(name)} />
                    ))}
                </ListGroup>
            </Sheet>
        </>
    );
}
