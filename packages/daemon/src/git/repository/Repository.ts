import { join, relative, sep } from 'node:path';
import type { SharedDirectories } from '../../sharing/SharedDirectories';
import { isPathInside } from '../../system/paths';
import { type ConfigEntry, disableRepositoryFilters } from './gitConfig';
import { runGit, type RunGitOptions } from './runGit';

/** A working tree of which all or part is shared. An instance serves one request. */
export class Repository {
    private readonly queryEnvironment: NodeJS.ProcessEnv;

    constructor(
        readonly rootPath: string,
        readonly config: ConfigEntry[],
        readonly environment: NodeJS.ProcessEnv,
        private readonly sharedDirectories: SharedDirectories,
    ) {
        this.queryEnvironment = disableRepositoryFilters(environment, config);
    }

    /** For a command that only reads. The repository's own filters do not run. */
    runQuery(args: string[], options?: RunGitOptions): Promise<Buffer> {
        return runGit({ workingDirectory: this.rootPath, environment: this.queryEnvironment }, args, options);
    }

    /** Like `runQuery`, for a command that prints text. The text is trimmed. */
    async queryText(args: string[]): Promise<string> {
        return (await this.runQuery(args)).toString().trim();
    }

    /** For a command that writes at the user's request. Returns its trimmed output. */
    async runUpdate(args: string[], options?: RunGitOptions): Promise<string> {
        const output = await runGit({ workingDirectory: this.rootPath, environment: this.environment }, args, options);
        return output.toString().trim();
    }

    getConfigValue(key: string): string | undefined {
        return this.config.findLast((entry) => entry.key === key)?.value;
    }

    getAbsolutePath(relativePath: string): string {
        return join(this.rootPath, relativePath);
    }

    getRelativePath(absolutePath: string): string {
        return relative(this.rootPath, absolutePath).replaceAll(sep, '/') || '.';
    }

    /** For a path that git reported. Git follows no symbolic link, so the path is already real. */
    isPathShared(relativePath: string): boolean {
        return this.sharedDirectories.isRealPathShared(this.getAbsolutePath(relativePath));
    }

    /** `['.']` when the whole working tree is shared, otherwise the relative paths of the shared directories in it. */
    listSharedPaths(): string[] {
        if (this.isPathShared('.')) {
            return ['.'];
        }
        return this.sharedDirectories
            .listDirectories()
            .filter(({ path }) => isPathInside(this.rootPath, path))
            .map(({ path }) => this.getRelativePath(path));
    }
}
