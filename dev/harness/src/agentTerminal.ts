/** Runs a pinned agent CLI as the user does on the computer. */
import { join } from 'node:path';
import { executeFile } from '@sidedesk/daemon/system/executeFile';
import { terminateProcessTree } from '@sidedesk/daemon/system/processTree';
import xterm from '@xterm/headless';
import { spawn } from 'node-pty';
import type { PinnedAgentId } from './agentClis';
import { addCleanup, stopAfterTest } from './cleanups';
import type { TestHome } from './testHome';

const TERMINAL_SIZE = { cols: 120, rows: 50 };

export interface AgentTerminal {
    readScreen: () => string;
    sendKeys: (keys: string) => void;
    stop: () => Promise<void>;
}

function getProcessOptions(home: TestHome): { cwd: string; env: NodeJS.ProcessEnv } {
    const { environment, binDirectory, projectDirectory } = home;
    return { cwd: projectDirectory, env: { ...environment, PATH: `${binDirectory}:${environment.PATH}` } };
}

export async function runAgentCommand(home: TestHome, agentId: PinnedAgentId, args: string[]): Promise<void> {
    const execution = executeFile(join(home.binDirectory, agentId), args, getProcessOptions(home));
    execution.child.stdin?.end();
    await execution;
}

/** Starts the agent's own terminal interface. */
export function startAgentTerminal(home: TestHome, agentId: PinnedAgentId, args: string[]): AgentTerminal {
    if (agentId === 'codex') {
        // Its interface starts a shared server, which outlives it.
        addCleanup(() => runAgentCommand(home, agentId, ['app-server', 'daemon', 'stop']));
    }
    const terminal = new xterm.Terminal({ ...TERMINAL_SIZE, allowProposedApi: true });
    const pty = spawn(join(home.binDirectory, agentId), args, {
        ...TERMINAL_SIZE,
        ...getProcessOptions(home),
        name: 'xterm-256color',
    });
    pty.onData((output) => terminal.write(output));
    // The interface waits for the replies to its terminal queries.
    terminal.onData((reply) => pty.write(reply));
    let termination: Promise<void> | undefined;
    return stopAfterTest<AgentTerminal>({
        readScreen: () => {
            const buffer = terminal.buffer.active;
            return Array.from({ length: buffer.length }, (_, index) =>
                buffer.getLine(index)?.translateToString(true),
            ).join('\n');
        },
        sendKeys: (keys) => pty.write(keys),
        stop: () => (termination ??= terminateProcessTree(pty.pid, { isOwnGroup: true })),
    });
}
