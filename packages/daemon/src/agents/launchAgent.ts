import { finished } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { AgentFailure } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { ManagedProcess } from '../system/ChildProcesses';
import type { InstalledAgent } from './AgentCatalog';
import type { ChatAgentDefinition } from './agentDefinition';
import type { AgentDriver, ConversationOptions } from './agentDriver';
import { classifyFailure } from './classifyFailure';

const STDERR_TAIL_LENGTH = 2000;
/** A descendant can hold the pipes open after the agent has exited. */
const OUTPUT_DRAIN_TIMEOUT_MS = 500;

export interface RunningAgent {
    driver: AgentDriver;
    /** Resolves after the process has exited, with the failure to report if a turn was running. */
    exited: Promise<AgentFailure>;
    terminateTree: () => Promise<void>;
}

async function describeExit({ stdout, stderr, exited }: ManagedProcess): Promise<AgentFailure> {
    let stderrTail = '';
    stderr
        .setEncoding('utf8')
        .on('data', (text: string) => (stderrTail = (stderrTail + text).slice(-STDERR_TAIL_LENGTH)));
    const { exitCode, signal } = await exited;
    await Promise.race([Promise.allSettled([finished(stdout), finished(stderr)]), delay(OUTPUT_DRAIN_TIMEOUT_MS)]);
    const exitText = signal ? `Ended by signal ${signal}.` : `Exit code ${exitCode}.`;
    return classifyFailure(`${stderrTail.trim()}\n${exitText}`, 'crashed');
}

/** Starts the agent's process in the login-shell environment and attaches its driver. */
export async function launchAgent(
    { loginShell, childProcesses }: DaemonContext,
    { definition, executablePath }: InstalledAgent<ChatAgentDefinition>,
    options: ConversationOptions,
): Promise<RunningAgent> {
    const Driver = await definition.loadDriver();
    const agentProcess = await childProcesses.startProcess({
        command: executablePath,
        args: definition.getArguments(options),
        workingDirectory: options.workingDirectory,
        environment: {
            ...(await loginShell.getEnvironment()),
            ...definition.environment,
            PWD: options.workingDirectory,
        },
    });
    const { stdin, stdout, terminateTree } = agentProcess;
    return {
        driver: new Driver({ ...options, stdin, stdout }),
        exited: describeExit(agentProcess),
        terminateTree,
    };
}
