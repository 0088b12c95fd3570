import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import type { RiskReason } from '@sidedesk/protocol';
import { forEachChild, parse, type Redirect, type SyntaxNode } from 'unbash';
import { applyProgramRule } from './applyProgramRule';
import { classifyPathAccess, isCredentialPath, type PathAccess, type RiskOptions, toAbsolutePath } from './pathRisk';
import type { RiskCollector } from './programRule';
import { selectProgramRule } from './rules/selectProgramRule';
import { classifyVariableAssignment, classifyVariableExpansion } from './rules/variables';
import { convertWord, expandGlob, type ShellWord } from './shellWords';

/** Bounds the work on one command line. Each syntax node, argument and resolved path is one step. */
const MAX_STEP_COUNT = 5000;
const MAX_DIRECTORY_COUNT = 32;
/** A lower-case name, found on the PATH or in a system directory. */
const SYSTEM_PROGRAM_PATTERN = /^((\/usr(\/local)?|\/opt\/homebrew)?\/s?bin\/)?[^/\\A-Z]+$/;

/** Walks a Bash syntax tree and collects every reason that applies to it. */
export class CommandAnalysis implements RiskCollector {
    private readonly reasons = new Set<RiskReason>();
    /** Every directory that the shell may be in, since a `cd` can fail or be confined to a subshell. */
    private directories: string[];
    private stepCount = 0;

    constructor(private readonly options: RiskOptions) {
        this.directories = [options.workingDirectory];
    }

    listReasons(): RiskReason[] {
        return [...this.reasons];
    }

    addReason(reason: RiskReason): void {
        this.reasons.add(reason);
    }

    addScript(source: string): void {
        this.visitNode(parse(source));
    }

    addCommand([program, ...words]: ShellWord[]): void {
        if (!program) {
            return;
        }
        this.countSteps(words.length);
        if (program.isDynamic || program.hasGlob) {
            this.addReason('unresolved');
        }
        if (!SYSTEM_PROGRAM_PATTERN.test(program.value)) {
            this.addReason('runs_program');
        }
        applyProgramRule(selectProgramRule(program.value, words), words, this);
    }

    addDirectory(path: ShellWord): void {
        this.addPathAccess(path, 'read');
        if (path.isDynamic || path.hasGlob || this.directories.length > MAX_DIRECTORY_COUNT) {
            this.addReason('unresolved');
            return;
        }
        this.directories = [...new Set([...this.directories, ...this.listAbsolutePaths(path)])];
    }

    addPathAccess(path: ShellWord, access: PathAccess): void {
        const unknownPathReason = access === 'read' ? 'reads_outside_project' : 'unresolved';
        if (path.isDynamic) {
            this.addReason(isCredentialPath(path.value) ? 'reads_credentials' : unknownPathReason);
            return;
        }
        for (const absolutePath of this.listAbsolutePaths(path)) {
            const matches = path.hasGlob ? expandGlob(absolutePath) : [];
            // A matching file whose name starts with a dash would be read as an option.
            if (!matches || matches.some((match) => basename(match).startsWith('-'))) {
                this.addReason(unknownPathReason);
            }
            for (const candidate of [absolutePath, ...(matches ?? [])]) {
                this.countSteps(1);
                this.addReason(classifyPathAccess(candidate, access, this.options));
            }
        }
    }

    isExistingPath(path: ShellWord): boolean {
        return this.listAbsolutePaths(path).some((absolutePath) => existsSync(absolutePath));
    }

    private listAbsolutePaths(path: ShellWord): string[] {
        return [...new Set(this.directories.map((directory) => toAbsolutePath(path.value, directory, this.options)))];
    }

    private countSteps(count: number): void {
        this.stepCount += count;
        if (this.stepCount > MAX_STEP_COUNT) {
            throw new RangeError(`The analysis exceeds ${MAX_STEP_COUNT} steps`);
        }
    }

    private visitNode(node: SyntaxNode): void {
        this.countSteps(1);
        this.inspectNode(node);
        forEachChild(node, (child) => this.visitNode(child));
    }

    private inspectNode(node: SyntaxNode): void {
        switch (node.type) {
            case 'Script':
                return node.errors?.length ? this.addReason('unresolved') : undefined;
            case 'Command':
                return this.addCommand(node.name ? [node.name, ...node.args].map(convertWord) : []);
            case 'Redirect':
                return this.inspectRedirect(node);
            case 'Assignment':
                return this.addReason(classifyVariableAssignment(node.name));
            case 'For':
            case 'Select':
                return this.addReason(classifyVariableAssignment(node.name.value));
            case 'SimpleExpansion':
            case 'ParameterExpansion':
                return this.addReason(classifyVariableExpansion(node.text));
            case 'Function':
            case 'Coproc':
                return this.addReason('unresolved');
            // Arithmetic and `[[ ]]` evaluate array subscripts, which can hold commands. The others yield unknown words.
            case 'ArithmeticCommand':
            case 'ArithmeticExpansion':
            case 'ArithmeticFor':
            case 'TestCommand':
            case 'BraceExpansion':
            case 'CommandExpansion':
            case 'ExtendedGlob':
            case 'FileDescriptorVariable':
            case 'While':
                return this.addReason('runs_program');
            default:
                return undefined;
        }
    }

    private inspectRedirect({ operator, target }: Redirect): void {
        const isDescriptorCopy = operator.endsWith('&') && /^(\d+-?|-)$/.test(target?.value ?? '');
        if (target && !isDescriptorCopy) {
            this.addPathAccess(convertWord(target), operator === '<' ? 'read' : 'write');
        }
    }
}
