export const SESSION_TABLES = `
    CREATE TABLE trusted_directories (path TEXT PRIMARY KEY) STRICT;

    CREATE TABLE registered_agents (id TEXT PRIMARY KEY, registration_json TEXT NOT NULL) STRICT;

    CREATE TABLE agent_options (
        agent_id TEXT NOT NULL,
        working_directory TEXT NOT NULL,
        options_json TEXT NOT NULL,
        UNIQUE (agent_id, working_directory)
    ) STRICT;

    CREATE TABLE sessions (
        id TEXT PRIMARY KEY,
        session_json TEXT NOT NULL,
        conversation_id TEXT,
        history_cursor INTEGER NOT NULL DEFAULT 0,
        recorded_until INTEGER NOT NULL DEFAULT 0,
        updated_at REAL GENERATED ALWAYS AS (session_json ->> 'updatedAt') VIRTUAL,
        is_active INTEGER GENERATED ALWAYS AS (
            session_json ->> 'state' IN ('running', 'waiting') OR session_json ->> 'externalControl' IS NOT NULL
        ) VIRTUAL
    ) STRICT;
    CREATE INDEX sessions_by_update_time ON sessions (updated_at);
    CREATE INDEX sessions_by_activity ON sessions (is_active);

    -- Every conversation that a session has had, so that none is listed again as an external session.
    CREATE TABLE conversations (
        agent_id TEXT NOT NULL,
        id TEXT NOT NULL,
        session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
        PRIMARY KEY (agent_id, id)
    ) STRICT;

    CREATE TABLE images (
        id TEXT PRIMARY KEY,
        mime_type TEXT NOT NULL,
        byte_count INTEGER NOT NULL,
        session_id TEXT REFERENCES sessions ON DELETE SET NULL,
        created_at INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE messages (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
        id TEXT NOT NULL,
        content_json TEXT NOT NULL,
        delivery TEXT GENERATED ALWAYS AS (content_json ->> 'delivery') VIRTUAL,
        tool_status TEXT GENERATED ALWAYS AS (content_json ->> 'status') VIRTUAL,
        created_at INTEGER NOT NULL,
        UNIQUE (session_id, id)
    ) STRICT;
    CREATE INDEX messages_by_session ON messages (session_id, sequence);
    CREATE INDEX unsettled_messages ON messages (session_id, sequence)
        WHERE delivery IN ('queued', 'sent') OR tool_status = 'running';

    CREATE TABLE questions (
        id TEXT PRIMARY KEY,
        session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
        question_json TEXT NOT NULL,
        state TEXT GENERATED ALWAYS AS (question_json ->> '$.resolution.state') VIRTUAL
    ) STRICT;
    CREATE INDEX questions_by_state ON questions (state, session_id);
`;
