import { type ParsedArguments, type ParsedOption, type ProgramRule, splitNames } from './programRule';
import type { ShellWord } from './shellWords';

/** GNU programs and git accept any unambiguous prefix of a long option. */
export function filterOptions(options: ParsedOption[], list: string | undefined): ParsedOption[] {
    const listedNames = splitNames(list);
    return options.filter(({ name }) =>
        listedNames.some((listedName) => listedName === name || (name.startsWith('--') && listedName.startsWith(name))),
    );
}

export function hasOption(options: ParsedOption[], list: string | undefined): boolean {
    return filterOptions(options, list).length > 0;
}

export function listOptionValues(options: ParsedOption[], list: string | undefined): ShellWord[] {
    return filterOptions(options, list).flatMap(({ value }) => value ?? []);
}

export function listValueOptionNames(rule: ProgramRule): string[] {
    return splitNames(rule.valueOptions, rule.readOptions, rule.writeOptions, rule.directoryOptions);
}

/** Parses `--name`, `--name=value` or a cluster such as `-abc`. Takes a separate value from `remainingWords`. */
function parseOptionWord(word: ShellWord, remainingWords: ShellWord[], valueOptionNames: string[]): ParsedOption[] {
    if (word.value.startsWith('--')) {
        const [name = '', ...valueParts] = word.value.split('=');
        if (valueParts.length > 0) {
            return [{ name, value: { ...word, value: valueParts.join('=') } }];
        }
        // An abbreviation may be another option in full, so the next word counts as its value and as an argument.
        return [{ name, value: valueOptionNames.includes(name) ? remainingWords.shift() : remainingWords[0] }];
    }
    const options: ParsedOption[] = [];
    for (let index = 1; index < word.value.length; index += 1) {
        const name = `-${word.value[index]}`;
        if (valueOptionNames.includes(name)) {
            const attachedValue = word.value.slice(index + 1);
            return [
                ...options,
                { name, value: attachedValue ? { ...word, value: attachedValue } : remainingWords.shift() },
            ];
        }
        options.push({ name });
    }
    return options;
}

/** Separates options from operands as `getopt` does. */
export function parseArguments(words: ShellWord[], rule: ProgramRule): ParsedArguments {
    const valueOptionNames = listValueOptionNames(rule);
    const endsAtFirstOperand = rule.endsOptionsAtOperand || rule.subcommands || rule.commandIndex !== undefined;
    const remainingWords = [...words];
    const options: ParsedOption[] = [];
    const operands: ShellWord[] = [];
    for (let word = remainingWords.shift(); word && word.value !== '--'; word = remainingWords.shift()) {
        if (word.value.startsWith('-') && word.value !== '-') {
            options.push(...parseOptionWord(word, remainingWords, valueOptionNames));
            continue;
        }
        operands.push(word);
        if (endsAtFirstOperand) {
            break;
        }
    }
    return { words, options, operands: [...operands, ...remainingWords] };
}
