import type { AgentSession, Question } from '@sidedesk/protocol';
import { sessionStrings } from '@/strings/sessions';
import type { SessionOverview } from './sessionOverview';

export type AgentRow = { key: string } & (
    | { type: 'caption'; text: string }
    | { type: 'question'; question: Question; session: AgentSession }
    | { type: 'terminals' }
    | { type: 'directory'; path: string; branch: string | null }
    | { type: 'session'; session: AgentSession; isLast: boolean }
);

function groupByDirectory(sessions: AgentSession[]): Map<string, AgentSession[]> {
    const groups = new Map<string, AgentSession[]>();
    for (const session of sessions) {
        const group = groups.get(session.workingDirectory) ?? [];
        group.push(session);
        groups.set(session.workingDirectory, group);
    }
    return groups;
}

function addCaption(text: string, rows: AgentRow[]): AgentRow[] {
    return rows.length > 0 ? [{ type: 'caption', key: text, text }, ...rows] : [];
}

/** Oldest first, so that a card stays where it is when it is answered elsewhere. */
function buildQuestionRows({ sessions, pendingQuestions, answeredQuestions }: SessionOverview): AgentRow[] {
    const questions = [...answeredQuestions, ...pendingQuestions].sort(
        (first, second) => first.createdAt - second.createdAt,
    );
    const questionRows = questions.flatMap((question): AgentRow[] => {
        const session = sessions.find(({ id }) => id === question.sessionId);
        return session ? [{ type: 'question', key: question.id, question, session }] : [];
    });
    return addCaption(
        pendingQuestions.length > 0 ? sessionStrings.needsAnswer : sessionStrings.justAnswered,
        questionRows,
    );
}

/** The rows above the sessions: questions, then the agents that run in a terminal. */
export function buildPinnedRows(overview: SessionOverview, hasAgentTerminals: boolean): AgentRow[] {
    const questionRows = buildQuestionRows(overview);
    return hasAgentTerminals ? [...questionRows, { type: 'terminals', key: 'terminals' }] : questionRows;
}

/** The sessions of each directory. `sessions` is ordered by most recent activity. */
export function buildSessionRows(sessions: AgentSession[]): AgentRow[] {
    const sessionRows = [...groupByDirectory(sessions)].flatMap(([path, group]): AgentRow[] => [
        { type: 'directory', key: path, path, branch: group[0]?.branch ?? null },
        ...group.map((session): AgentRow => ({
            type: 'session',
            key: session.id,
            session,
            isLast: session === group.at(-1),
        })),
    ]);
    return addCaption(sessionStrings.sessions, sessionRows);
}
