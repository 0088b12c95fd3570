import { execFileSync } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('../sample-repository', import.meta.url));

/** Creates a git repository from the template, unless `directory` already exists. */
export function createSampleRepository(directory: string): void {
    if (existsSync(directory)) {
        return;
    }
    cpSync(TEMPLATE_DIRECTORY, directory, { recursive: true });
    const runGit = (...args: string[]): void => void execFileSync('git', args, { cwd: directory, stdio: 'pipe' });
    runGit('init', '--initial-branch=main');
    runGit('config', 'user.name', 'Sample Developer');
    runGit('config', 'user.email', 'developer@example.com');
    runGit('config', 'commit.gpgSign', 'false');
    runGit('add', '.');
    runGit('commit', '--message=Add the shopping cart');
}
