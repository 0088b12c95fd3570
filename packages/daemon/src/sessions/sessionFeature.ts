import type {
    agentMethods,
    AgentSummary,
    HelloResult,
    questionMethods,
    sessionDeviceEvents,
    sessionMethods,
} from '@sidedesk/protocol';
import type { AgentCatalog } from '../agents/AgentCatalog';
import type { AgentDefinition } from '../agents/agentDefinition';
import type { AgentRegistration } from '../agents/RegisteredAgents';
import type { ControlCall } from '../control/controlCall';
import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';
import { createChatHandlers } from './chatHandlers';
import { ExternalSessions } from './external/ExternalSessions';
import { createImageHandlers } from './images/imageHandlers';
import { SessionControllers } from './SessionControllers';
import { createSessionListHandlers } from './sessionListHandlers';
import { createSessionServices } from './sessionServices';

export interface SessionControlHandlers {
    'agents.list': () => Promise<AgentSummary[]>;
    'agents.add': (registration: AgentRegistration) => Promise<void>;
    'agents.remove': (params: { name: string }) => void;
    /** Resolves with the hook's output, or with none when the answer is not a device's to give. */
    'hooks.answer': (
        params: { agentId: string; inputText: string },
        call: ControlCall<never>,
    ) => Promise<string | undefined>;
}

export interface SessionFeature {
    agentCatalog: AgentCatalog;
    controlHandlers: SessionControlHandlers;
    requestHandlers: RequestHandlers<typeof agentMethods & typeof questionMethods & typeof sessionMethods>;
    eventHandlers: EventHandlers<typeof sessionDeviceEvents>;
    getOverview: () => Pick<HelloResult, 'sessions' | 'pendingQuestions'>;
    stop: () => void;
}

export function createSessionFeature(context: DaemonContext, agents: AgentDefinition[]): SessionFeature {
    const services = createSessionServices(context, agents);
    const { agentCatalog, agentOptionStore, sessionStore, questionStore, imageStore, highlighter } = services;
    const controllers = new SessionControllers(services);
    controllers.stopSessions();
    const externalSessions = new ExternalSessions(services, controllers, agents);

    return {
        agentCatalog,
        controlHandlers: {
            'agents.list': () => agentCatalog.listAgents(),
            'agents.add': (registration) => agentCatalog.registerAgent(registration),
            'agents.remove': ({ name }) => agentCatalog.unregisterAgent(name),
            'hooks.answer': ({ agentId, inputText }, { signal }) =>
                externalSessions.answerHook(agentId, inputText, signal),
        },
        requestHandlers: {
            'agent.list': async () => ({ agents: await agentCatalog.listAgents() }),
            'agent.options': (location) => agentOptionStore.getOptions(location),
            'code.highlight': async ({ text, language }) => ({
                spansByLine: await highlighter.highlightLines(text, language),
            }),
            ...createChatHandlers(services, controllers, externalSessions),
            ...createImageHandlers(imageStore),
            ...createSessionListHandlers(sessionStore, controllers),
        },
        eventHandlers: {
            'session.unsubscribe': ({ sessionId }, connection) =>
                controllers.findController(sessionId)?.transcript.removeSubscriber(connection),
        },
        getOverview: () => {
            externalSessions.requestScan();
            const { sessions } = sessionStore.listSessions({ searchText: '', isArchived: false });
            const olderActiveSessions = sessionStore
                .listActiveSessions()
                .filter((active) => !sessions.some(({ id }) => id === active.id));
            return {
                sessions: [...sessions, ...olderActiveSessions],
                pendingQuestions: questionStore.listPendingQuestions(),
            };
        },
        stop: () => {
            externalSessions.stop();
            controllers.stopSessions();
        },
    };
}
