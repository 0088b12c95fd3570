-- A dump of a format 1 database. Its keys and tokens were generated for this fixture.
PRAGMA user_version = 1;
CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE
) STRICT;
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
INSERT INTO accounts VALUES ('fec4adbf-644c-45a5-a257-d5e883831707', 'ada@example.test');
INSERT INTO sign_in_codes VALUES (1, 'b97222ea69dadf792baa97fa768ecb840a0023714c831ab1328838cba9f7f437', X'EE196FA4754EFC741E240A16FF25FA3C', X'8B17CDDB8A6FEA4985B2F43958A58ABD7A54CB1558977BA2A99D90EFDE965F37', 1, 1, 1799389298962);
INSERT INTO sessions VALUES ('e221b31a00e02d6d6f3763b43fb953599c2d687733c44dc7f8dd3c598f7534a9', 'fec4adbf-644c-45a5-a257-d5e883831707', 1814941299745);
INSERT INTO entitlements VALUES ('purchase/1799389299734', 'fec4adbf-644c-45a5-a257-d5e883831707', 'monthly', 1801981299734, 0);
INSERT INTO relay_registrations VALUES ('a4f9a9762f092537b3e03c4cae7882f6037d9d41658a2dab4dc50312b5f00c6a', '84ed4425763db505e9d76a1db45ca4dca5ea732fe1782c1a7d5f30c6b0dfc9d6', 1799389300911);
