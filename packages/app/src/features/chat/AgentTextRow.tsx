import type { ReactNode } from 'react';
import { chatStrings } from '@/strings/chat';
import { CopyButton } from './CopyButton';
import { IndentedBlock } from './markdown/MarkdownBlocks';
import type { AgentTextBlock } from './splitAgentText';

export function AgentTextRow({ block, messageText }: AgentTextBlock): ReactNode {
    return (
        <>
            <IndentedBlock block={block} variant="message" />
            {messageText !== undefined && <CopyButton label={chatStrings.copyMessage} text={messageText.trim()} />}
        </>
    );
}
