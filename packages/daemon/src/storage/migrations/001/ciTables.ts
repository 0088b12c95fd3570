export const CI_TABLES = `
    CREATE TABLE ci_connections (
        name TEXT PRIMARY KEY,
        provider TEXT NOT NULL,
        address TEXT NOT NULL,
        user_name TEXT,
        token TEXT NOT NULL,
        projects_json TEXT NOT NULL
    ) STRICT;
`;
