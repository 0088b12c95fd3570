import type { ContentBlock, SessionUpdate } from '@agentclientprotocol/sdk';
import type { DriverEvent } from '../agentDriver';
import { describeToolChanges } from './acpToolCalls';

function describeImage(block: ContentBlock): DriverEvent[] {
    return block.type === 'image' ? [{ type: 'image', image: { mimeType: block.mimeType, base64: block.data } }] : [];
}

/** The text, images and tool calls in an update. */
export function describeContentUpdate(update: SessionUpdate): DriverEvent[] {
    switch (update.sessionUpdate) {
        case 'agent_message_chunk':
            return update.content.type === 'text' && update.content.text !== ''
                ? [{ type: 'text', text: update.content.text }]
                : describeImage(update.content);
        case 'tool_call':
        case 'tool_call_update':
            return [
                { type: 'tool', toolCallId: update.toolCallId, changes: describeToolChanges(update) },
                ...(update.content ?? []).flatMap((item) =>
                    item.type === 'content' ? describeImage(item.content) : [],
                ),
            ];
        default:
            return [];
    }
}
