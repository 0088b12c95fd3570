import { chmodSync } from 'node:fs';
import { applyMigrations } from '@sidedesk/protocol';
import Sqlite, { type Database } from 'better-sqlite3';
import { MIGRATIONS } from './migrations';

/** Takes no exclusive lock, so that operator commands and backups work while the server runs. */
export function openDatabase(databasePath: string): Database {
    const database = new Sqlite(databasePath);
    chmodSync(databasePath, 0o600);
    database.pragma('journal_mode = WAL');
    database.transaction(applyMigrations).immediate(database, MIGRATIONS);
    return database;
}
