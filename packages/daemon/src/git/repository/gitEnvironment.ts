import type { LoginShell } from '../../system/LoginShell';

/** Variables that would select another repository, or change the meaning of a path or the format of a diff. */
const OVERRIDING_VARIABLE_PATTERN = /^GIT_(DIR|COMMON_DIR|WORK_TREE|INDEX_FILE|CONFIG|DIFF_OPTS|\w+_PATHSPECS)$/;

/** The login shell's environment, with English messages and without the prompts that nobody is there to answer. */
export async function getGitEnvironment(loginShell: LoginShell): Promise<NodeJS.ProcessEnv> {
    const variables = Object.entries(await loginShell.getEnvironment());
    return {
        ...Object.fromEntries(variables.filter(([name]) => !OVERRIDING_VARIABLE_PATTERN.test(name))),
        LANGUAGE: 'en',
        GIT_TERMINAL_PROMPT: '0',
        GCM_INTERACTIVE: 'never',
        SSH_ASKPASS_REQUIRE: 'never',
    };
}
