export const CORE_TABLES = `
    CREATE TABLE identity (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        static_private_key BLOB NOT NULL,
        relay_private_key BLOB NOT NULL
    ) STRICT;

    CREATE TABLE devices (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        public_key BLOB NOT NULL UNIQUE,
        paired_at INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE relay_tokens (
        device_id TEXT PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
        server_url TEXT NOT NULL,
        token_hash TEXT NOT NULL
    ) STRICT;

    CREATE TABLE mutations (
        device_id TEXT NOT NULL REFERENCES devices ON DELETE CASCADE,
        request_id TEXT NOT NULL,
        reply_json TEXT,
        received_at INTEGER NOT NULL,
        PRIMARY KEY (device_id, request_id)
    ) STRICT;
    CREATE INDEX mutations_by_age ON mutations (received_at);

    CREATE TABLE child_processes (
        pid INTEGER PRIMARY KEY,
        start_time TEXT NOT NULL
    ) STRICT;

    CREATE TABLE shared_directories (path TEXT PRIMARY KEY) STRICT;
`;
