import { ProtocolError } from '@sidedesk/protocol';
import { executeFile } from '../../system/executeFile';
import { hasSystemErrorCode } from '../../systemErrors';
import { redactProcessError } from '../redactProcessError';

const TOOL_TIMEOUT_MS = 20_000;
const MAX_TOOL_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface ProcessRecord {
    pid: number;
    parentPid: number;
    /** Undefined on Windows. */
    groupId?: number;
    startTime: string;
    /** The total since the process started. */
    cpuTimeMs: number;
    name: string;
    command: string;
}

export interface PortListener {
    pid: number;
    port: number;
}

/** Reads one operating system's process and socket tables. */
export interface ProcessReader {
    /** The running processes of the daemon's user. */
    listProcesses: () => Promise<ProcessRecord[]>;
    listPortListeners: () => Promise<PortListener[]>;
    /** Undefined when the process has exited or the system does not report it. */
    readWorkingDirectory: (pid: number) => Promise<string | undefined>;
}

/** Returns the standard output of `program`, or throws `process_tool_missing` when it is not installed. */
export async function runSystemTool(program: string, args: string[], environment?: NodeJS.ProcessEnv): Promise<string> {
    try {
        const options = {
            env: environment,
            timeout: TOOL_TIMEOUT_MS,
            maxBuffer: MAX_TOOL_OUTPUT_BYTES,
            windowsHide: true,
        };
        return (await executeFile(program, args, options)).stdout;
    } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT')) {
            throw new ProtocolError('process_tool_missing', `program "${program}" is not installed`);
        }
        throw redactProcessError(error, program);
    }
}
