const INITIAL_TABLES = `
    CREATE TABLE accounts (
        id TEXT PRIMARY KEY,
        email TEXT NOT NULL UNIQUE
    ) STRICT;

    -- A used or replaced code keeps its row for a day, because the rows are also the per-address limit.
    CREATE TABLE sign_in_codes (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        email_hash TEXT NOT NULL,
        salt BLOB NOT NULL,
        code_hash BLOB NOT NULL,
        attempt_count INTEGER NOT NULL DEFAULT 0,
        is_used INTEGER NOT NULL DEFAULT 0,
        created_at INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash);

    CREATE TABLE sessions (
        token_hash TEXT PRIMARY KEY,
        account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        expires_at INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX sessions_by_account ON sessions (account_id);

    -- source is "purchase/<purchase id>" or "operator/<account id>".
    CREATE TABLE entitlements (
        source TEXT PRIMARY KEY,
        account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
        plan TEXT NOT NULL,
        expires_at INTEGER NOT NULL,
        revoked_through INTEGER NOT NULL DEFAULT 0
    ) STRICT;
    CREATE INDEX entitlements_by_account ON entitlements (account_id);

    CREATE TABLE relay_registrations (
        computer_id TEXT NOT NULL,
        token_hash TEXT NOT NULL,
        last_seen_at INTEGER NOT NULL,
        PRIMARY KEY (computer_id, token_hash)
    ) STRICT;

    CREATE TABLE push_registrations (
        id TEXT PRIMARY KEY,
        handle_hash TEXT NOT NULL UNIQUE,
        push_token TEXT NOT NULL,
        expires_at INTEGER NOT NULL
    ) STRICT;
`;

/** `PRAGMA user_version` counts the migrations applied. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [INITIAL_TABLES];
