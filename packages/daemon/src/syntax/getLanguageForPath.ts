import { basename } from 'node:path';

/** Extensions and file names that are not themselves the name or alias of a grammar. */
const LANGUAGES_BY_SUFFIX = new Map(
    Object.entries({
        javascript: ['mjs', 'cjs'],
        typescript: ['mts', 'cts'],
        json: ['jsonc', 'jsonl'],
        c: ['h'],
        cpp: ['cc', 'cxx', 'hpp'],
        objectivec: ['m', 'mm'],
        rust: ['rs'],
        elixir: ['ex', 'exs'],
        perl: ['pl'],
        ruby: ['gemfile', 'rakefile', 'podfile'],
        bash: ['zsh', 'bashrc', 'zshrc', 'env'],
        powershell: ['ps1'],
        hcl: ['tf'],
        protobuf: ['proto'],
        markup: ['htm', 'vue', 'svelte', 'astro', 'plist'],
    }).flatMap(([language, suffixes]) => suffixes.map((suffix) => [suffix, language])),
);

export function getLanguageForPath(path: string): string {
    const suffix = basename(path).toLowerCase().split('.').at(-1) ?? '';
    return LANGUAGES_BY_SUFFIX.get(suffix) ?? suffix;
}
