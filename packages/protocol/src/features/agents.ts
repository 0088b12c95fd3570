import { z } from 'zod';
import { defineQuery, emptySchema, idSchema, pathSchema } from '../methodDefinition';

export const agentErrorCodes = ['agent_not_installed', 'agent_without_chat', 'shell_timeout'] as const;

const agentSummarySchema = z.object({
    id: z.string(),
    name: z.string(),
    isInstalled: z.boolean(),
    /** False for an agent that runs only in a terminal. */
    hasChat: z.boolean(),
});
export type AgentSummary = z.infer<typeof agentSummarySchema>;

const agentOptionSchema = z.object({ id: z.string(), name: z.string(), description: z.string().optional() });
export type AgentOption = z.infer<typeof agentOptionSchema>;

const agentOptionsSchema = z.object({
    /** A new session starts in the first one. */
    modes: z.array(agentOptionSchema),
    models: z.array(agentOptionSchema),
    /** The `name` is what the user types, such as `/compact`. */
    commands: z.array(agentOptionSchema),
});
export type AgentOptions = z.infer<typeof agentOptionsSchema>;

export const agentMethods = {
    'agent.list': defineQuery(emptySchema, z.object({ agents: z.array(agentSummarySchema) })),
    /** What the agent offered when it last ran. It starts no process. */
    'agent.options': defineQuery(z.object({ agentId: idSchema, workingDirectory: pathSchema }), agentOptionsSchema),
};
