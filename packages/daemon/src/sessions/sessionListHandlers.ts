import { ProtocolError, type sessionMethods } from '@sidedesk/protocol';
import type { RequestHandlers } from '../transport/handlers';
import type { SessionController } from './SessionController';
import type { SessionControllers } from './SessionControllers';
import type { SessionStore } from './SessionStore';

type SessionListMethods = Pick<
    typeof sessionMethods,
    'session.list' | 'session.get' | 'session.configure' | 'session.rename' | 'session.end' | 'session.archive'
>;

export function createSessionListHandlers(
    sessionStore: SessionStore,
    controllers: SessionControllers,
): RequestHandlers<SessionListMethods> {
    function getOwnController(sessionId: string): SessionController {
        if (sessionStore.getSession(sessionId).externalControl) {
            throw new ProtocolError('session_open_on_computer', `sessionId "${sessionId}" is open on the computer`);
        }
        return controllers.getController(sessionId);
    }

    return {
        'session.list': ({ offset, ...filter }) => sessionStore.listSessions(filter, offset),
        'session.get': ({ sessionId }) => ({ session: sessionStore.getSession(sessionId) }),
        'session.configure': ({ sessionId, ...settings }) => {
            const { agent } = getOwnController(sessionId);
            sessionStore.updateSession(sessionId, settings);
            agent.changeSettings(settings);
            return {};
        },
        'session.rename': ({ sessionId, topic }) => {
            sessionStore.updateSession(sessionId, { topic, isRenamed: true });
            return {};
        },
        'session.end': ({ sessionId }) => {
            getOwnController(sessionId).finishSession();
            return {};
        },
        'session.archive': ({ sessionId, isArchived }) => {
            if (isArchived && !sessionStore.getSession(sessionId).externalControl) {
                controllers.getController(sessionId).finishSession();
            }
            sessionStore.updateSession(sessionId, { isArchived });
            return {};
        },
    };
}
