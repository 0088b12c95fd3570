import type { AgentOption } from '@sidedesk/protocol';
import type { AgentDefinition, ChatAgentDefinition, TerminalAgentDefinition } from './agentDefinition';
import type { AgentDriverClass } from './agentDriver';

export async function loadAcpDriver(): Promise<AgentDriverClass> {
    return (await import('./acp/AcpDriver')).AcpDriver;
}

const ASK_MODE: AgentOption = { id: 'default', name: 'Default', description: 'Asks before edits and commands' };
const PLAN_MODE: AgentOption = { id: 'plan', name: 'Plan', description: 'Proposes a plan and changes nothing' };
const EDIT_MODE_DESCRIPTION = 'Edits files without asking';
const YOLO_MODE: AgentOption = { id: 'yolo', name: 'YOLO', description: 'Never asks' };

const CLAUDE_CODE: ChatAgentDefinition = {
    id: 'claude',
    name: 'Claude Code',
    command: 'claude',
    getArguments: ({ conversationId, settings: { modeId, modelId } }) => [
        '--print',
        '--verbose',
        '--input-format=stream-json',
        '--output-format=stream-json',
        '--include-partial-messages',
        '--permission-prompt-tool=stdio',
        `--permission-mode=${modeId ?? ASK_MODE.id}`,
        ...(modelId ? [`--model=${modelId}`] : []),
        ...(conversationId ? [`--resume=${conversationId}`] : []),
    ],
    resumeArgument: '--resume',
    terminalArguments: { signIn: ['auth', 'login'] },
    modes: [
        ASK_MODE,
        { id: 'acceptEdits', name: 'Accept edits', description: EDIT_MODE_DESCRIPTION },
        PLAN_MODE,
        { id: 'auto', name: 'Auto', description: 'Claude decides what needs your answer' },
        { id: 'dontAsk', name: "Don't ask", description: 'Denies whatever your rules do not allow' },
    ],
    // An inherited value would make the process look like one that the user started.
    environment: { CLAUDE_CODE_ENTRYPOINT: undefined },
    loadDriver: async () => (await import('./claude/ClaudeDriver')).ClaudeDriver,
    loadConversationSource: async () => (await import('./claude/ClaudeConversations')).ClaudeConversations,
};

const CODEX: ChatAgentDefinition = {
    id: 'codex',
    name: 'Codex',
    command: 'codex',
    getArguments: () => ['app-server'],
    resumeArgument: 'resume',
    // The default sign-in needs a browser on the computer.
    terminalArguments: { signIn: ['login', '--device-auth'] },
    // Each id but `plan` is an approval policy.
    modes: [
        { ...ASK_MODE, id: 'untrusted', name: 'Ask first' },
        { id: 'on-request', name: 'On request', description: 'Asks only to leave its sandbox' },
        PLAN_MODE,
        { id: 'never', name: 'Never ask', description: 'Stays inside its sandbox' },
    ],
    loadDriver: async () => (await import('./codex/CodexProcessDriver')).CodexProcessDriver,
    loadConversationSource: async () => (await import('./codex/CodexConversations')).CodexConversations,
};

/** Gemini CLI and Qwen Code have no sign-in command; `/auth` opens the dialog in their own interface. */
const AUTH_DIALOG_ARGUMENTS = ['--prompt-interactive', '/auth'];

const GEMINI_CLI: ChatAgentDefinition = {
    id: 'gemini',
    name: 'Gemini CLI',
    command: 'gemini',
    getArguments: () => ['--acp', '--approval-mode=default'],
    resumeArgument: '--resume',
    terminalArguments: { signIn: AUTH_DIALOG_ARGUMENTS },
    modes: [ASK_MODE, { id: 'autoEdit', name: 'Auto Edit', description: EDIT_MODE_DESCRIPTION }, PLAN_MODE, YOLO_MODE],
    // An agent starts only in a directory that the user has trusted in the app.
    environment: { GEMINI_CLI_TRUST_WORKSPACE: 'true' },
    loadDriver: loadAcpDriver,
};

const OPENCODE: ChatAgentDefinition = {
    id: 'opencode',
    name: 'OpenCode',
    command: 'opencode',
    getArguments: () => ['acp'],
    resumeArgument: '--session',
    terminalArguments: { signIn: ['auth', 'login'] },
    modes: [{ ...ASK_MODE, id: 'build', name: 'Build' }, PLAN_MODE],
    // OpenCode asks nothing by default.
    environment: { OPENCODE_PERMISSION: JSON.stringify({ bash: 'ask', edit: 'ask', webfetch: 'ask' }) },
    loadDriver: loadAcpDriver,
};

const QWEN_CODE: ChatAgentDefinition = {
    id: 'qwen',
    name: 'Qwen Code',
    command: 'qwen',
    getArguments: () => ['--acp', '--approval-mode=default'],
    resumeArgument: '--resume',
    terminalArguments: { signIn: AUTH_DIALOG_ARGUMENTS },
    modes: [ASK_MODE, { id: 'auto-edit', name: 'Auto Edit', description: EDIT_MODE_DESCRIPTION }, PLAN_MODE, YOLO_MODE],
    loadDriver: loadAcpDriver,
};

const TERMINAL_AGENTS: TerminalAgentDefinition[] = Object.entries({
    aider: 'Aider',
    amp: 'Amp',
    auggie: 'Auggie',
    cline: 'Cline',
    copilot: 'Copilot CLI',
    crush: 'Crush',
    'cursor-agent': 'Cursor Agent',
    droid: 'Droid',
    goose: 'Goose',
    kimi: 'Kimi CLI',
    'kiro-cli': 'Kiro CLI',
    openhands: 'OpenHands',
}).map(([command, name]) => ({ id: command, name, command }));

export const BUILT_IN_AGENTS: AgentDefinition[] = [
    CLAUDE_CODE,
    CODEX,
    GEMINI_CLI,
    OPENCODE,
    QWEN_CODE,
    ...TERMINAL_AGENTS,
];
