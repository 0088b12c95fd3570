/** Programs and builtins that run another command, or change how later ones run. */
import type { ParsedArguments, RiskCollector, RuleTable } from '../programRule';
import { listOptionValues } from '../parseArguments';
import { DYNAMIC_WORD } from '../shellWords';
import { classifyVariableAssignment, classifyVariableExpansion } from './variables';

const HOME_DIRECTORY = { value: '~', isDynamic: false, hasGlob: false };

function inspectDirectoryChange(
    { operands: [directory = HOME_DIRECTORY] }: ParsedArguments,
    collector: RiskCollector,
): void {
    collector.addDirectory(directory.value === '-' ? DYNAMIC_WORD : directory);
}

function inspectEnvArguments({ operands }: ParsedArguments, collector: RiskCollector): void {
    const commandIndex = operands.findIndex(({ value }) => !value.includes('=') && value !== '-');
    if (commandIndex === -1) {
        // Without a command it prints the environment, which holds API keys.
        collector.addReason('reads_credentials');
        return;
    }
    for (const { value } of operands.slice(0, commandIndex)) {
        collector.addReason(classifyVariableAssignment(value.split('=')[0] ?? ''));
    }
    collector.addCommand(operands.slice(commandIndex));
}

function inspectPrintenvArguments({ operands }: ParsedArguments, collector: RiskCollector): void {
    operands.forEach(({ value }) => collector.addReason(classifyVariableExpansion(value)));
    if (operands.length === 0) {
        collector.addReason('reads_credentials');
    }
}

function inspectXargsArguments({ options, operands }: ParsedArguments, collector: RiskCollector): void {
    const placeholder = listOptionValues(options, '-I -J')[0]?.value ?? '{}';
    const command = operands.map((word) => ({
        ...word,
        isDynamic: word.isDynamic || word.value.includes(placeholder),
    }));
    collector.addCommand(command.length > 0 ? [...command, DYNAMIC_WORD] : []);
}

export const WRAPPER_RULES: RuleTable = {
    'cd pushd': { reason: 'read_only', inspectArguments: inspectDirectoryChange },
    env: {
        reason: 'runs_program',
        valueOptions: '-u --unset -P -a',
        directoryOptions: '-C --chdir',
        patterns: { unresolved: /^(-\S+ )*(-\w*S|--s)/ },
        endsOptionsAtOperand: true,
        inspectArguments: inspectEnvArguments,
    },
    printenv: { reason: 'runs_program', inspectArguments: inspectPrintenvArguments },
    xargs: {
        reason: 'runs_program',
        valueOptions: '-I -J -L -n -P -s -d -E --max-args --max-procs --max-chars --delimiter --process-slot-var',
        readOptions: '-a --arg-file',
        endsOptionsAtOperand: true,
        inspectArguments: inspectXargsArguments,
    },
    command: {
        reason: 'read_only',
        endsOptionsAtOperand: true,
        inspectArguments: ({ options, operands }, collector) =>
            collector.addCommand(options.some(({ name }) => name.toLowerCase() === '-v') ? [] : operands),
    },
    'timeout gtimeout': {
        reason: 'read_only',
        valueOptions: '-s --signal -k --kill-after',
        harmlessOptions: '',
        commandIndex: 1,
    },
    time: { reason: 'read_only', valueOptions: '-f --format', writeOptions: '-o --output', commandIndex: 0 },
    'nice ionice': { reason: 'runs_program', valueOptions: '-n -c --adjustment --class', commandIndex: 0 },
    stdbuf: { reason: 'runs_program', valueOptions: '-i -o -e', commandIndex: 0 },
    exec: { reason: 'runs_program', valueOptions: '-a', commandIndex: 0 },
    'builtin nohup setsid busybox toybox caffeinate unbuffer chronic noglob': {
        reason: 'runs_program',
        commandIndex: 0,
    },
    'taskset chrt': { reason: 'runs_program', commandIndex: 1 },
    'export declare typeset set': { reason: 'runs_program', patterns: { reads_credentials: /^(-[px]+)?$/ } },
    'eval trap alias enable watch parallel script flock strace ltrace expect tmux screen': 'runs_inline_code',
};
