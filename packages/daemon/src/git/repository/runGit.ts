import type { ExecFileException } from 'node:child_process';
import { ProtocolError } from '@sidedesk/protocol';
import { executeFile } from '../../system/executeFile';

const GIT_TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

export interface GitLocation {
    workingDirectory: string;
    environment: NodeJS.ProcessEnv;
}

export interface RunGitOptions {
    input?: string | Buffer;
    /** For `git diff --no-index`, which exits with 1 after printing a difference. */
    isDifferenceExpected?: boolean;
}

type GitFailure = Pick<ExecFileException, 'code' | 'killed'> & { stdout?: Buffer; stderr?: Buffer };

export class GitOutputLimitError extends ProtocolError {
    constructor() {
        super('git_failed', `The output of git exceeds ${MAX_OUTPUT_BYTES} bytes`);
    }
}

function convertFailure({ code, killed, stderr }: GitFailure): ProtocolError {
    if (code === 'ENOENT') {
        return new ProtocolError('git_not_installed', 'git is not on the PATH of the login shell');
    }
    if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
        return new GitOutputLimitError();
    }
    if (killed) {
        return new ProtocolError('git_failed', `git did not finish in ${GIT_TIMEOUT_MS} ms`);
    }
    const message = stderr?.toString().trim() || `git failed with code ${code}`;
    if (/not a git repository|must be run in a work tree/.test(message)) {
        return new ProtocolError('git_not_repository', message);
    }
    return new ProtocolError(message.includes("index.lock': File exists") ? 'git_locked' : 'git_failed', message);
}

/** Runs a short git command and returns its standard output. A path in `args` is never a pattern. */
export async function runGit(
    { workingDirectory, environment }: GitLocation,
    args: string[],
    { input, isDifferenceExpected }: RunGitOptions = {},
): Promise<Buffer> {
    const fixedArguments = ['--literal-pathspecs', '--no-optional-locks', '-c', 'core.fsmonitor='];
    try {
        const execution = executeFile('git', [...fixedArguments, ...args], {
            cwd: workingDirectory,
            // A partial clone would fetch a missing object with the transport command that its configuration names.
            env: { ...environment, GIT_NO_LAZY_FETCH: '1' },
            encoding: 'buffer',
            maxBuffer: MAX_OUTPUT_BYTES,
            timeout: GIT_TIMEOUT_MS,
            windowsHide: true,
        });
        // A write after git's exit fails with EPIPE; the exit code reports the cause.
        execution.child.stdin?.on('error', () => undefined).end(input);
        return (await execution).stdout;
    } catch (error) {
        const failure = error as GitFailure;
        if (isDifferenceExpected && failure.code === 1 && failure.stdout?.length) {
            return failure.stdout;
        }
        throw convertFailure(failure);
    }
}

/** Splits the output of a command that was run with `-z`. */
export function splitRecords(output: Buffer): string[] {
    return output.toString().split('\0').slice(0, -1);
}

/** Builds the input of a command that is run with `-z`. */
export function joinRecords(records: string[]): string {
    return records.map((record) => `${record}\0`).join('');
}
