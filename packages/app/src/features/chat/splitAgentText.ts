import type { ChatMessage, MarkdownBlock } from '@sidedesk/protocol';

export interface AgentTextBlock {
    id: string;
    block: MarkdownBlock;
    /** Given to the last of several blocks, for a Copy button, because a selection cannot span blocks. */
    messageText?: string;
}

/** An unchanged block keeps its row object, so that the list does not render it again. */
const rowCache = new WeakMap<MarkdownBlock, AgentTextBlock>();

function getBlockRow(id: string, block: MarkdownBlock, messageText: string | undefined): AgentTextBlock {
    const cachedRow = rowCache.get(block);
    const row = cachedRow && cachedRow.messageText === messageText ? cachedRow : { id, block, messageText };
    rowCache.set(block, row);
    return row;
}

/** One row for each block of an agent's text, so that the list mounts only the visible part of a long answer. */
export function splitAgentText({ id, content, blocks = [] }: ChatMessage): AgentTextBlock[] {
    const messageText = content.role === 'agent' && blocks.length > 1 ? content.text : undefined;
    return blocks.map((block, index) =>
        getBlockRow(`${id}/${index}`, block, index === blocks.length - 1 ? messageText : undefined),
    );
}
