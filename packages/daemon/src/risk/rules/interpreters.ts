import { hasOption } from '../parseArguments';
import type { ParsedArguments, ProgramRule, RiskCollector, RuleTable } from '../programRule';
import { UNKNOWN_PROGRAM_RULE } from './unknownProgram';

const STANDARD_INPUT_PATTERN = /^(-|\/dev\/(stdin|fd\/\d+)|\/proc\/self\/fd\/\d+)$/;

/** Without a script file, an interpreter runs whatever is piped or redirected to it. */
function inspectScriptOperand({ options, operands: [script] }: ParsedArguments, collector: RiskCollector): void {
    if (script && !script.isDynamic && !STANDARD_INPUT_PATTERN.test(script.value)) {
        collector.addPathAccess(script, 'read');
    } else if (script || !hasOption(options, '--test')) {
        collector.addReason('runs_inline_code');
    }
}

function inspectShellArguments(parsedArguments: ParsedArguments, collector: RiskCollector): void {
    const [script] = parsedArguments.operands;
    if (!hasOption(parsedArguments.options, '-c')) {
        inspectScriptOperand(parsedArguments, collector);
        collector.addReason('runs_program');
    } else if (!script || script.isDynamic) {
        collector.addReason('runs_inline_code');
    } else {
        collector.addScript(script.value);
    }
}

function inspectPythonArguments(parsedArguments: ParsedArguments, collector: RiskCollector): void {
    inspectScriptOperand(parsedArguments, collector);
    // A module or script is classified like a program of that name: `python -m pip`, `python manage.py flush`.
    collector.addCommand(parsedArguments.operands);
}

function createInterpreterRule(inlineCodeOptions: string, valueOptions?: string): ProgramRule {
    return {
        reason: 'runs_program',
        valueOptions,
        options: { runs_inline_code: inlineCodeOptions },
        patterns: UNKNOWN_PROGRAM_RULE.patterns,
        endsOptionsAtOperand: true,
        inspectArguments: inspectScriptOperand,
    };
}

export const INTERPRETER_RULES: RuleTable = {
    'sh bash zsh dash ksh ash': {
        reason: 'read_only',
        valueOptions: '-o',
        harmlessOptions: '-c -l -e -u -x --login --noprofile --norc',
        options: { runs_inline_code: '-s -O --rcfile --init-file' },
        patterns: { unresolved: /^(-\S+ )*\+/ },
        endsOptionsAtOperand: true,
        inspectArguments: inspectShellArguments,
    },
    'source .': { reason: 'runs_program', endsOptionsAtOperand: true, inspectArguments: inspectScriptOperand },
    'python pypy py': {
        ...createInterpreterRule('-c', '-W -X'),
        patterns: {},
        inspectArguments: inspectPythonArguments,
    },
    'node nodejs tsx ts-node': createInterpreterRule('-e -p --eval --print', '-r --require --import --loader'),
    'perl ruby lua luajit rscript julia osascript elixir tclsh': createInterpreterRule('-e -E --eval', '-I -M -r'),
    php: createInterpreterRule('-r -R -B -E', '-d'),
    // Other shells, and the commands of cmd.exe and PowerShell.
    'fish csh tcsh nu pwsh powershell cmd wsl del erase rd ri iex iwr irm format reg diskpart mshta rundll32':
        'unresolved',
};
