import { type AgentSummary, ProtocolError } from '@sidedesk/protocol';
import which from 'which';
import type { LoginShell } from '../system/LoginShell';
import type { AgentDefinition } from './agentDriver';

export interface InstalledAgent {
    definition: AgentDefinition;
    executablePath: string;
}

/** The known agents. Installation is checked on every call, so a newly installed agent needs no restart. */
export class AgentCatalog {
    constructor(
        private readonly definitions: AgentDefinition[],
        private readonly loginShell: LoginShell,
    ) {}

    listAgents(): Promise<AgentSummary[]> {
        return Promise.all(
            this.definitions.map(async (definition) => ({
                id: definition.id,
                name: definition.name,
                isInstalled: (await this.findExecutable(definition)) !== null,
            })),
        );
    }

    async getInstalledAgent(agentId: string): Promise<InstalledAgent> {
        const definition = this.definitions.find(({ id }) => id === agentId);
        const executablePath = definition && (await this.findExecutable(definition));
        if (!executablePath) {
            const command = definition?.command ?? agentId;
            throw new ProtocolError(
                'agent_not_installed',
                `"${command}" is not on the PATH of ${this.loginShell.path}`,
            );
        }
        return { definition, executablePath };
    }

    /** The command that runs the agent's own interface in a terminal, or signs in to it. */
    async getTerminalCommand(
        agentId: string,
        purpose: 'agent' | 'signIn',
    ): Promise<{ name: string; command: string; args: string[] }> {
        const { definition, executablePath } = await this.getInstalledAgent(agentId);
        return { name: definition.name, command: executablePath, args: definition.terminalArguments?.[purpose] ?? [] };
    }

    private async findExecutable({ command }: AgentDefinition): Promise<string | null> {
        const { PATH } = await this.loginShell.getEnvironment();
        return which(command, { path: PATH, nothrow: true });
    }
}
