import type { AgentOption } from '@sidedesk/protocol';
import type { AgentDriverClass, ConversationOptions } from './agentDriver';
import type { ConversationSourceClass } from './conversationSource';

/** An agent that runs only in a terminal. */
export interface TerminalAgentDefinition {
    id: string;
    name: string;
    /** An absolute path, or a name on the login shell's PATH. */
    command: string;
    terminalArguments?: { agent?: string[]; signIn?: string[] };
}

export interface ChatAgentDefinition extends TerminalAgentDefinition {
    getArguments: (options: ConversationOptions) => string[];
    /** In a terminal, `<command> <resumeArgument> <conversationId>` continues a conversation. */
    resumeArgument?: string;
    /** Offered until the agent has reported its own. The first one asks before it acts. */
    modes?: AgentOption[];
    environment?: NodeJS.ProcessEnv;
    /** Drivers load on first use, which keeps their libraries out of the daemon's start time and idle memory. */
    loadDriver: () => Promise<AgentDriverClass>;
    loadConversationSource?: () => Promise<ConversationSourceClass>;
}

export type AgentDefinition = TerminalAgentDefinition | ChatAgentDefinition;

export function hasChat(definition: AgentDefinition): definition is ChatAgentDefinition {
    return 'loadDriver' in definition;
}
