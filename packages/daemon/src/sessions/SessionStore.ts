import { type AgentSession, ProtocolError } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

type SessionRow = Omit<AgentSession, 'isUnattended'> & { isUnattended: number };

const SELECT_SESSIONS = `
    SELECT id, agent_id AS agentId, agent_name AS agentName, topic, working_directory AS workingDirectory, branch,
        state, is_unattended AS isUnattended, started_at AS startedAt, updated_at AS updatedAt
    FROM sessions`;

function convertRow(row: SessionRow): AgentSession {
    return { ...row, isUnattended: row.isUnattended === 1 };
}

export class SessionStore {
    constructor(private readonly database: Database) {}

    listSessions(): AgentSession[] {
        return this.database
            .prepare<[], SessionRow>(`${SELECT_SESSIONS} ORDER BY updated_at DESC`)
            .all()
            .map(convertRow);
    }

    getSession(sessionId: string): AgentSession {
        const row = this.database.prepare<[string], SessionRow>(`${SELECT_SESSIONS} WHERE id = ?`).get(sessionId);
        if (!row) {
            throw new ProtocolError('not_found', `No session has sessionId "${sessionId}"`);
        }
        return convertRow(row);
    }

    saveSession(session: AgentSession): void {
        this.database
            .prepare(
                `INSERT INTO sessions (id, agent_id, agent_name, topic, working_directory, branch, state, is_unattended,
                    started_at, updated_at)
                VALUES (@id, @agentId, @agentName, @topic, @workingDirectory, @branch, @state, @isUnattended,
                    @startedAt, @updatedAt)
                ON CONFLICT DO UPDATE SET topic = @topic, branch = @branch, state = @state,
                    is_unattended = @isUnattended, updated_at = @updatedAt`,
            )
            .run({ ...session, isUnattended: Number(session.isUnattended) });
    }

    getConversationId(sessionId: string): string | undefined {
        const statement = this.database.prepare<[string], string | null>(
            'SELECT conversation_id FROM sessions WHERE id = ?',
        );
        return statement.pluck().get(sessionId) ?? undefined;
    }

    saveConversationId(sessionId: string, conversationId: string): void {
        this.database.prepare('UPDATE sessions SET conversation_id = ? WHERE id = ?').run(conversationId, sessionId);
    }
}
