import { appendFileSync, readFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { hasSystemErrorCode } from '../systemErrors';

export const MAX_LOG_FILE_BYTES: number = 1024 * 1024;

function readFileLines(path: string): string[] {
    try {
        // What follows the last line break is a line that is still being written.
        return readFileSync(path, 'utf8').split('\n').slice(0, -1);
    } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT')) {
            return [];
        }
        throw error;
    }
}

/** The daemon's log: the current file and the one before it. Writes are synchronous, so a crash loses no line. */
export class RotatingLog {
    readonly path: string;
    private readonly previousPath: string;

    constructor(stateDirectory: string) {
        this.path = join(stateDirectory, 'daemon.log');
        this.previousPath = `${this.path}.1`;
    }

    /** Implements pino's `DestinationStream`. */
    write(line: string): void {
        try {
            const byteCount = statSync(this.path, { throwIfNoEntry: false })?.size ?? 0;
            if (byteCount + Buffer.byteLength(line) > MAX_LOG_FILE_BYTES) {
                renameSync(this.path, this.previousPath);
            }
            appendFileSync(this.path, line, { mode: 0o600 });
        } catch {
            // The line is dropped: a log on a full disk must not fail the operation that wrote to it.
        }
    }

    /** Oldest first. */
    readLines(): string[] {
        return [this.previousPath, this.path].flatMap(readFileLines);
    }
}
