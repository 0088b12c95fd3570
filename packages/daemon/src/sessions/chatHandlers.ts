import { randomUUID } from 'node:crypto';
import {
    type AgentSession,
    type MethodParams,
    ProtocolError,
    type questionMethods,
    type sessionMethods,
} from '@sidedesk/protocol';
import type { RequestHandlers } from '../transport/handlers';
import { deriveTopic } from './deriveTopic';
import { assertDirectoryTrusted, trustDirectory } from './directoryTrust';
import type { ExternalSessions } from './external/ExternalSessions';
import { readBranchName } from './sessionBranch';
import type { SessionControllers } from './SessionControllers';
import type { SessionServices } from './sessionServices';

type ChatMethods = typeof questionMethods &
    Pick<
        typeof sessionMethods,
        'session.start' | 'session.send' | 'session.interrupt' | 'session.subscribe' | 'session.history'
    >;

async function prepareSession(services: SessionServices, params: MethodParams<'session.start'>): Promise<AgentSession> {
    const workingDirectory = await services.sharedDirectories.resolveSharedDirectory(params.workingDirectory);
    const { definition } = await services.agentCatalog.getChatAgent(params.agentId);
    if (params.shouldTrustDirectory) {
        trustDirectory(services.database, workingDirectory);
    }
    assertDirectoryTrusted(services.database, workingDirectory);
    return {
        id: randomUUID(),
        agentId: definition.id,
        agentName: definition.name,
        topic: deriveTopic(params.text) || definition.name,
        workingDirectory,
        branch: await readBranchName(workingDirectory, services.loginShell),
        modeId: params.modeId ?? definition.modes?.[0]?.id,
        modelId: params.modelId,
        state: 'running',
        isUnattended: false,
        startedAt: services.getTime(),
        updatedAt: services.getTime(),
    };
}

function assertAcceptsInput({ id, externalControl }: AgentSession): void {
    if (externalControl === 'exclusive') {
        throw new ProtocolError('session_open_on_computer', `sessionId "${id}" takes input only on the computer`);
    }
}

export function createChatHandlers(
    services: SessionServices,
    controllers: SessionControllers,
    externalSessions: ExternalSessions,
): RequestHandlers<ChatMethods> {
    const { sessionStore, questionStore, imageStore } = services;
    return {
        'session.start': async (params) => {
            const session = await prepareSession(services, params);
            const images = params.imageIds?.map((imageId) => imageStore.getImage(imageId));
            sessionStore.insertSession(session);
            imageStore.assignImages(session.id, images);
            services.connections.broadcastEvent('session.update', session);
            controllers.getController(session.id).sendMessage(randomUUID(), { text: params.text, images });
            return { session };
        },
        'session.send': async ({ sessionId, messageId, text, imageIds, questionId }, { device }) => {
            const controller = controllers.getController(sessionId);
            const isAnswer = questionId !== undefined && text !== '';
            if (!isAnswer) {
                await externalSessions.prepareForMessage(controller);
            }
            if (controller.transcript.hasAcceptedMessage(messageId)) {
                return {};
            }
            if (!isAnswer || imageIds?.length) {
                assertAcceptsInput(controller.session);
            }
            const images = imageIds?.map((imageId) => imageStore.getImage(imageId));
            imageStore.assignImages(sessionId, images);
            if (isAnswer) {
                const submission = {
                    answer: { type: 'text', text },
                    answeredBy: 'phone',
                    deviceName: device.name,
                } as const;
                controller.answerQuestion(questionId, submission, { id: messageId, images });
            } else {
                controller.sendMessage(messageId, { text, images });
            }
            return {};
        },
        'session.interrupt': ({ sessionId }) => {
            controllers.getController(sessionId).interruptTurn();
            return {};
        },
        'session.subscribe': async ({ sessionId }, connection) => {
            const controller = controllers.getController(sessionId);
            controller.transcript.addSubscriber(connection);
            connection.onClose(() => controller.transcript.removeSubscriber(connection));
            await externalSessions.importHistory(controller);
            return {};
        },
        'session.history': async ({ sessionId, beforeSequence }) => {
            const controller = controllers.getController(sessionId);
            if (beforeSequence === undefined) {
                await externalSessions.importHistory(controller);
            }
            return controller.transcript.readPage(beforeSequence);
        },
        answer: ({ questionId, answer, source }, { device }) => {
            const controller = controllers.getController(questionStore.getQuestion(questionId).sessionId);
            controller.answerQuestion(questionId, { answer, answeredBy: source, deviceName: device.name });
            return { question: questionStore.getQuestion(questionId) };
        },
    };
}
