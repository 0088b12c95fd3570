import type { ComputerConnection } from '@sidedesk/client';
import { type AgentSession, agentSessionSchema, type Question, questionSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ComputerCache } from '@/runtime/ComputerCache';

const CACHE_KEY = 'overview';

const cachedOverviewSchema = z.object({
    /** False until the computer has sent its sessions once. */
    isLoaded: z.boolean(),
    sessions: z.array(agentSessionSchema),
    /** Oldest first. */
    pendingQuestions: z.array(questionSchema),
});

export interface SessionOverview extends z.infer<typeof cachedOverviewSchema> {
    /** Each session's last question, if another device, the watch or the computer answered it. */
    answeredQuestions: Question[];
}

/** Most recently active first. Sorts in place. */
export function sortByActivity(sessions: AgentSession[]): AgentSession[] {
    return sessions.sort((first, second) => second.updatedAt - first.updatedAt);
}

export function dismissAnsweredQuestion(store: StoreApi<SessionOverview>, questionId: string): void {
    store.setState(({ answeredQuestions }) => ({
        answeredQuestions: answeredQuestions.filter(({ id }) => id !== questionId),
    }));
}

function applyQuestionUpdate(overview: SessionOverview, question: Question): Partial<SessionOverview> {
    const pendingQuestions = overview.pendingQuestions.filter(({ id }) => id !== question.id);
    const answeredQuestions = overview.answeredQuestions.filter(({ sessionId }) => sessionId !== question.sessionId);
    if (question.resolution.state === 'pending') {
        pendingQuestions.push(question);
    } else if (question.resolution.state === 'answered') {
        answeredQuestions.push(question);
    }
    return { pendingQuestions, answeredQuestions };
}

/** A computer's recent sessions and pending questions: first from the cache, then kept current by the daemon. */
export function createSessionOverview(connection: ComputerConnection, cache: ComputerCache): StoreApi<SessionOverview> {
    const store = createStore<SessionOverview>(() => ({
        isLoaded: false,
        sessions: [],
        pendingQuestions: [],
        ...cache.readValue(CACHE_KEY, cachedOverviewSchema),
        answeredQuestions: [],
    }));
    store.subscribe((overview) => cache.writeSnapshot(CACHE_KEY, overview));

    connection.onHello(({ sessions, pendingQuestions }) =>
        store.setState({ isLoaded: true, sessions, pendingQuestions, answeredQuestions: [] }),
    );
    connection.onEvent('session.update', (session) => {
        store.setState(({ sessions }) => ({
            sessions: sortByActivity([session, ...sessions.filter(({ id }) => id !== session.id)]),
        }));
    });
    connection.onEvent('session.remove', ({ sessionId }) => {
        store.setState(({ sessions }) => ({ sessions: sessions.filter(({ id }) => id !== sessionId) }));
    });
    connection.onEvent('question', (question) => store.setState((overview) => applyQuestionUpdate(overview, question)));
    return store;
}
