import { executeFile } from '../system/executeFile';
import type { LoginShell } from '../system/LoginShell';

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
