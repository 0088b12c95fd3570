import type { Database } from 'better-sqlite3';
import type { AgentDefinition } from './agentDefinition';
import { loadAcpDriver } from './builtInAgents';

export interface AgentRegistration {
    name: string;
    command: string;
    args: string[];
    /** With `args`, the command speaks the Agent Client Protocol on standard input and output. */
    speaksAcp: boolean;
}

export function deriveAgentId(name: string): string {
    return name.trim().toLowerCase().replace(/\s+/g, '-');
}

function createDefinition({ name, command, args, speaksAcp }: AgentRegistration): AgentDefinition {
    const identity = { id: deriveAgentId(name), name, command };
    return speaksAcp
        ? { ...identity, getArguments: () => args, loadDriver: loadAcpDriver }
        : { ...identity, terminalArguments: { agent: args } };
}

/** The agents that the user added with `sidedesk agents add`. */
export class RegisteredAgents {
    constructor(private readonly database: Database) {}

    listDefinitions(): AgentDefinition[] {
        return this.database
            .prepare<[], string>('SELECT registration_json FROM registered_agents ORDER BY id')
            .pluck()
            .all()
            .map((registrationJson) => createDefinition(JSON.parse(registrationJson) as AgentRegistration));
    }

    saveRegistration(registration: AgentRegistration): void {
        this.database
            .prepare('REPLACE INTO registered_agents (id, registration_json) VALUES (?, ?)')
            .run(deriveAgentId(registration.name), JSON.stringify(registration));
    }

    /** Returns whether an agent with this name was registered. */
    deleteRegistration(name: string): boolean {
        return this.database.prepare('DELETE FROM registered_agents WHERE id = ?').run(deriveAgentId(name)).changes > 0;
    }
}
