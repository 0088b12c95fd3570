import type { SerializedError } from './serializeError';

/** The last entry of a daemon that was asked to stop. */
export const STOPPED_MESSAGE = 'Sidedesk stopped';

interface LogEntry {
    time: number;
    level: string;
    msg: string;
    err?: SerializedError;
}

/** Undefined for a line that a full disk truncated. */
export function parseLogEntry(line: string): LogEntry | undefined {
    try {
        return JSON.parse(line) as LogEntry;
    } catch {
        return undefined;
    }
}

function listErrorLines({ type, code, stack = [], cause }: SerializedError): string[] {
    return [
        [type, code].filter(Boolean).join(' '),
        ...stack.map((frame) => `  ${frame}`),
        ...(cause ? ['caused by', ...listErrorLines(cause)] : []),
    ];
}

export function formatLogLine(line: string): string {
    const entry = parseLogEntry(line);
    if (!entry) {
        return line;
    }
    const { time, level, msg: message, err: error, ...fields } = entry;
    // The Swedish format is ISO 8601 in local time.
    const timeText = new Date(time).toLocaleString('sv');
    const fieldTexts = Object.entries(fields).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
    const heading = [timeText, String(level).padEnd(5), message, ...fieldTexts].join('  ');
    return [heading, ...(error ? listErrorLines(error) : [])].join('\n    ');
}
