import type { AgentDefinition } from '@sidedesk/daemon/agents/agentDriver';
import { loadAcpDriver } from '@sidedesk/daemon/agents/builtInAgents';
import { FAKE_AGENT_ARGUMENTS } from './fakeAgentCommand';

export const FAKE_AGENT_ID = 'demo';

export function createFakeAgent(): AgentDefinition {
    return {
        id: FAKE_AGENT_ID,
        name: 'Demo agent',
        command: process.execPath,
        getArguments: () => FAKE_AGENT_ARGUMENTS,
        loadDriver: loadAcpDriver,
    };
}
