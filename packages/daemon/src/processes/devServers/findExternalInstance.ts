import { basename } from 'node:path';
import type { ProcessReader } from '../platforms/processReader';
import type { DevServerDefinition } from './DevServerStore';

const VARIABLE_ASSIGNMENTS_PATTERN = /^(\w+=\S*\s+)+/;
/** Words that are optional when typing a command, or that the system inserts when it runs a script. */
const IGNORED_WORD_PATTERN = /^(run|node|sh|bash|ruby|python[\d.]*)$/i;

/** Gives `PORT=3000 yarn run dev` and `node /opt/yarn/bin/yarn.js dev` the same form. */
function normalizeCommand(command: string): string {
    return command
        .replace(VARIABLE_ASSIGNMENTS_PATTERN, '')
        .split(/\s+/)
        .filter((word) => !IGNORED_WORD_PATTERN.test(basename(word)))
        .map((word, index) => (index === 0 && word.startsWith('/') ? basename(word) : word))
        .map((word) => word.replace(/\.[cm]?js$/, ''))
        .join(' ');
}

/** The PID of a process that runs the same command in the same directory, such as one started in a terminal. */
export async function findExternalInstance(
    reader: ProcessReader,
    { command, workingDirectory }: DevServerDefinition,
): Promise<number | undefined> {
    const expectedCommand = normalizeCommand(command);
    const records = await reader.listProcesses();
    for (const { pid } of records.filter((record) => normalizeCommand(record.command) === expectedCommand)) {
        if ((await reader.readWorkingDirectory(pid)) === workingDirectory) {
            return pid;
        }
    }
    return undefined;
}
