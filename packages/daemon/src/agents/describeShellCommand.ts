import type { RequestedAction } from './agentDriver';

/** For an agent that runs its commands in the platform's own shell. */
export function describeShellCommand(command: string, workingDirectory?: string): RequestedAction {
    return { type: 'command', command, workingDirectory, shell: process.platform === 'win32' ? 'other' : 'bash' };
}
