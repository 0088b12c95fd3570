import { randomUUID } from 'node:crypto';
import { type AgentSession, SESSION_PAGE_SIZE } from '@sidedesk/protocol';
import type { ChatAgentDefinition } from '../../agents/agentDefinition';
import type { StoredConversation } from '../../agents/conversationSource';
import { resolveRealPath } from '../../system/paths';
import { applyAgentTitle } from '../applyContentEvent';
import { deriveTopic } from '../deriveTopic';
import type { SessionServices } from '../sessionServices';

/** Returns the session if it is new. */
function saveConversation(
    services: SessionServices,
    agent: ChatAgentDefinition,
    conversation: StoredConversation,
): AgentSession[] {
    const { sessionStore, sharedDirectories, agentCatalog } = services;
    const { conversationId, title, firstPrompt, startedAt, updatedAt } = conversation;
    const knownSession = sessionStore.findSessionOfConversation(agent.id, conversationId);
    if (knownSession) {
        applyAgentTitle(services, knownSession, title ?? '');
        if (updatedAt > knownSession.updatedAt) {
            sessionStore.updateSession(knownSession.id, { updatedAt });
        }
        return [];
    }
    const workingDirectory = resolveRealPath(conversation.workingDirectory);
    if (!sharedDirectories.isRealPathShared(workingDirectory)) {
        return [];
    }
    const session: AgentSession = {
        id: randomUUID(),
        agentId: agent.id,
        agentName: agent.name,
        topic: deriveTopic(title || firstPrompt) || agent.name,
        workingDirectory,
        branch: conversation.branch ?? null,
        modeId: agent.modes?.[0]?.id,
        state: 'finished',
        isUnattended: false,
        isExternal: true,
        resumeCommand: agentCatalog.formatResumeCommand(agent.id, conversationId),
        startedAt,
        updatedAt,
    };
    sessionStore.insertSession(session);
    sessionStore.addConversation(session, conversationId, true);
    return [session];
}

/** Adds a session for each new conversation in a shared directory, and updates those of the known ones. */
export function saveStoredConversations(
    services: SessionServices,
    agent: ChatAgentDefinition,
    conversations: StoredConversation[],
): void {
    const saveConversations = services.database.transaction(() =>
        conversations.flatMap((conversation) => saveConversation(services, agent, conversation)),
    );
    // Devices fetch the older ones when they scroll or search.
    saveConversations()
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .slice(0, SESSION_PAGE_SIZE)
        .forEach((session) => services.connections.broadcastEvent('session.update', session));
}
