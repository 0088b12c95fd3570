import type { ChatMessage } from '@sidedesk/protocol';

export interface ToolGroup {
    id: string;
    callCount: number;
    failedCount: number;
    isExpanded: boolean;
}

/** An edit stays visible, since its diff is what the user reviews. */
function isCollapsible({ content }: ChatMessage): boolean {
    return content.role === 'tool' && !content.edits;
}

function isDeliveredPrompt({ content }: ChatMessage): boolean {
    return content.role === 'user' && content.delivery !== 'queued';
}

/** Replaces consecutive tool calls of finished turns with one row. An expanded group is followed by its calls. */
export function groupToolCalls(
    messages: ChatMessage[],
    isTurnInProgress: boolean,
    expandedGroupIds: string[],
): (ChatMessage | ToolGroup)[] {
    const finishedCount = isTurnInProgress ? messages.findLastIndex(isDeliveredPrompt) : messages.length;
    const rows: (ChatMessage | ToolGroup)[] = [];
    let calls: ChatMessage[] = [];

    function closeGroup(): void {
        if (calls.length > 1) {
            // Named after its last call, because loading older messages can add calls at its start.
            const id = `group/${calls.at(-1)?.id}`;
            const isExpanded = expandedGroupIds.includes(id);
            const failedCalls = calls.filter(({ content }) => content.role === 'tool' && content.status === 'failed');
            rows.push(
                { id, callCount: calls.length, failedCount: failedCalls.length, isExpanded },
                ...(isExpanded ? calls : []),
            );
        } else {
            rows.push(...calls);
        }
        calls = [];
    }

    messages.forEach((message, index) => {
        if (index < finishedCount && isCollapsible(message)) {
            calls.push(message);
        } else {
            closeGroup();
            rows.push(message);
        }
    });
    closeGroup();
    return rows;
}
