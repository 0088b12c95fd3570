/** Programs whose arguments form a small language of their own. */
import { hasOption, listOptionValues } from '../parseArguments';
import type { ParsedArguments, RiskCollector, RuleTable } from '../programRule';
import { DYNAMIC_WORD, type ShellWord } from '../shellWords';

const SED_ADDRESS = String.raw`(?:\d+(?:~\d+)?|\$|\+\d+|/(?:[^/\\\n]|\\.)*/I?)`;
const SED_SUBSTITUTION = String.raw`[sy]([/|#,@!])(?:(?:(?!\1)[^\\\n]|\\.)*\1){2}[gpiImM\d]*`;
/** One command that only transforms the stream, with its addresses and its terminator. */
const SED_STREAM_COMMAND_PATTERN = new RegExp(
    String.raw`[\s;]*(?:${SED_ADDRESS}(?:,${SED_ADDRESS})? ?)?!?(?:[{}]|(?:${SED_SUBSTITUTION}|[pPdDnNgGhHxlz=]|[qQ]\d*)(?= *(?:[;}\n]|$)))`,
    'gy',
);

/** sed does not end a regular expression at a delimiter inside brackets, but the pattern above would. */
const SED_BRACKETED_DELIMITER_PATTERN = /\[\^?\]?[^\]]*[/|#,@!]/;

function listScripts({ options, operands }: ParsedArguments, scriptOptions: string): ShellWord[] {
    return hasOption(options, `${scriptOptions} -f --file`)
        ? listOptionValues(options, scriptOptions)
        : operands.slice(0, 1);
}

function inspectSedArguments(parsedArguments: ParsedArguments, collector: RiskCollector): void {
    const isInPlace = hasOption(parsedArguments.options, '-i -I --in-place');
    // BSD sed takes the backup suffix as a separate argument, which is usually empty.
    const operands = parsedArguments.operands.filter(({ value, isDynamic }) => !isInPlace || value !== '' || isDynamic);
    const scripts = listScripts({ ...parsedArguments, operands }, '-e --expression');
    for (const script of scripts) {
        const otherCommands = script.value.replace(SED_STREAM_COMMAND_PATTERN, '');
        const scriptWithoutClasses = script.value.replace(/\[([:.=])\w+\1\]/g, 'a');
        // `e` runs a command, `r` reads a file and `w` writes one.
        if (script.isDynamic || /[erRwW]/.test(otherCommands)) {
            collector.addReason('runs_inline_code');
        } else if (/[^\s;]/.test(otherCommands) || SED_BRACKETED_DELIMITER_PATTERN.test(scriptWithoutClasses)) {
            collector.addReason('runs_program');
        }
    }
    operands
        .filter((operand) => !scripts.includes(operand))
        .forEach((path) => collector.addPathAccess(path, isInPlace ? 'write' : 'read'));
}

/** Commands, pipes, redirected output, other input files, extensions and the environment. */
const AWK_SIDE_EFFECT_PATTERN = /\b(system|getline|ENVIRON|ARGV|SYMTAB)\b|@|(?<!\|)\|(?!\|)|\bprintf?\b.*>|\\\n/s;

function inspectAwkArguments(parsedArguments: ParsedArguments, collector: RiskCollector): void {
    const scripts = listScripts(parsedArguments, '-e --source');
    if (scripts.some(({ value, isDynamic }) => isDynamic || AWK_SIDE_EFFECT_PATTERN.test(value))) {
        collector.addReason('runs_inline_code');
    }
}

function inspectFindArguments({ words }: ParsedArguments, collector: RiskCollector): void {
    words.forEach(({ value, isDynamic }, index) => {
        if (isDynamic) {
            collector.addReason('unresolved');
        } else if (/^-(fprint[0f]?|fls)$/.test(value)) {
            collector.addPathAccess(words[index + 1] ?? DYNAMIC_WORD, 'write');
        } else if (/^-(exec|ok)(dir)?$/.test(value)) {
            const followingWords = words.slice(index + 1);
            const endIndex = followingWords.findIndex((word) => word.value === ';' || word.value === '+');
            const command = followingWords.slice(0, endIndex === -1 ? undefined : endIndex);
            collector.addReason('runs_program');
            collector.addCommand(command.map((word) => ({ ...word, isDynamic: word.value.includes('{}') })));
        }
    });
}

export const TEXT_PROCESSOR_RULES: RuleTable = {
    'sed gsed': {
        reason: 'read_only',
        valueOptions: '-e --expression',
        readOptions: '-f --file',
        options: { runs_program: '-f --file', edits_project: '-i -I --in-place' },
        inspectArguments: inspectSedArguments,
    },
    'awk gawk mawk nawk': {
        reason: 'read_only',
        valueOptions: '-F --field-separator -v --assign -e --source',
        harmlessOptions: '',
        firstOperandOptions: '-e --source',
        operands: ['text', 'read'],
        inspectArguments: inspectAwkArguments,
    },
    find: {
        reason: 'read_only',
        patterns: { destroys_data: /(^| )-delete( |$)/, reads_outside_project: /-files0-from/ },
        inspectArguments: inspectFindArguments,
    },
    'fd fdfind': {
        reason: 'read_only',
        valueOptions: '-e -t -E -d',
        options: { runs_inline_code: '-x -X --exec --exec-batch' },
    },
};
