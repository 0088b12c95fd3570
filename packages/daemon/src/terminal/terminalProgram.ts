import { basename } from 'node:path';
import type { TerminalPurpose } from '@sidedesk/protocol';
import type { AgentCatalog } from '../agents/AgentCatalog';
import type { DaemonContext } from '../daemonContext';
import type { ProcessSpecification } from '../system/ChildProcesses';

/** These describe the terminal in which the daemon itself was started. */
const PARENT_TERMINAL_VARIABLE_PATTERN =
    /^(COLUMNS|LINES|GPG_TTY|STY|TERMCAP|TMUX|TMUX_PANE|VTE_VERSION|WINDOW|WINDOWID|(TERM|ITERM|KITTY|WEZTERM)_.*)$/;
const IS_WINDOWS = process.platform === 'win32';
const GIT_COMMAND = IS_WINDOWS ? 'git.exe' : 'git';

export interface TerminalProgram extends ProcessSpecification {
    name: string;
    purposeType: TerminalPurpose['type'];
}

function createEnvironment(loginEnvironment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
    const variables = Object.entries(loginEnvironment).filter(([name]) => !PARENT_TERMINAL_VARIABLE_PATTERN.test(name));
    return {
        // A service has no locale, and a shell without one mangles input that is not ASCII.
        LANG: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8',
        ...Object.fromEntries(variables),
        TERM: 'xterm-256color',
        COLORTERM: 'truecolor',
        // Light text on a dark background.
        COLORFGBG: '15;0',
    };
}

function listPushArguments(remote: string, refspec: string): string[] {
    const [localReference, remoteReference] = refspec.split(':');
    return ['push', ...(localReference === remoteReference ? ['--set-upstream'] : []), '--', remote, refspec];
}

async function resolveCommand(
    { homeDirectory, loginShell, sharedDirectories }: DaemonContext,
    agentCatalog: AgentCatalog,
    purpose: TerminalPurpose,
): Promise<Omit<TerminalProgram, 'environment' | 'purposeType'>> {
    switch (purpose.type) {
        case 'shell':
            return {
                name: basename(loginShell.path),
                command: loginShell.path,
                args: IS_WINDOWS ? [] : ['-l'],
                workingDirectory: purpose.workingDirectory
                    ? await sharedDirectories.resolveSharedDirectory(purpose.workingDirectory)
                    : homeDirectory,
            };
        case 'agent':
            return {
                workingDirectory: await sharedDirectories.resolveSharedDirectory(purpose.workingDirectory),
                ...(await agentCatalog.getTerminalCommand(purpose.agentId, 'agent')),
            };
        case 'signIn':
            return {
                workingDirectory: homeDirectory,
                ...(await agentCatalog.getTerminalCommand(purpose.agentId, 'signIn')),
            };
        case 'pull':
        case 'push':
            return {
                name: `git ${purpose.type}`,
                command: GIT_COMMAND,
                args: purpose.type === 'pull' ? ['pull'] : listPushArguments(purpose.remote, purpose.refspec),
                workingDirectory: await sharedDirectories.resolveSharedDirectory(purpose.repositoryPath),
            };
    }
}

export async function resolveTerminalProgram(
    context: DaemonContext,
    agentCatalog: AgentCatalog,
    purpose: TerminalPurpose,
): Promise<TerminalProgram> {
    return {
        ...(await resolveCommand(context, agentCatalog, purpose)),
        purposeType: purpose.type,
        environment: createEnvironment(await context.loginShell.getEnvironment()),
    };
}
