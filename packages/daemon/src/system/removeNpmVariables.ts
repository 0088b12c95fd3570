import { delimiter } from 'node:path';

const NPM_VARIABLE_PATTERN = /^(npm_|INIT_CWD$|NODE$|COLOR$)/;
const NPM_PATH_ENTRY_PATTERN = /node_modules[\\/]\.bin$|node-gyp-bin$/;

/** Undoes `npm run`, whose variables would reach agents and terminals: `npm_config_prefix` alone disables nvm. */
export function removeNpmVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
    // Windows spells the variable "Path".
    const otherVariables = Object.entries(environment).filter(
        ([name]) => !NPM_VARIABLE_PATTERN.test(name) && name !== 'Path',
    );
    const pathEntries = (environment.PATH ?? '')
        .split(delimiter)
        .filter((entry) => !NPM_PATH_ENTRY_PATTERN.test(entry));
    return { ...Object.fromEntries(otherVariables), PATH: pathEntries.join(delimiter) };
}
