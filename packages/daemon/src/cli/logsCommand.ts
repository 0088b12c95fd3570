import { setTimeout as delay } from 'node:timers/promises';
import { Command, InvalidArgumentError } from 'commander';
import { formatLogLine } from '../logging/logEntries';
import type { RotatingLog } from '../logging/RotatingLog';
import type { CliContext } from './cliContext';

const DEFAULT_ENTRY_COUNT = 100;
const FOLLOW_INTERVAL_MS = 500;

interface LogsOptions {
    lines: number;
    follow?: boolean;
    json?: boolean;
}

function parseEntryCount(countText: string): number {
    if (!/^\d+$/.test(countText)) {
        throw new InvalidArgumentError('It must be a whole number.');
    }
    return Number(countText);
}

async function printLog(log: RotatingLog, { lines: entryCount, follow, json }: LogsOptions): Promise<void> {
    const printLine = (line: string): void => console.log(json ? line : formatLogLine(line));
    let lines = log.readLines();
    if (lines.length === 0) {
        console.error(`Nothing has been logged to ${log.path} yet.`);
    }
    lines.slice(Math.max(0, lines.length - entryCount)).forEach(printLine);

    while (follow) {
        await delay(FOLLOW_INTERVAL_MS);
        // A rotation shifts the indexes, so the position is found by the last line, which has a timestamp.
        const lastLine = lines.at(-1) ?? '';
        lines = log.readLines();
        lines.slice(lines.lastIndexOf(lastLine) + 1).forEach(printLine);
    }
}

export function createLogsCommand({ log }: CliContext): Command {
    return new Command('logs')
        .description("print Sidedesk's log, which holds no prompts, commands, file text or secrets")
        .option('-n, --lines <count>', 'number of entries to print', parseEntryCount, DEFAULT_ENTRY_COUNT)
        .option('-f, --follow', 'keep printing new entries until Ctrl-C')
        .option('--json', 'print each entry as a line of JSON')
        .action((options: LogsOptions) => printLog(log, options));
}
