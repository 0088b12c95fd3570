import type { RiskReason } from '@sidedesk/protocol';
import { hasOption, listOptionValues, listValueOptionNames, parseArguments } from './parseArguments';
import { findRule, type ParsedArguments, type ProgramRule, type RiskCollector, splitNames } from './programRule';
import type { ShellWord } from './shellWords';

function applyOptionRules(rule: ProgramRule, { options, operands }: ParsedArguments, collector: RiskCollector): void {
    listOptionValues(options, rule.directoryOptions).forEach((path) => collector.addDirectory(path));
    listOptionValues(options, rule.readOptions).forEach((path) => collector.addPathAccess(path, 'read'));
    listOptionValues(options, rule.writeOptions).forEach((path) => collector.addPathAccess(path, 'write'));
    for (const [reason, list] of Object.entries(rule.options ?? {})) {
        if (hasOption(options, list)) {
            collector.addReason(reason as RiskReason);
        }
    }
    // An expansion could produce one of the options above.
    if (rule.options && !rule.subcommands && operands.some(({ isDynamic }) => isDynamic)) {
        collector.addReason('unresolved');
    }
    const listedNames = [...splitNames(rule.harmlessOptions), ...listValueOptionNames(rule)];
    if (rule.harmlessOptions !== undefined && options.some(({ name }) => !listedNames.includes(name))) {
        collector.addReason('runs_program');
    }
}

function applyPatternRules(rule: ProgramRule, { words }: ParsedArguments, collector: RiskCollector): void {
    const argumentText = words.map(({ value }) => value).join(' ');
    for (const [reason, pattern] of Object.entries(rule.patterns ?? {})) {
        if (pattern.test(argumentText)) {
            collector.addReason(reason as RiskReason);
        }
    }
}

function applyOperandRules(rule: ProgramRule, { options, operands }: ParsedArguments, collector: RiskCollector): void {
    const roles = rule.operands?.slice(hasOption(options, rule.firstOperandOptions) ? 1 : 0) ?? [];
    operands.forEach((operand, index) => {
        const role = roles[index] ?? roles.at(-1) ?? 'text';
        if (role === 'read' || role === 'write') {
            collector.addPathAccess(operand, role);
        } else if (role !== 'text') {
            collector.addReason(role);
        }
    });
    if (rule.commandIndex !== undefined) {
        collector.addCommand(operands.slice(rule.commandIndex));
    }
}

/** Adds to `collector` what a program with `rule` does when it is called with `words`. */
export function applyProgramRule(rule: ProgramRule, words: ShellWord[], collector: RiskCollector): void {
    const parsedArguments = parseArguments(words, rule);
    applyOptionRules(rule, parsedArguments, collector);
    rule.inspectArguments?.(parsedArguments, collector);

    const [subcommand, ...subcommandWords] = rule.subcommands ? parsedArguments.operands : [];
    if (subcommand?.isDynamic || subcommand?.hasGlob) {
        collector.addReason('unresolved');
    }
    const subcommandRule = subcommand && rule.subcommands && findRule(rule.subcommands, subcommand.value);
    if (subcommandRule) {
        applyProgramRule(subcommandRule, subcommandWords, collector);
        return;
    }
    collector.addReason(rule.reason);
    applyPatternRules(rule, parsedArguments, collector);
    applyOperandRules(rule, parsedArguments, collector);
}
