import { finished } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { OutputTail } from '../../system/OutputTail';
import type { ChildProcesses } from '../../system/ChildProcesses';
import type { Repository } from '../repository/Repository';

/** A background process that a hook started can hold the pipes open after git has exited. */
const OUTPUT_DRAIN_TIMEOUT_MS = 500;

export interface HookedCommand {
    args: string[];
    input?: string;
    timeoutMs: number;
}

export interface HookedCommandResult {
    outcome: 'succeeded' | 'failed' | 'timedOut';
    /** The end of standard output and standard error, in order of arrival. */
    output: string;
}

/** Runs git as the user would, with hooks, signing and credential helpers, but without a terminal to prompt on. */
export async function runGitWithHooks(
    childProcesses: ChildProcesses,
    { rootPath, environment }: Repository,
    { args, input, timeoutMs }: HookedCommand,
): Promise<HookedCommandResult> {
    const git = await childProcesses.startProcess({ command: 'git', args, workingDirectory: rootPath, environment });
    const streams = [git.stdout, git.stderr];
    const outputTail = new OutputTail();
    for (const stream of streams) {
        stream.setEncoding('utf8').on('data', (text: string) => outputTail.appendText(text));
    }
    git.stdin.end(input);

    let termination: Promise<void> | undefined;
    const timer = setTimeout(() => {
        termination = git.terminateTree();
    }, timeoutMs);
    const { exitCode } = await git.exited;
    clearTimeout(timer);
    await termination;
    const outputEnd = Promise.allSettled(streams.map((stream) => finished(stream)));
    await Promise.race([outputEnd, delay(OUTPUT_DRAIN_TIMEOUT_MS, undefined, { ref: false })]);

    const output = outputTail.getPlainText();
    if (exitCode === 0) {
        return { outcome: 'succeeded', output };
    }
    return { outcome: termination ? 'timedOut' : 'failed', output };
}
