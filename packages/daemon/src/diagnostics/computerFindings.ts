import { existsSync, readFileSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { parseLogEntry, STOPPED_MESSAGE } from '../logging/logEntries';
import type { RotatingLog } from '../logging/RotatingLog';
import type { SleepInhibitorState } from '../power/SleepInhibitor';
import type { Finding } from './finding';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_FREE_MEGABYTES = 100;

/** Relative to the home directory, as in docs/start-at-login.md. */
const SERVICE_FILE_PATHS = ['.config/systemd/user/sidedesk.service', 'Library/LaunchAgents/app.sidedesk.daemon.plist'];
/** The path of Node.js or of the CLI bundle, between quotes or XML tags. */
const PROGRAM_PATH_PATTERN = /(?<=[">])\/[^"<\n]*\/(?:node|main\.js)(?=["<])/g;

/** For a daemon that is not running. */
export function checkLastExit(log: RotatingLog): Finding {
    const lastLine = log.readLines().at(-1);
    return lastLine === undefined || parseLogEntry(lastLine)?.msg === STOPPED_MESSAGE
        ? { summary: 'not running', remedy: 'Start it with "sidedesk start".' }
        : {
              summary: 'not running; its last run ended unexpectedly',
              remedy: 'See "sidedesk logs", then start it with "sidedesk start".',
          };
}

export function checkStateDirectory(stateDirectory: string): Finding {
    if (!existsSync(stateDirectory)) {
        return { summary: `${stateDirectory} is created at the first start` };
    }
    const { bavail: freeBlockCount, bsize: blockBytes } = statfsSync(stateDirectory);
    const freeMegabytes = Math.floor((freeBlockCount * blockBytes) / BYTES_PER_MEGABYTE);
    if (freeMegabytes >= MIN_FREE_MEGABYTES) {
        return { summary: stateDirectory };
    }
    return {
        summary: `${stateDirectory} has ${freeMegabytes} MB free`,
        remedy: 'Free some space. Agents cannot work on a full disk. Paired devices stay paired.',
    };
}

/** Undefined without a service file. A version manager can remove the Node.js that the file names. */
export function checkServiceFile(homeDirectory: string): Finding | undefined {
    const servicePath = SERVICE_FILE_PATHS.map((path) => join(homeDirectory, path)).find(existsSync);
    if (!servicePath) {
        return undefined;
    }
    const programPaths = readFileSync(servicePath, 'utf8').match(PROGRAM_PATH_PATTERN);
    const missingPath = programPaths?.find((path) => !existsSync(path));
    return missingPath
        ? { summary: `${missingPath} does not exist`, remedy: `Correct this path in ${servicePath}.` }
        : { summary: servicePath };
}

export function describeSleepInhibitor(state: SleepInhibitorState): Finding {
    switch (state) {
        case 'off':
            return { summary: 'allowed while an agent works (--no-keep-awake)' };
        case 'idle':
            return { summary: 'allowed until an agent works' };
        case 'inhibiting':
            return { summary: 'prevented, because an agent is working' };
        case 'failed':
            return {
                summary: 'could not be prevented while an agent worked',
                remedy: "Turn off automatic sleep in this computer's power settings.",
            };
    }
}
