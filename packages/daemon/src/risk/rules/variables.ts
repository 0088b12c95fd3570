import type { RiskReason } from '@sidedesk/protocol';

const SECRET_NAME_PATTERN = /SECRET|TOKEN|PASSW|CREDENTIAL|_KEY|APIKEY/i;
/** Variables whose value a program runs or loads as code. */
const CODE_VARIABLE_PATTERN =
    /^(LD_(PRELOAD|AUDIT)|DYLD_\w+|BASH_ENV|PROMPT_COMMAND|PS4|LESSOPEN|PERL5OPT|GIT_(SSH\w*|CONFIG\w*|EXTERNAL_DIFF|ASKPASS|EXEC_PATH))$/;
/** Variables that change what a word or a path refers to. */
const RESOLUTION_VARIABLE_PATTERN = /^(IFS|CDPATH|GIT_DIR|GIT_WORK_TREE)$/;

export function classifyVariableAssignment(name: string): RiskReason {
    if (CODE_VARIABLE_PATTERN.test(name)) {
        return 'runs_inline_code';
    }
    return RESOLUTION_VARIABLE_PATTERN.test(name) ? 'unresolved' : 'runs_program';
}

export function classifyVariableExpansion(expansionText: string): RiskReason {
    // Prompt expansion runs the command substitutions in the variable's value.
    if (expansionText.endsWith('@P}')) {
        return 'runs_inline_code';
    }
    return SECRET_NAME_PATTERN.test(expansionText) ? 'reads_credentials' : 'runs_program';
}
