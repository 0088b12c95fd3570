import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { applyMigrations } from '@sidedesk/protocol';
import Sqlite, { type Database } from 'better-sqlite3';
import { hasSystemErrorCode } from '../systemErrors';
import { MIGRATIONS } from './migrations';

/** Writes nothing to a current database, so that the daemon can start on a full disk. */
function migrateIfOutdated(database: Database): void {
    if (database.pragma('user_version', { simple: true }) !== MIGRATIONS.length) {
        applyMigrations(database, MIGRATIONS);
    }
}

/** The database's exclusive lock is also the daemon's single-instance lock: the OS releases it after a crash. */
export function openDatabase(stateDirectory: string): Database {
    const databasePath = join(stateDirectory, 'sidedesk.db');
    const database = new Sqlite(databasePath, { timeout: 0 });
    try {
        chmodSync(databasePath, 0o600);
        database.pragma('locking_mode = EXCLUSIVE');
        database.pragma('journal_mode = WAL');
        database.transaction(migrateIfOutdated).exclusive(database);
        return database;
    } catch (error) {
        database.close();
        if (hasSystemErrorCode(error, 'SQLITE_BUSY')) {
            throw new Error(`Sidedesk is already running for ${stateDirectory}. See "sidedesk status".`, {
                cause: error,
            });
        }
        if (hasSystemErrorCode(error, 'SQLITE_NOTADB', 'SQLITE_CORRUPT')) {
            throw new Error(`${databasePath} is damaged. Restore it from a backup, or delete it and pair again.`, {
                cause: error,
            });
        }
        throw error;
    }
}
