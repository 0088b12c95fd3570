import { basename } from 'node:path';
import { type AgentSummary, ProtocolError } from '@sidedesk/protocol';
import which from 'which';
import type { LoginShell } from '../system/LoginShell';
import { type AgentDefinition, type ChatAgentDefinition, hasChat } from './agentDefinition';
import { quoteShellWord } from './quoteShellWord';
import { type AgentRegistration, deriveAgentId, type RegisteredAgents } from './RegisteredAgents';

const MAX_AGENT_NAME_LENGTH = 40;

export interface InstalledAgent<Definition = AgentDefinition> {
    definition: Definition;
    executablePath: string;
}

/** The known agents. Installation is checked on every call, so a newly installed agent needs no restart. */
export class AgentCatalog {
    constructor(
        private readonly builtInDefinitions: AgentDefinition[],
        private readonly registeredAgents: RegisteredAgents,
        private readonly loginShell: LoginShell,
    ) {}

    /** Omits the built-in terminal agents that are not installed. */
    async listAgents(): Promise<AgentSummary[]> {
        const summaries = await Promise.all(
            this.listDefinitions().map(async (definition) => {
                const isInstalled = (await this.findExecutable(definition.command)) !== null;
                const isListed = isInstalled || hasChat(definition) || !this.builtInDefinitions.includes(definition);
                const { id, name } = definition;
                return isListed ? [{ id, name, isInstalled, hasChat: hasChat(definition) }] : [];
            }),
        );
        return summaries.flat();
    }

    findChatDefinition(agentId: string): ChatAgentDefinition | undefined {
        return this.listDefinitions()
            .filter(hasChat)
            .find(({ id }) => id === agentId);
    }

    async getChatAgent(agentId: string): Promise<InstalledAgent<ChatAgentDefinition>> {
        const { definition, executablePath } = await this.getInstalledAgent(agentId);
        if (!hasChat(definition)) {
            throw new ProtocolError('agent_without_chat', `agentId "${agentId}" runs only in a terminal`);
        }
        return { definition, executablePath };
    }

    formatResumeCommand(agentId: string, conversationId: string): string | undefined {
        const { command, resumeArgument } = this.findChatDefinition(agentId) ?? {};
        return (
            command &&
            resumeArgument &&
            [basename(command), resumeArgument, conversationId].map(quoteShellWord).join(' ')
        );
    }

    /** The command that runs the agent's own interface in a terminal, or signs in to it. */
    async getTerminalCommand(
        agentId: string,
        purpose: 'agent' | 'signIn',
    ): Promise<{ name: string; command: string; args: string[] }> {
        const { definition, executablePath } = await this.getInstalledAgent(agentId);
        return { name: definition.name, command: executablePath, args: definition.terminalArguments?.[purpose] ?? [] };
    }

    /** Replaces a registered agent or a built-in terminal agent of the same name. */
    async registerAgent(registration: AgentRegistration): Promise<void> {
        const { name, command } = registration;
        const agentId = deriveAgentId(name);
        if (agentId === '' || name.length > MAX_AGENT_NAME_LENGTH) {
            throw new Error(`The name must have 1 to ${MAX_AGENT_NAME_LENGTH} characters.`);
        }
        if (this.builtInDefinitions.filter(hasChat).some(({ id }) => id === agentId)) {
            throw new Error(`"${name}" is a built-in agent. Choose another name.`);
        }
        if (!(await this.findExecutable(command))) {
            throw new Error(
                `"${command}" is not an executable file, and is not on the PATH of ${this.loginShell.path}.`,
            );
        }
        this.registeredAgents.saveRegistration(registration);
    }

    unregisterAgent(name: string): void {
        if (!this.registeredAgents.deleteRegistration(name)) {
            throw new Error(`"${name}" is not an agent that you added. See "sidedesk agents list".`);
        }
    }

    private listDefinitions(): AgentDefinition[] {
        const definitions = [...this.builtInDefinitions, ...this.registeredAgents.listDefinitions()];
        return [...new Map(definitions.map((definition) => [definition.id, definition])).values()];
    }

    private async getInstalledAgent(agentId: string): Promise<InstalledAgent> {
        const definition = this.listDefinitions().find(({ id }) => id === agentId);
        const executablePath = definition && (await this.findExecutable(definition.command));
        if (!executablePath) {
            const command = definition?.command ?? agentId;
            throw new ProtocolError(
                'agent_not_installed',
                `"${command}" is not on the PATH of ${this.loginShell.path}`,
            );
        }
        return { definition, executablePath };
    }

    private async findExecutable(command: string): Promise<string | null> {
        const { PATH } = await this.loginShell.getEnvironment();
        return which(command, { path: PATH, nothrow: true });
    }
}
