import type { AgentSession } from '@sidedesk/protocol';
import { executeFile } from '../system/executeFile';
import type { LoginShell } from '../system/LoginShell';
import type { SessionServices } from './sessionServices';

const GIT_TIMEOUT_MS = 5000;

/** Null outside a repository, on a detached HEAD and without git. */
export async function readBranchName(directory: string, loginShell: LoginShell): Promise<string | null> {
    try {
        const options = { cwd: directory, env: await loginShell.getEnvironment(), timeout: GIT_TIMEOUT_MS };
        const { stdout } = await executeFile('git', ['branch', '--show-current'], options);
        return stdout.trim() || null;
    } catch {
        return null;
    }
}

/** Never rejects. */
export async function refreshBranch(
    { sessionStore, loginShell, logger }: SessionServices,
    session: AgentSession,
): Promise<void> {
    try {
        sessionStore.updateSession(session.id, { branch: await readBranchName(session.workingDirectory, loginShell) });
    } catch (error) {
        logger.warn({ err: error }, 'Cannot store branch');
    }
}
