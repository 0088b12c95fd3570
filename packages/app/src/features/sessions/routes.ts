import type { ChatImage } from '@sidedesk/protocol';

export type SessionRoutes = {
    NewSession: undefined;
    ArchivedSessions: undefined;
    SessionDetails: { sessionId: string };
    Chat: { sessionId: string };
    ChatImage: { image: ChatImage };
};
