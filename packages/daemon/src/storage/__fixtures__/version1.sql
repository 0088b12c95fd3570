-- A dump of a format 1 database. Its keys and tokens were generated for this fixture.
PRAGMA user_version = 1;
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
CREATE TABLE ci_connections (
    name TEXT PRIMARY KEY,
    provider TEXT NOT NULL,
    address TEXT NOT NULL,
    user_name TEXT,
    token TEXT NOT NULL,
    projects_json TEXT NOT NULL
) STRICT;
CREATE TABLE push_subscriptions (
    device_id TEXT PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    subscription_json TEXT NOT NULL
) STRICT;
INSERT INTO identity VALUES (1, X'777E7F70F0D9F3C76F03CEE0B844244D1E3AB1B51DA03335D584A2553DE80757', X'6FE43082DAAB0F66E1ABCF0C7AED9BE9023D68329A1F18F2B067FA8E219E2EF6');
INSERT INTO devices VALUES ('251ac183', 'Preview phone', X'4E7AD690F2213EB89100E40472C082A4EC93881A1ED526B90279FF916B668A23', 1799389297728);
INSERT INTO relay_tokens VALUES ('251ac183', 'http://127.0.0.1:7430', '84ed4425763db505e9d76a1db45ca4dca5ea732fe1782c1a7d5f30c6b0dfc9d6');
INSERT INTO mutations VALUES ('251ac183', 'd0c90adbb462d982823aedff', '{"type":"error","id":"d0c90adbb462d982823aedff","code":"directory_not_trusted","message":"workingDirectory \"/home/ada/projects/corner-shop\" is not trusted"}', 1799389302470);
INSERT INTO mutations VALUES ('251ac183', 'feae5de6d17e732d43301fbc', '{"type":"response","id":"feae5de6d17e732d43301fbc","body":{"session":{"id":"a4de7ea0-5168-4e76-90a4-b7a6dc634210","agentId":"demo","agentName":"Demo agent","topic":"/ask npm install","workingDirectory":"/home/ada/projects/corner-shop","branch":"main","modeId":"default","state":"running","isUnattended":false,"startedAt":1799389303504,"updatedAt":1799389303504}}}', 1799389303485);
INSERT INTO mutations VALUES ('251ac183', '64e0ef11ba5c5964a00a64b2', '{"type":"response","id":"64e0ef11ba5c5964a00a64b2","body":{"question":{"id":"702a3cfe-a777-40ad-9cc9-b1c23099c06c","sessionId":"a4de7ea0-5168-4e76-90a4-b7a6dc634210","command":"npm install","risk":{"level":"medium","reason":"runs_program"},"options":[{"id":"always","kind":"always_allow","label":"Always allow"},{"id":"allow","kind":"allow","label":"Allow"},{"id":"deny","kind":"deny","label":"Deny"}],"createdAt":1799389304524,"resolution":{"state":"answered","answer":{"type":"option","optionId":"allow"},"answeredBy":"phone","deviceName":"Preview phone"},"kind":"permission"}}}', 1799389305617);
INSERT INTO shared_directories VALUES ('/home/ada/projects/corner-shop');
INSERT INTO trusted_directories VALUES ('/home/ada/projects/corner-shop');
INSERT INTO registered_agents VALUES ('reviewer', '{"name":"Reviewer","command":"cat","args":[],"speaksAcp":false}');
INSERT INTO agent_options VALUES ('demo', '/home/ada/projects/corner-shop', '{"modes":[{"name":"Default","description":"Asks before edits and commands","id":"default"},{"name":"Plan","description":"Proposes a plan and changes nothing","id":"plan"}],"models":[{"id":"thorough","name":"Thorough"},{"id":"fast","name":"Fast"}],"commands":[{"id":"demo","name":"/demo","description":"Ask a low, a medium and a high question"},{"id":"edit","name":"/edit","description":"Add a discount to the cart"},{"id":"explain","name":"/explain","description":"Reply with markdown and code"},{"id":"form","name":"/form","description":"Ask two multiple-choice questions"},{"id":"image","name":"/image","description":"Reply with an image"},{"id":"plan","name":"/plan","description":"Propose a plan"}]}');
INSERT INTO sessions VALUES ('a4de7ea0-5168-4e76-90a4-b7a6dc634210', '{"id":"a4de7ea0-5168-4e76-90a4-b7a6dc634210","agentId":"demo","agentName":"Demo agent","topic":"/ask npm install","workingDirectory":"/home/ada/projects/corner-shop","branch":"main","modeId":"default","state":"idle","isUnattended":false,"startedAt":1799389303504,"updatedAt":1799389305675,"modelId":"thorough","resumeCommand":"node --resume 93e1b5ed-6437-449b-8a12-30a6212ef6f3"}', '93e1b5ed-6437-449b-8a12-30a6212ef6f3', 0, 1799389305673);
INSERT INTO conversations VALUES ('demo', '93e1b5ed-6437-449b-8a12-30a6212ef6f3', 'a4de7ea0-5168-4e76-90a4-b7a6dc634210');
INSERT INTO messages VALUES (2, 'a4de7ea0-5168-4e76-90a4-b7a6dc634210', '722f5101-7b9e-4895-a43c-585948990234', '{"role":"user","text":"/ask npm install","delivery":"confirmed"}', 1799389303506);
INSERT INTO messages VALUES (3, 'a4de7ea0-5168-4e76-90a4-b7a6dc634210', '6b3369ce-e367-4893-99a1-e944008ba2b8', '{"toolKind":"execute","text":"npm install","output":"ok","status":"completed","role":"tool","omittedOutputLength":0}', 1799389304519);
INSERT INTO messages VALUES (4, 'a4de7ea0-5168-4e76-90a4-b7a6dc634210', '8ffcb7e8-3f69-41f3-b058-f9a46d2b9b4c', '{"role":"question","question":{"id":"702a3cfe-a777-40ad-9cc9-b1c23099c06c","sessionId":"a4de7ea0-5168-4e76-90a4-b7a6dc634210","command":"npm install","risk":{"level":"medium","reason":"runs_program"},"options":[{"id":"always","kind":"always_allow","label":"Always allow"},{"id":"allow","kind":"allow","label":"Allow"},{"id":"deny","kind":"deny","label":"Deny"}],"createdAt":1799389304524,"resolution":{"state":"answered","answer":{"type":"option","optionId":"allow"},"answeredBy":"phone","deviceName":"Preview phone"},"kind":"permission"}}', 1799389305618);
INSERT INTO messages VALUES (5, 'a4de7ea0-5168-4e76-90a4-b7a6dc634210', 'd10f3853-5d85-401c-a66f-f3feafbfd79d', '{"role":"agent","text":"The command ran."}', 1799389305633);
INSERT INTO questions VALUES ('702a3cfe-a777-40ad-9cc9-b1c23099c06c', 'a4de7ea0-5168-4e76-90a4-b7a6dc634210', '{"id":"702a3cfe-a777-40ad-9cc9-b1c23099c06c","sessionId":"a4de7ea0-5168-4e76-90a4-b7a6dc634210","command":"npm install","risk":{"level":"medium","reason":"runs_program"},"options":[{"id":"always","kind":"always_allow","label":"Always allow"},{"id":"allow","kind":"allow","label":"Allow"},{"id":"deny","kind":"deny","label":"Deny"}],"createdAt":1799389304524,"resolution":{"state":"answered","answer":{"type":"option","optionId":"allow"},"answeredBy":"phone","deviceName":"Preview phone"},"kind":"permission"}');
INSERT INTO dev_servers VALUES ('b0801bce', 'corner-shop', 'npm run dev', '/home/ada/projects/corner-shop', '/bin/bash', '["-c","npm run dev"]', 'cli', '{"state":"stopped","cause":"never_started"}', '');
INSERT INTO ci_connections VALUES ('gitlab.acme.test', 'gitlab', 'http://127.0.0.1:7430/ci', 'ada', 'fake-ci-token-5f0c2e91d7', '["acme/platform/payments"]');
