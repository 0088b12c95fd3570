import { ProtocolError } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

export function trustDirectory(database: Database, realPath: string): void {
    database.prepare('INSERT OR IGNORE INTO trusted_directories (path) VALUES (?)').run(realPath);
}

/**
 * Headless agents run a project's hooks without asking. Trust is not inherited, because a trusted directory can
 * later receive a clone of someone else's repository.
 */
export function assertDirectoryTrusted(database: Database, realPath: string): void {
    if (!database.prepare('SELECT 1 FROM trusted_directories WHERE path = ?').get(realPath)) {
        throw new ProtocolError('directory_not_trusted', `workingDirectory "${realPath}" is not trusted`);
    }
}
