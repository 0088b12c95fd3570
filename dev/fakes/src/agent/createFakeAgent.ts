import type { ChatAgentDefinition } from '@sidedesk/daemon/agents/agentDefinition';
import { loadAcpDriver } from '@sidedesk/daemon/agents/builtInAgents';
import { FAKE_AGENT_ARGUMENTS } from './fakeAgentCommand';
import { FAKE_AGENT_MODES } from './fakeAgentSettings';

export const FAKE_AGENT_ID = 'demo';

export function createFakeAgent(): ChatAgentDefinition {
    return {
        id: FAKE_AGENT_ID,
        name: 'Demo agent',
        command: process.execPath,
        getArguments: () => FAKE_AGENT_ARGUMENTS,
        resumeArgument: '--resume',
        terminalArguments: { signIn: ['--interactive', '--eval', 'console.log("The demo agent needs no account.")'] },
        modes: FAKE_AGENT_MODES,
        loadDriver: loadAcpDriver,
    };
}
