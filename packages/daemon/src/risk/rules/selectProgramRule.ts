import { findRule, type ProgramRule, type RuleTable } from '../programRule';
import type { ShellWord } from '../shellWords';
import { DEVELOPMENT_TOOL_RULES } from './developmentTools';
import { FILE_PROGRAM_RULES } from './filePrograms';
import { GIT_RULE } from './git';
import { INFRASTRUCTURE_RULES } from './infrastructure';
import { INTERPRETER_RULES } from './interpreters';
import { NETWORK_PROGRAM_RULES } from './networkPrograms';
import { READ_ONLY_RULES } from './readOnlyPrograms';
import { SYSTEM_PROGRAM_RULES } from './systemPrograms';
import { TEXT_PROCESSOR_RULES } from './textProcessors';
import { UNKNOWN_PROGRAM_RULE } from './unknownProgram';
import { WRAPPER_RULES } from './wrappers';

const PROGRAM_RULES: RuleTable = {
    ...DEVELOPMENT_TOOL_RULES,
    ...FILE_PROGRAM_RULES,
    ...INFRASTRUCTURE_RULES,
    ...INTERPRETER_RULES,
    ...NETWORK_PROGRAM_RULES,
    ...READ_ONLY_RULES,
    ...SYSTEM_PROGRAM_RULES,
    ...TEXT_PROCESSOR_RULES,
    ...WRAPPER_RULES,
    git: GIT_RULE,
};

/** A PowerShell command parses as Bash, so it is recognised by its Verb-Noun name. */
const POWERSHELL_CMDLET_PATTERN =
    /^(add|clear|copy|disable|enable|format|get|invoke|move|new|out|remove|rename|restart|select|set|start|stop|write)-[a-z]+$/;

const VERSION_QUERY_PATTERN = /^(\S+ --(version|help)|(node|npm|pnpm|yarn|bun|php) -v|python -V)$/;

export function selectProgramRule(programPath: string, words: ShellWord[]): ProgramRule {
    const fileName = (programPath.split(/[/\\]/).at(-1) ?? '').toLowerCase();
    if (POWERSHELL_CMDLET_PATTERN.test(fileName)) {
        return { reason: 'unresolved' };
    }
    // `python3.12`, `mkfs.ext4` and `git.exe` share the rules of `python`, `mkfs` and `git`.
    const name = /^(python|pip|mkfs)[\d.]/.exec(fileName)?.[1] ?? fileName.replace(/\.exe$/, '');
    const rule = findRule(PROGRAM_RULES, name);
    const isVersionQuery = words.length === 1 && VERSION_QUERY_PATTERN.test(`${name} ${words[0]?.value}`);
    if (rule?.reason === 'runs_program' && isVersionQuery) {
        return { reason: 'read_only' };
    }
    return rule ?? UNKNOWN_PROGRAM_RULE;
}
