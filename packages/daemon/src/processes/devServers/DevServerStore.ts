import { randomBytes } from 'node:crypto';
import { type DevServerStoppedStatus, ProtocolError } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

const ID_BYTES = 4;
const INITIAL_STATUS: DevServerStoppedStatus = { state: 'stopped', cause: 'never_started' };
const SELECT_DEV_SERVERS = `
    SELECT id, name, command, working_directory AS workingDirectory, program, args_json AS argsJson, source,
        stopped_status_json AS stoppedStatusJson
    FROM dev_servers`;

export interface DevServerDefinition {
    name: string;
    /** For display. `program` and `args` are what runs. */
    command: string;
    workingDirectory: string;
    program: string;
    args: string[];
    source: 'cli' | 'device';
}

export interface SavedDevServer extends DevServerDefinition {
    id: string;
    /** Applies whenever the server is not running. */
    stoppedStatus: DevServerStoppedStatus;
}

type DevServerRow = Omit<SavedDevServer, 'args' | 'stoppedStatus'> & { argsJson: string; stoppedStatusJson: string };

function parseRow({ argsJson, stoppedStatusJson, ...columns }: DevServerRow): SavedDevServer {
    return {
        ...columns,
        args: JSON.parse(argsJson) as string[],
        stoppedStatus: JSON.parse(stoppedStatusJson) as DevServerStoppedStatus,
    };
}

export class DevServerStore {
    constructor(private readonly database: Database) {}

    listDevServers(): SavedDevServer[] {
        return this.database.prepare<[], DevServerRow>(`${SELECT_DEV_SERVERS} ORDER BY rowid`).all().map(parseRow);
    }

    getDevServer(devServerId: string): SavedDevServer {
        const row = this.database
            .prepare<[string], DevServerRow>(`${SELECT_DEV_SERVERS} WHERE id = ?`)
            .get(devServerId);
        if (!row) {
            throw new ProtocolError('not_found', `devServerId "${devServerId}" does not exist`);
        }
        return parseRow(row);
    }

    /** Returns the id. A command has one entry per directory: saving it again from the CLI updates that entry. */
    saveDevServer({ args, ...columns }: DevServerDefinition): string {
        const statement = this.database.prepare(`
            INSERT INTO dev_servers (id, name, command, working_directory, program, args_json, source, stopped_status_json)
            VALUES (:id, :name, :command, :workingDirectory, :program, :argsJson, :source, :stoppedStatusJson)
            ON CONFLICT (working_directory, command) DO UPDATE
            SET name = :name, program = :program, args_json = :argsJson, source = :source WHERE :source = 'cli'`);
        statement.run({
            ...columns,
            id: randomBytes(ID_BYTES).toString('hex'),
            argsJson: JSON.stringify(args),
            stoppedStatusJson: JSON.stringify(INITIAL_STATUS),
        });
        return this.database
            .prepare('SELECT id FROM dev_servers WHERE working_directory = ? AND command = ?')
            .pluck()
            .get(columns.workingDirectory, columns.command) as string;
    }

    deleteDevServer(devServerId: string): void {
        this.database.prepare('DELETE FROM dev_servers WHERE id = ?').run(devServerId);
    }

    saveRunResult(devServerId: string, status: DevServerStoppedStatus, output: string): void {
        this.database
            .prepare('UPDATE dev_servers SET stopped_status_json = ?, output = ? WHERE id = ?')
            .run(JSON.stringify(status), output, devServerId);
    }

    readOutput(devServerId: string): string {
        const statement = this.database.prepare<[string], string>('SELECT output FROM dev_servers WHERE id = ?');
        return statement.pluck().get(devServerId) ?? '';
    }
}
