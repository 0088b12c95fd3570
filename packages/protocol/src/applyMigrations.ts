/** The part of a better-sqlite3 connection that migrations need. */
export interface MigratableDatabase {
    name: string;
    exec(sql: string): unknown;
    pragma(source: string, options?: { simple: boolean }): unknown;
}

/** Runs the `migrations` that `PRAGMA user_version` does not count yet. Call it inside a transaction. */
export function applyMigrations(database: MigratableDatabase, migrations: readonly string[]): void {
    const appliedCount = database.pragma('user_version', { simple: true }) as number;
    if (appliedCount > migrations.length) {
        throw new Error(`${database.name} was written by a newer Sidedesk (format ${appliedCount}). Update Sidedesk.`);
    }
    migrations.slice(appliedCount).forEach((migration) => database.exec(migration));
    database.pragma(`user_version = ${migrations.length}`);
}
