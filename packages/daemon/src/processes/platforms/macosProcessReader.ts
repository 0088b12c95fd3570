import { hasSystemErrorCode } from '../../systemErrors';
import { listPosixProcesses } from './posixProcesses';
import { type PortListener, type ProcessReader, runSystemTool } from './processReader';

const LSOF_NO_MATCH_EXIT_CODE = '1';

async function runLsof(selectionArgs: string[]): Promise<string> {
    try {
        return await runSystemTool('/usr/sbin/lsof', ['-nP', '-Fpn', ...selectionArgs]);
    } catch (error) {
        if (hasSystemErrorCode(error, LSOF_NO_MATCH_EXIT_CODE)) {
            return '';
        }
        throw error;
    }
}

/** Parses `lsof -F` output, in which a `p<pid>` line precedes one `n<address>:<port>` line for each socket. */
export function parseLsofOutput(output: string): PortListener[] {
    return output.split(/^p/m).flatMap((processSection) => {
        const pid = Number.parseInt(processSection, 10);
        return [...processSection.matchAll(/^n.*:(\d+)$/gm)].map(([, port]) => ({ pid, port: Number(port) }));
    });
}

export const macosProcessReader: ProcessReader = {
    listProcesses: () => listPosixProcesses('UTF-8'),
    listPortListeners: async () => parseLsofOutput(await runLsof(['-iTCP', '-sTCP:LISTEN'])),
    readWorkingDirectory: async (pid) => /^n(.+)$/m.exec(await runLsof(['-a', '-d', 'cwd', '-p', String(pid)]))?.[1],
};
