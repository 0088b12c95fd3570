export const PROCESS_TABLES = `
    CREATE TABLE dev_servers (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        command TEXT NOT NULL,
        working_directory TEXT NOT NULL,
        program TEXT NOT NULL,
        args_json TEXT NOT NULL,
        source TEXT NOT NULL CHECK (source IN ('cli', 'device')),
        stopped_status_json TEXT NOT NULL,
        output TEXT NOT NULL DEFAULT '',
        UNIQUE (working_directory, command)
    ) STRICT;
`;
