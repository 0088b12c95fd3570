import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PACKAGE_MANAGERS = [
    { program: 'pnpm', lockFileNames: ['pnpm-lock.yaml'] },
    { program: 'yarn', lockFileNames: ['yarn.lock'] },
    { program: 'bun', lockFileNames: ['bun.lock', 'bun.lockb'] },
    { program: 'npm', lockFileNames: ['package-lock.json', 'npm-shrinkwrap.json'] },
];

/** A workspace has its lock file in an ancestor directory, so the search continues up to the repository root. */
function findProgramByLockFile(directory: string): string | undefined {
    const hasEntry = (name: string): boolean => existsSync(join(directory, name));
    const program = PACKAGE_MANAGERS.find(({ lockFileNames }) => lockFileNames.some(hasEntry))?.program;
    const isRoot = hasEntry('.git') || dirname(directory) === directory;
    return program || isRoot ? program : findProgramByLockFile(dirname(directory));
}

/** `packageManagerField` is the `packageManager` value of package.json, such as `pnpm@10.2.0`. */
export function detectPackageManager(directory: string, packageManagerField: string | undefined): string {
    const declaredManager = PACKAGE_MANAGERS.find(({ program }) => packageManagerField?.startsWith(`${program}@`));
    return declaredManager?.program ?? findProgramByLockFile(directory) ?? 'npm';
}
