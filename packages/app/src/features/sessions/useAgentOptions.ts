import type { AgentOption, AgentOptions } from '@sidedesk/protocol';
import { useDaemonEvent, useDaemonQuery } from '@/runtime/daemonHooks';

const NO_OPTIONS: AgentOptions = { modes: [], models: [], commands: [] };

export function getOptionName(options: AgentOption[], optionId: string | undefined): string | undefined {
    return options.find(({ id }) => id === optionId)?.name ?? optionId;
}

/** Empty until the computer has sent them. */
export function useAgentOptions(agentId: string, workingDirectory: string): AgentOptions {
    const query = useDaemonQuery('agent.options', { agentId, workingDirectory }, { isCachedOffline: true });
    useDaemonEvent('agent.update', (update) => {
        if (update.agentId === agentId) {
            void query.refetch();
        }
    });
    return query.data ?? NO_OPTIONS;
}
