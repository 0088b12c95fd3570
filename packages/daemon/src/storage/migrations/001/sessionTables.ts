export const SESSION_TABLES = `
    CREATE TABLE trusted_directories (path TEXT PRIMARY KEY) STRICT;

    CREATE TABLE sessions (
        id TEXT PRIMARY KEY,
        agent_id TEXT NOT NULL,
        agent_name TEXT NOT NULL,
        conversation_id TEXT,
        topic TEXT NOT NULL,
        working_directory TEXT NOT NULL,
        branch TEXT,
        state TEXT NOT NULL,
        is_unattended INTEGER NOT NULL,
        started_at INTEGER NOT NULL,
        updated_at INTEGER NOT NULL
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
