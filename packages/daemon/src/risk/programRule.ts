import type { RiskReason } from '@sidedesk/protocol';
import type { PathAccess } from './pathRisk';
import type { ShellWord } from './shellWords';

export interface ParsedOption {
    /** With its dashes: `-f`, `--force`. */
    name: string;
    value?: ShellWord;
}

export interface ParsedArguments {
    words: ShellWord[];
    options: ParsedOption[];
    operands: ShellWord[];
}

/** Collects what a command line does. */
export interface RiskCollector {
    addReason(reason: RiskReason): void;
    addPathAccess(path: ShellWord, access: PathAccess): void;
    /** Later relative paths may resolve from this directory. */
    addDirectory(path: ShellWord): void;
    /** A program name followed by its arguments. */
    addCommand(words: ShellWord[]): void;
    addScript(source: string): void;
    isExistingPath(path: ShellWord): boolean;
}

/** `text` is harmless, `read` and `write` are paths, and a reason applies when the operand is present. */
export type OperandRole = 'text' | PathAccess | RiskReason;

/** What a program does. Every list of options is separated by spaces. */
export interface ProgramRule {
    /** Applies to every call, unless a subcommand matches. */
    reason: RiskReason;
    /** Options that take a harmless value. */
    valueOptions?: string;
    /** Options whose value is a file that is read. */
    readOptions?: string;
    /** Options whose value is a file that is written. */
    writeOptions?: string;
    /** Options whose value is a directory to run in. */
    directoryOptions?: string;
    /** When present, an option that the rule does not list anywhere adds `runs_program`. */
    harmlessOptions?: string;
    /** Options that add a reason. */
    options?: Partial<Record<RiskReason, string>>;
    /** Patterns that add a reason. They are matched against the arguments joined by spaces. */
    patterns?: Partial<Record<RiskReason, RegExp>>;
    /** The role of each operand. The last role repeats. */
    operands?: OperandRole[];
    /** Options that take the place of the first operand, like `grep -e`. */
    firstOperandOptions?: string;
    /** The operand at this index and everything after it is another command, which the program runs. */
    commandIndex?: number;
    /** Everything from the first operand on is an operand. Implied by `commandIndex` and `subcommands`. */
    endsOptionsAtOperand?: boolean;
    /** Rules selected by the first operand. */
    subcommands?: RuleTable;
    /** For syntax that the fields above cannot describe. */
    inspectArguments?: (parsedArguments: ParsedArguments, collector: RiskCollector) => void;
}

/** Each key is one or more names separated by spaces. A bare reason is short for `{ reason }`. */
export type RuleTable = Record<string, ProgramRule | RiskReason>;

export function splitNames(...lists: (string | undefined)[]): string[] {
    return lists.flatMap((list) => list?.split(' ') ?? []);
}

export function findRule(table: RuleTable, name: string): ProgramRule | undefined {
    const [, rule] = Object.entries(table).find(([names]) => splitNames(names).includes(name)) ?? [];
    return typeof rule === 'string' ? { reason: rule } : rule;
}
