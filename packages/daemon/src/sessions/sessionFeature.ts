import { randomUUID } from 'node:crypto';
import type {
    agentMethods,
    AgentSession,
    HelloResult,
    MethodParams,
    questionMethods,
    sessionDeviceEvents,
    sessionMethods,
} from '@sidedesk/protocol';
import { AgentCatalog } from '../agents/AgentCatalog';
import type { AgentDefinition } from '../agents/agentDriver';
import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';
import { deriveTopic } from './deriveTopic';
import { assertDirectoryTrusted, trustDirectory } from './directoryTrust';
import { MessageStore } from './MessageStore';
import { QuestionStore } from './QuestionStore';
import { readBranchName } from './readBranchName';
import { SessionController } from './SessionController';
import type { SessionServices } from './sessionServices';
import { SessionStore } from './SessionStore';

export type SessionControlHandlers = object;

export interface SessionFeature {
    agentCatalog: AgentCatalog;
    controlHandlers: SessionControlHandlers;
    requestHandlers: RequestHandlers<typeof agentMethods & typeof questionMethods & typeof sessionMethods>;
    eventHandlers: EventHandlers<typeof sessionDeviceEvents>;
    getOverview: () => Pick<HelloResult, 'sessions' | 'pendingQuestions'>;
    stop: () => void;
}

async function prepareSession(services: SessionServices, params: MethodParams<'session.start'>): Promise<AgentSession> {
    const workingDirectory = await services.sharedDirectories.resolveSharedDirectory(params.workingDirectory);
    const { definition } = await services.agentCatalog.getInstalledAgent(params.agentId);
    if (params.shouldTrustDirectory) {
        trustDirectory(services.database, workingDirectory);
    }
    assertDirectoryTrusted(services.database, workingDirectory);
    return {
        id: randomUUID(),
        agentId: definition.id,
        agentName: definition.name,
        topic: deriveTopic(params.text),
        workingDirectory,
        branch: await readBranchName(workingDirectory, services.loginShell),
        state: 'running',
        isUnattended: false,
        startedAt: services.getTime(),
        updatedAt: services.getTime(),
    };
}

export function createSessionFeature(context: DaemonContext, agents: AgentDefinition[]): SessionFeature {
    const agentCatalog = new AgentCatalog(agents, context.loginShell);
    const sessionStore = new SessionStore(context.database);
    const messageStore = new MessageStore(context.database);
    const questionStore = new QuestionStore(context.database);
    const services: SessionServices = { ...context, agentCatalog, sessionStore, messageStore, questionStore };
    const controllers = new Map<string, SessionController>();

    function getController(sessionId: string): SessionController {
        const controller =
            controllers.get(sessionId) ?? new SessionController(sessionStore.getSession(sessionId), services);
        controllers.set(sessionId, controller);
        return controller;
    }

    sessionStore
        .listSessions()
        .filter(({ state }) => state === 'running' || state === 'waiting')
        .forEach(({ id }) => getController(id).recoverInterruptedTurn());

    return {
        agentCatalog,
        controlHandlers: {},
        requestHandlers: {
            'agent.list': async () => ({ agents: await agentCatalog.listAgents() }),
            'session.start': async (params) => {
                const session = await prepareSession(services, params);
                sessionStore.saveSession(session);
                getController(session.id).sendMessage(randomUUID(), params.text);
                return { session };
            },
            'session.send': ({ sessionId, messageId, text, questionId }, { device }) => {
                const controller = getController(sessionId);
                if (controller.transcript.hasAcceptedMessage(messageId)) {
                    return {};
                }
                if (questionId) {
                    const answer = { type: 'text', text } as const;
                    controller.answerQuestion(
                        questionId,
                        { answer, answeredBy: 'phone', deviceName: device.name },
                        messageId,
                    );
                } else {
                    controller.sendMessage(messageId, text);
                }
                return {};
            },
            'session.interrupt': ({ sessionId }) => {
                getController(sessionId).interruptTurn();
                return {};
            },
            'session.subscribe': ({ sessionId }, connection) => {
                const { transcript } = getController(sessionId);
                transcript.addSubscriber(connection);
                connection.onClose(() => transcript.removeSubscriber(connection));
                return {};
            },
            'session.history': ({ sessionId, beforeSequence }) => messageStore.readPage(sessionId, beforeSequence),
            answer: ({ questionId, answer, source }, { device }) => {
                const { sessionId } = questionStore.getQuestion(questionId);
                getController(sessionId).answerQuestion(questionId, {
                    answer,
                    answeredBy: source,
                    deviceName: device.name,
                });
                return { question: questionStore.getQuestion(questionId) };
            },
        },
        eventHandlers: {
            'session.unsubscribe': ({ sessionId }, connection) =>
                controllers.get(sessionId)?.transcript.removeSubscriber(connection),
        },
        getOverview: () => ({
            sessions: sessionStore.listSessions(),
            pendingQuestions: questionStore.listPendingQuestions(),
        }),
        stop: () => controllers.forEach((controller) => controller.stop()),
    };
}
