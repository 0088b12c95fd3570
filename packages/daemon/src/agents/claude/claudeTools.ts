/** Translates calls of Claude Code's built-in tools. */
import type { ToolInvocation } from '@sidedesk/protocol';
import type { RequestedAction } from '../agentDriver';
import { formatEdit } from '../formatEdit';
import { formatToolInput } from '../formatToolInput';
import type { ClaudeToolInput } from './claudeMessages';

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

export function describeToolUse(toolName: string, input: ClaudeToolInput): Pick<ToolInvocation, 'toolKind' | 'text'> {
    const tool = TOOLS.get(toolName);
    return tool
        ? { toolKind: tool.toolKind, text: readString(input, tool.subjectField) }
        : { toolKind: 'other', text: toolName };
}

export function describeRequestedAction(toolName: string, input: ClaudeToolInput): RequestedAction {
    const { toolKind, text: subject } = describeToolUse(toolName, input);
    const description = formatToolInput(toolName, input);
    switch (toolKind) {
        case 'execute':
            return { type: 'command', command: subject, shell: toolName === 'Bash' ? 'bash' : 'other' };
        case 'read':
            return { type: 'read', paths: [subject], description };
        case 'search':
            return { type: 'read', paths: [readString(input, 'path')], description };
        case 'edit': {
            const newText = ['new_string', 'content', 'new_source'].map((field) => readString(input, field)).join('');
            return {
                type: 'write',
                paths: [subject],
                description: formatEdit(readString(input, 'old_string'), newText),
            };
        }
        case 'fetch':
            return { type: 'fetch', description };
        case 'other':
            return { type: 'tool', description };
    }
}
