import { posix } from 'node:path';
import { type ProcessRecord, runSystemTool } from './processReader';

const PS_COLUMNS = ['pid', 'ppid', 'pgid', 'stat', 'time', 'lstart', 'args'];
const PS_LINE_PATTERN = /^ *(\d+) +(\d+) +(\d+) +(\S+) +(\S+) +(\w{3} \w{3} +\d+ [\d:]+ \d{4}) +(.*)$/s;
/** The path of a macOS application often has spaces, so its first word is not the executable. */
const APPLICATION_NAME_PATTERN = /^\/(?:(?! [-/]).)*\/Contents\/MacOS\/(.+?)(?= [-/]|$)/;

/** Parses `[days-]hours:minutes:seconds` (Linux) or `minutes:seconds.hundredths` (macOS). */
function parseCpuTimeMs(timeText: string): number {
    const [seconds = 0, minutes = 0, hours = 0, days = 0] = timeText.split(/[-:]/).map(Number).reverse();
    return Math.round((((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000);
}

function getProgramName(command: string): string {
    const [firstWord = ''] = command.split(' ', 1);
    // A login shell is listed as "-zsh", and a process title can read "nginx: worker process".
    return APPLICATION_NAME_PATTERN.exec(command)?.[1] ?? posix.basename(firstWord).replace(/^-|:$/g, '');
}

/** Omits zombies, and kernel threads, which are in group 0. */
export function parsePsOutput(output: string): ProcessRecord[] {
    return output.split('\n').flatMap((line) => {
        const [, pid, parentPid, groupId, state = '', cpuTime = '', startTime = '', command = ''] =
            PS_LINE_PATTERN.exec(line) ?? [];
        if (pid === undefined || state.startsWith('Z') || groupId === '0') {
            return [];
        }
        return {
            pid: Number(pid),
            parentPid: Number(parentPid),
            groupId: Number(groupId),
            startTime,
            cpuTimeMs: parseCpuTimeMs(cpuTime),
            name: getProgramName(command),
            command: command.trimEnd(),
        };
    });
}

/** `utf8Locale` keeps non-ASCII arguments readable. Dates and numbers stay in the C locale. */
export async function listPosixProcesses(utf8Locale: string): Promise<ProcessRecord[]> {
    const args = ['xww', ...PS_COLUMNS.flatMap((column) => ['-o', `${column}=`])];
    return parsePsOutput(await runSystemTool('ps', args, { PATH: process.env.PATH, LC_CTYPE: utf8Locale, TZ: 'UTC' }));
}
