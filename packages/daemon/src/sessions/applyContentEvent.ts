import type { AgentSession } from '@sidedesk/protocol';
import type { DriverEvent } from '../agents/agentDriver';
import { deriveTopic } from './deriveTopic';
import type { SessionServices } from './sessionServices';
import type { Transcript } from './Transcript';

export function applyAgentTitle({ sessionStore }: SessionServices, session: AgentSession, title: string): void {
    const topic = deriveTopic(title);
    if (topic !== '' && topic !== session.topic && !session.isRenamed) {
        sessionStore.updateSession(session.id, { topic });
    }
}

/** Applies an event that does not change the state of the session's turn. */
export function applyContentEvent(
    services: SessionServices,
    sessionId: string,
    transcript: Transcript,
    event: DriverEvent,
): void {
    const { sessionStore, agentCatalog, agentOptionStore, imageStore } = services;
    switch (event.type) {
        case 'conversationIdentified': {
            const session = sessionStore.getSession(sessionId);
            sessionStore.addConversation(session, event.conversationId, event.isResumable);
            if (event.isResumable) {
                sessionStore.updateSession(sessionId, {
                    resumeCommand: agentCatalog.formatResumeCommand(session.agentId, event.conversationId),
                });
            }
            break;
        }
        case 'inputConfirmed':
            transcript.changeDelivery(['sent'], 'confirmed');
            break;
        case 'inputDiscarded':
            transcript.changeDelivery(['sent'], 'failed');
            break;
        case 'text':
            transcript.agentText.appendText(event.text);
            if (event.isMessageEnd) {
                transcript.agentText.endMessage();
            }
            break;
        case 'image': {
            const image = imageStore.saveAgentImage(sessionId, event.image);
            if (image) {
                transcript.appendMessage({ role: 'image', image });
            }
            break;
        }
        case 'tool':
            transcript.applyToolChanges(event.toolCallId, event.changes);
            break;
        case 'userMessage':
            transcript.appendMessage({ role: 'user', text: event.text, delivery: 'confirmed' });
            break;
        case 'history':
            transcript.importHistory(event.history);
            break;
        case 'title':
            applyAgentTitle(services, sessionStore.getSession(sessionId), event.title);
            break;
        case 'options':
            agentOptionStore.saveOptions(sessionStore.getSession(sessionId), event.options);
            break;
        case 'settings':
            sessionStore.updateSession(sessionId, event.settings);
            break;
    }
}
