export type SessionRoutes = {
    NewSession: undefined;
    Chat: { sessionId: string };
};
