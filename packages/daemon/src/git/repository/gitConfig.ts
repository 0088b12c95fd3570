import { type GitLocation, runGit } from './runGit';

/** Scope, NUL, key, then LF and the value unless the key stands alone, NUL. */
const ENTRY_PATTERN = /([^\0]+)\0([^\n\0]+)(?:\n([^\0]*))?\0/g;
const REPOSITORY_SCOPES = ['local', 'worktree'];

export interface ConfigEntry {
    scope: string;
    /** The section and the variable name are in lower case. */
    key: string;
    value: string;
}

export async function readConfig(location: GitLocation): Promise<ConfigEntry[]> {
    const output = await runGit(location, ['config', '--list', '--show-scope', '-z']);
    const matches = [...output.toString().matchAll(ENTRY_PATTERN)];
    return matches.map(([, scope = '', key = '', value = 'true']) => ({ scope, key, value }));
}

/** The distinct values of the first group of `keyPattern` among the keys of `config`. */
export function listSubsections(config: ConfigEntry[], keyPattern: RegExp): string[] {
    return [...new Set(config.flatMap(({ key }) => keyPattern.exec(key)?.[1] ?? []))];
}

/** Returns `environment` with overrides that turn off the filters that the repository's own configuration defines. */
export function disableRepositoryFilters(environment: NodeJS.ProcessEnv, config: ConfigEntry[]): NodeJS.ProcessEnv {
    const repositoryConfig = config.filter(({ scope }) => REPOSITORY_SCOPES.includes(scope));
    const keys = listSubsections(repositoryConfig, /^filter\.(.*)\.\w+$/s).flatMap((filterName) =>
        ['clean', 'smudge', 'process', 'required'].map((variableName) => `filter.${filterName}.${variableName}`),
    );
    // `git -c` cannot express a key that contains "=".
    const inheritedCount = Number(environment.GIT_CONFIG_COUNT ?? 0);
    const result: NodeJS.ProcessEnv = { ...environment, GIT_CONFIG_COUNT: String(inheritedCount + keys.length) };
    keys.forEach((key, index) => {
        result[`GIT_CONFIG_KEY_${inheritedCount + index}`] = key;
        result[`GIT_CONFIG_VALUE_${inheritedCount + index}`] = '';
    });
    return result;
}
