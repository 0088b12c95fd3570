import type { AgentSummary } from '@sidedesk/protocol';
import which from 'which';
import { BUILT_IN_AGENTS } from '../agents/builtInAgents';
import type { LoginShell, ShellStatus } from '../system/LoginShell';
import type { Finding } from './finding';

export function describeShell({ path, state }: ShellStatus): Finding {
    switch (state) {
        case 'ready':
            return { summary: path };
        case 'timeout':
            return {
                summary: `${path} did not finish starting, so no agent can start`,
                remedy: `Run "${path} -ilc exit", and remove what it waits for from your shell's startup files.`,
            };
        case 'failed':
            return {
                summary: `${path} did not report its environment, so programs on your PATH may not be found`,
                remedy: `Make "${path} -ilc env" work: look for "exec" or "exit" in its startup files. Then restart Sidedesk.`,
            };
    }
}

export function describeAgents(agents: Pick<AgentSummary, 'name' | 'isInstalled'>[]): Finding {
    const installedNames = agents.filter(({ isInstalled }) => isInstalled).map(({ name }) => name);
    if (installedNames.length === 0) {
        return {
            summary: "none found on your shell's PATH",
            remedy: 'Install one, such as Claude Code or Codex, or add yours with "sidedesk agents add". After changing PATH, restart Sidedesk.',
        };
    }
    return { summary: installedNames.join(', ') };
}

/** For a daemon that is not running. The agents that the user added are in its database, so they are left out. */
export async function checkBuiltInAgents(loginShell: LoginShell): Promise<Finding> {
    const { PATH } = await loginShell.getEnvironment();
    return describeAgents(
        BUILT_IN_AGENTS.map(({ name, command }) => ({
            name,
            isInstalled: which.sync(command, { path: PATH, nothrow: true }) !== null,
        })),
    );
}
