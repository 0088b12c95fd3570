import type { AgentOptions } from '@sidedesk/protocol';
import type { AgentCatalog } from '../agents/AgentCatalog';
import type { DaemonContext } from '../daemonContext';

const MAX_DESCRIPTION_LENGTH = 160;

interface AgentLocation {
    agentId: string;
    workingDirectory: string;
}

/** The modes, models and commands that each agent last reported in each directory. */
export class AgentOptionStore {
    constructor(
        private readonly context: Pick<DaemonContext, 'database' | 'connections'>,
        private readonly agentCatalog: AgentCatalog,
    ) {}

    /** For a directory in which the agent has not run, returns what it reported last in any directory. */
    getOptions({ agentId, workingDirectory }: AgentLocation): AgentOptions {
        const optionsJson = this.context.database
            .prepare<string[], string>(
                'SELECT options_json FROM agent_options WHERE agent_id = ? ORDER BY working_directory = ? DESC, rowid DESC',
            )
            .pluck()
            .get(agentId, workingDirectory);
        const defaultModes = this.agentCatalog.findChatDefinition(agentId)?.modes ?? [];
        const {
            modes = defaultModes,
            models = [],
            commands = [],
        } = JSON.parse(optionsJson ?? '{}') as Partial<AgentOptions>;
        const getRank = ({ id }: { id: string }): number => (id === defaultModes[0]?.id ? 0 : 1);
        return { modes: modes.toSorted((first, second) => getRank(first) - getRank(second)), models, commands };
    }

    saveOptions(location: AgentLocation, changes: Partial<AgentOptions>): void {
        const optionsJson = JSON.stringify({ ...this.getOptions(location), ...changes }, (key, value: unknown) =>
            key === 'description' && typeof value === 'string'
                ? value.slice(0, MAX_DESCRIPTION_LENGTH) || undefined
                : value,
        );
        this.context.database
            .prepare('REPLACE INTO agent_options (agent_id, working_directory, options_json) VALUES (?, ?, ?)')
            .run(location.agentId, location.workingDirectory, optionsJson);
        this.context.connections.broadcastEvent('agent.update', { agentId: location.agentId });
    }
}
