export const NOTIFICATION_TABLES = `
    CREATE TABLE push_subscriptions (
        device_id TEXT PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
        subscription_json TEXT NOT NULL
    ) STRICT;
`;
