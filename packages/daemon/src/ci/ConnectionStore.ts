import type { Database } from 'better-sqlite3';
import type { ConnectionSettings } from './connectionSettings';

type ConnectionRow = Omit<ConnectionSettings, 'projects'> & { projectsJson: string };

export class ConnectionStore {
    constructor(private readonly database: Database) {}

    listSettings(): ConnectionSettings[] {
        return this.database
            .prepare<[], ConnectionRow>(
                `SELECT name, provider, address, user_name AS userName, token, projects_json AS projectsJson
                 FROM ci_connections ORDER BY provider, name`,
            )
            .all()
            .map(({ projectsJson, ...row }) => ({ ...row, projects: JSON.parse(projectsJson) as string[] }));
    }

    findSettings(name: string): ConnectionSettings | undefined {
        return this.listSettings().find((settings) => settings.name === name);
    }

    saveSettings({ projects, ...settings }: ConnectionSettings): void {
        this.runErasingStatement(
            `INSERT OR REPLACE INTO ci_connections (name, provider, address, user_name, token, projects_json)
             VALUES (@name, @provider, @address, @userName, @token, @projectsJson)`,
            { ...settings, projectsJson: JSON.stringify(projects) },
        );
    }

    deleteSettings(name: string): void {
        this.runErasingStatement('DELETE FROM ci_connections WHERE name = @name', { name });
    }

    /** By default, SQLite would keep a deleted token in a free page and in the write-ahead log. */
    private runErasingStatement(sql: string, parameters: object): void {
        const previousMode = this.database.pragma('secure_delete', { simple: true }) as number;
        this.database.pragma('secure_delete = ON');
        this.database.prepare(sql).run(parameters);
        this.database.pragma(`secure_delete = ${previousMode}`);
        this.database.pragma('wal_checkpoint(TRUNCATE)');
    }
}
