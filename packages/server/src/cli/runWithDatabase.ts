import { existsSync } from 'node:fs';
import type { Database } from 'better-sqlite3';
import { openDatabase } from '../storage/openDatabase';
import { databaseConfigurationSchema, parseConfiguration } from './configuration';

/** Runs an operator command on the server's database. A mistyped path is an error and creates no new database. */
export async function runWithDatabase(
    environment: NodeJS.ProcessEnv,
    runCommand: (database: Database) => unknown,
): Promise<void> {
    const databasePath = parseConfiguration(databaseConfigurationSchema, environment).SIDEDESK_DATABASE_PATH;
    if (!existsSync(databasePath)) {
        throw new Error(`SIDEDESK_DATABASE_PATH must name the server's database, but "${databasePath}" does not exist`);
    }
    const database = openDatabase(databasePath);
    try {
        await runCommand(database);
    } finally {
        database.close();
    }
}
