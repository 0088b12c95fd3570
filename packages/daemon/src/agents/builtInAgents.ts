import type { AgentDefinition, AgentDriverClass } from './agentDriver';

export async function loadAcpDriver(): Promise<AgentDriverClass> {
    return (await import('./acp/AcpDriver')).AcpDriver;
}

const CLAUDE_CODE: AgentDefinition = {
    id: 'claude',
    name: 'Claude Code',
    command: 'claude',
    getArguments: (conversationId) => [
        '--print',
        '--verbose',
        '--input-format=stream-json',
        '--output-format=stream-json',
        '--include-partial-messages',
        '--permission-prompt-tool=stdio',
        '--permission-mode=default',
        ...(conversationId ? [`--resume=${conversationId}`] : []),
    ],
    loadDriver: async () => (await import('./claude/ClaudeDriver')).ClaudeDriver,
};

const GEMINI_CLI: AgentDefinition = {
    id: 'gemini',
    name: 'Gemini CLI',
    command: 'gemini',
    getArguments: () => ['--acp', '--approval-mode=default'],
    // An agent starts only in a directory that the user has trusted in the app.
    environment: { GEMINI_CLI_TRUST_WORKSPACE: 'true' },
    loadDriver: loadAcpDriver,
};

export const BUILT_IN_AGENTS: AgentDefinition[] = [CLAUDE_CODE, GEMINI_CLI];
