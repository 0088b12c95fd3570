import { type ClientConnection, type NewSessionRequest, PROTOCOL_VERSION } from '@agentclientprotocol/sdk';
import type { ConversationOptions } from '../agentDriver';

const INITIALIZATION_TIMEOUT_MS = 90_000;

export interface AcpSession {
    id: string;
    /** A later process can load it. */
    isResumable: boolean;
    /** The agent's reply, which has its modes and models. */
    report: unknown;
}

export async function openAcpSession(
    agent: ClientConnection['agent'],
    { conversationId, workingDirectory, emitEvent }: ConversationOptions,
): Promise<AcpSession> {
    const failure = { cause: 'other', text: 'The command does not answer over the Agent Client Protocol.' } as const;
    const timer = setTimeout(() => emitEvent({ type: 'turnFailed', failure }), INITIALIZATION_TIMEOUT_MS).unref();
    const { agentCapabilities } = await agent
        .request('initialize', { protocolVersion: PROTOCOL_VERSION, clientCapabilities: { elicitation: { form: {} } } })
        .finally(() => clearTimeout(timer));
    const isResumable = agentCapabilities?.loadSession ?? false;
    const params: NewSessionRequest = { cwd: workingDirectory, mcpServers: [] };
    if (conversationId && isResumable) {
        const report = await agent.request('session/load', { ...params, sessionId: conversationId });
        return { id: conversationId, isResumable, report };
    }
    const report = await agent.request('session/new', params);
    return { id: report.sessionId, isResumable, report };
}
