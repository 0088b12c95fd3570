import {
    type AgentSession,
    matchesSessionFilter,
    type MethodResult,
    ProtocolError,
    SESSION_PAGE_SIZE,
    type SessionFilter,
} from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import type { DeviceConnections } from '../transport/DeviceConnections';

/** How a session relates to the conversation that its agent keeps. */
export interface ConversationLink {
    /** Null until the agent has saved something to resume. */
    conversationId: string | null;
    historyCursor: number;
    /** The messages up to this time are stored already, under ids of the daemon's own. */
    recordedUntil: number;
}

export class SessionStore {
    constructor(
        private readonly database: Database,
        private readonly connections: DeviceConnections,
    ) {}

    listSessions(filter: SessionFilter, offset = 0): MethodResult<'session.list'> {
        const nextOffset = offset + SESSION_PAGE_SIZE;
        const sessions: AgentSession[] = [];
        for (const session of this.selectSessions('TRUE')) {
            if (matchesSessionFilter(session, filter) && sessions.push(session) > nextOffset) {
                return { sessions: sessions.slice(offset, nextOffset), nextOffset };
            }
        }
        return { sessions: sessions.slice(offset) };
    }

    /** Those in a turn, and those that are open on the computer. */
    listActiveSessions(): AgentSession[] {
        return [...this.selectSessions('is_active = 1')];
    }

    listExternalSessions(): AgentSession[] {
        return [...this.selectSessions("session_json ->> 'isExternal'")];
    }

    getSession(sessionId: string): AgentSession {
        const [session] = this.selectSessions('id = ?', sessionId);
        if (!session) {
            throw new ProtocolError('not_found', `No session has sessionId "${sessionId}"`);
        }
        return session;
    }

    findSessionOfConversation(agentId: string, conversationId: string): AgentSession | undefined {
        const condition = 'id = (SELECT session_id FROM conversations WHERE agent_id = ? AND id = ?)';
        const [session] = this.selectSessions(condition, agentId, conversationId);
        return session;
    }

    insertSession(session: AgentSession): void {
        this.database
            .prepare('INSERT INTO sessions (id, session_json) VALUES (?, ?)')
            .run(session.id, JSON.stringify(session));
    }

    /** Tells every device, unless nothing changed. An undefined value removes its field. */
    updateSession(sessionId: string, changes: Partial<AgentSession>): void {
        const oldSession = this.getSession(sessionId);
        const session = { ...oldSession, ...changes };
        const sessionJson = JSON.stringify(session);
        if (sessionJson !== JSON.stringify(oldSession)) {
            this.database.prepare('UPDATE sessions SET session_json = ? WHERE id = ?').run(sessionJson, sessionId);
            this.connections.broadcastEvent('session.update', session);
        }
    }

    deleteSession(sessionId: string): void {
        this.database.prepare('DELETE FROM sessions WHERE id = ?').run(sessionId);
        this.connections.broadcastEvent('session.remove', { sessionId });
    }

    getConversationLink(sessionId: string): ConversationLink {
        const statement = this.database.prepare<[string], ConversationLink>(
            `SELECT conversation_id AS conversationId, history_cursor AS historyCursor, recorded_until AS recordedUntil
            FROM sessions WHERE id = ?`,
        );
        return statement.get(sessionId) ?? { conversationId: null, historyCursor: 0, recordedUntil: 0 };
    }

    /** With `isResumable`, the session's next process continues this conversation. */
    addConversation({ id, agentId }: AgentSession, conversationId: string, isResumable: boolean): void {
        this.database
            .prepare('INSERT OR IGNORE INTO conversations (agent_id, id, session_id) VALUES (?, ?, ?)')
            .run(agentId, conversationId, id);
        if (isResumable) {
            this.database
                .prepare(
                    `UPDATE sessions SET conversation_id = @conversationId, history_cursor = 0
                    WHERE id = @id AND conversation_id IS NOT @conversationId`,
                )
                .run({ id, conversationId });
        }
    }

    saveHistoryCursor(sessionId: string, cursor: number): void {
        this.database.prepare('UPDATE sessions SET history_cursor = ? WHERE id = ?').run(cursor, sessionId);
    }

    saveRecordedUntil(sessionId: string, time: number): void {
        this.database.prepare('UPDATE sessions SET recorded_until = ? WHERE id = ?').run(time, sessionId);
    }

    /** Most recently active first. `condition` is SQL. */
    private *selectSessions(condition: string, ...parameters: string[]): Generator<AgentSession> {
        const statement = this.database.prepare<string[], string>(
            `SELECT session_json FROM sessions WHERE ${condition} ORDER BY updated_at DESC`,
        );
        for (const sessionJson of statement.pluck().iterate(...parameters)) {
            yield JSON.parse(sessionJson) as AgentSession;
        }
    }
}
