/** Translates calls of Claude Code's built-in tools. */
import type { FileEdit, ToolInvocation } from '@sidedesk/protocol';
import type { RequestedAction } from '../agentDriver';
import { compareFileTexts, formatFileEdits } from '../fileEdits';
import { formatToolInput } from '../formatToolInput';
import type { ClaudeContentBlock, ClaudeToolInput } from './claudeMessages';

/** Each tool's kind, and the input field that names what it acts on. */
const TOOLS = new Map<string, { toolKind: ToolInvocation['toolKind']; subjectField: string }>([
    ['Bash', { toolKind: 'execute', subjectField: 'command' }],
    ['PowerShell', { toolKind: 'execute', subjectField: 'command' }],
    ['Read', { toolKind: 'read', subjectField: 'file_path' }],
    ['Edit', { toolKind: 'edit', subjectField: 'file_path' }],
    ['Write', { toolKind: 'edit', subjectField: 'file_path' }],
    ['NotebookEdit', { toolKind: 'edit', subjectField: 'notebook_path' }],
    ['Glob', { toolKind: 'search', subjectField: 'pattern' }],
    ['Grep', { toolKind: 'search', subjectField: 'pattern' }],
    ['WebFetch', { toolKind: 'fetch', subjectField: 'url' }],
    ['WebSearch', { toolKind: 'fetch', subjectField: 'query' }],
]);

function readString(input: ClaudeToolInput, field: string): string {
    const value = input[field];
    return typeof value === 'string' ? value : '';
}

function describeEdit(path: string, input: ClaudeToolInput): FileEdit {
    const newText = ['new_string', 'content', 'new_source'].map((field) => readString(input, field)).join('');
    return compareFileTexts(path, readString(input, 'old_string'), newText);
}

function describeToolUse(toolName: string, input: ClaudeToolInput): Omit<ToolInvocation, 'output' | 'status'> {
    const tool = TOOLS.get(toolName);
    if (!tool) {
        return { toolKind: 'other', text: toolName };
    }
    const { toolKind, subjectField } = tool;
    const text = readString(input, subjectField);
    return {
        toolKind,
        text,
        ...(subjectField.endsWith('_path') && { filePath: text }),
        ...(toolKind === 'edit' && { edits: [describeEdit(text, input)] }),
    };
}

/** What a `tool_use` or `tool_result` block says about its tool call. */
export function describeToolBlock(
    block: ClaudeContentBlock,
): { toolCallId: string; changes: Partial<ToolInvocation> } | undefined {
    if (block.type === 'tool_use') {
        return { toolCallId: block.id, changes: describeToolUse(block.name, block.input) };
    }
    if (block.type === 'tool_result') {
        const output = block.content.flatMap((part) => (part.type === 'text' ? part.text : [])).join('\n');
        return { toolCallId: block.tool_use_id, changes: { output, status: block.is_error ? 'failed' : 'completed' } };
    }
    return undefined;
}

export function describeRequestedAction(toolName: string, input: ClaudeToolInput): RequestedAction {
    const { toolKind, text: subject, edits = [] } = describeToolUse(toolName, input);
    const description = formatToolInput(toolName, input);
    switch (toolKind) {
        case 'execute':
            return { type: 'command', command: subject, shell: toolName === 'Bash' ? 'bash' : 'other' };
        case 'read':
            return { type: 'read', paths: [subject], description };
        case 'search':
            return { type: 'read', paths: [readString(input, 'path')], description };
        case 'edit':
            return { type: 'write', paths: [subject], description: formatFileEdits(edits), edits };
        case 'fetch':
            return { type: 'fetch', description };
        case 'other':
            return { type: 'tool', description };
    }
}
