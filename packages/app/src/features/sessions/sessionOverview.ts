import type { ComputerConnection } from '@sidedesk/client';
import { agentSessionSchema, questionSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ComputerCache } from '@/runtime/ComputerCache';

const CACHE_KEY = 'overview';

const sessionOverviewSchema = z.object({
    /** False until the computer has sent its sessions once. */
    isLoaded: z.boolean(),
    sessions: z.array(agentSessionSchema),
    /** Oldest first. */
    pendingQuestions: z.array(questionSchema),
});
export type SessionOverview = z.infer<typeof sessionOverviewSchema>;

/** A computer's sessions and pending questions: first from the cache, then kept current by the daemon. */
export function createSessionOverview(connection: ComputerConnection, cache: ComputerCache): StoreApi<SessionOverview> {
    const store = createStore<SessionOverview>(
        () =>
            cache.readValue(CACHE_KEY, sessionOverviewSchema) ?? {
                isLoaded: false,
                sessions: [],
                pendingQuestions: [],
            },
    );
    store.subscribe((overview) => cache.writeSnapshot(CACHE_KEY, overview));

    connection.onHello(({ sessions, pendingQuestions }) =>
        store.setState({ isLoaded: true, sessions, pendingQuestions }),
    );
    connection.onEvent('session.update', (session) => {
        store.setState(({ sessions }) => ({ sessions: [session, ...sessions.filter(({ id }) => id !== session.id)] }));
    });
    connection.onEvent('question', (question) => {
        const otherQuestions = store.getState().pendingQuestions.filter(({ id }) => id !== question.id);
        const isPending = question.resolution.state === 'pending';
        store.setState({ pendingQuestions: isPending ? [...otherQuestions, question] : otherQuestions });
    });
    return store;
}
