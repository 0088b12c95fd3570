import { z } from 'zod';
import { defineQuery, emptySchema } from '../methodDefinition';

export const agentErrorCodes = ['agent_not_installed', 'shell_timeout'] as const;

const agentSummarySchema = z.object({ id: z.string(), name: z.string(), isInstalled: z.boolean() });
export type AgentSummary = z.infer<typeof agentSummarySchema>;

export const agentMethods = {
    'agent.list': defineQuery(emptySchema, z.object({ agents: z.array(agentSummarySchema) })),
};
