import type { LoadSessionResponse } from '@agentclientprotocol/sdk';
import type { AgentOption } from '@sidedesk/protocol';

export const FAKE_AGENT_MODES: AgentOption[] = [
    { id: 'default', name: 'Default', description: 'Asks before edits and commands' },
    { id: 'plan', name: 'Plan', description: 'Proposes a plan and changes nothing' },
];

/** Uses both of the ways in which ACP agents report a setting. */
export const SESSION_SETTINGS: LoadSessionResponse = {
    modes: { currentModeId: 'default', availableModes: FAKE_AGENT_MODES },
    configOptions: [
        {
            id: 'model',
            name: 'Model',
            category: 'model',
            type: 'select',
            currentValue: 'thorough',
            options: [
                { value: 'thorough', name: 'Thorough' },
                { value: 'fast', name: 'Fast' },
            ],
        },
    ],
};
