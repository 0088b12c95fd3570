import { hasOption } from '../parseArguments';
import type { ParsedArguments, ProgramRule, RiskCollector } from '../programRule';

const HISTORY_QUERY: ProgramRule = {
    reason: 'read_only',
    valueOptions: '-n -G -L --grep --author --since --until --format',
    readOptions: '-O -S --contents --ignore-revs-file',
    writeOptions: '--output',
    options: { runs_program: '--ext-diff --textconv --filters --show-signature --help' },
    // `git diff` compares files outside the repository when it is given their paths.
    operands: ['read'],
};

const REF_FILTER_OPTIONS = '--contains --no-contains --merged --no-merged --points-at --sort --format';

/** Without `--list`, an operand of `git branch` or `git tag` is the name of a new ref. */
function inspectRefCreation({ options, operands }: ParsedArguments, collector: RiskCollector): void {
    if (operands.length > 0 && !hasOption(options, '-l --list')) {
        collector.addReason('edits_project');
    }
}

/** `git checkout` with a path overwrites uncommitted changes. */
function inspectCheckoutArguments({ operands }: ParsedArguments, collector: RiskCollector): void {
    const hasPathOperand = operands.some(
        (operand) => /^[.:]|[*/]$|\.[a-z]+$/i.test(operand.value) || collector.isExistingPath(operand),
    );
    if (operands.length > 1 || hasPathOperand) {
        collector.addReason('destroys_data');
    }
}

/** Configuration can name hooks, pagers and aliases, which git then runs. */
function inspectConfigArguments({ options, operands }: ParsedArguments, collector: RiskCollector): void {
    const [firstOperand = ''] = operands.map(({ value }) => value);
    const isQuery =
        hasOption(options, '-l --list --get --get-all --get-regexp') ||
        ['get', 'list'].includes(firstOperand) ||
        (operands.length === 1 && firstOperand.includes('.'));
    if (!isQuery) {
        const isLocalIdentity = firstOperand.startsWith('user.') && !hasOption(options, '--global --system -f --file');
        collector.addReason(isLocalIdentity ? 'edits_project' : 'changes_agent_settings');
    }
}

export const GIT_RULE: ProgramRule = {
    reason: 'runs_program',
    valueOptions: '-c --config-env --namespace',
    directoryOptions: '-C --git-dir --work-tree',
    harmlessOptions: '-P --no-pager --no-optional-locks --literal-pathspecs',
    // Another repository has its own configuration, which can name programs to run.
    options: { runs_inline_code: '-c --config-env --exec-path', runs_program: '-C --git-dir --work-tree' },
    subcommands: {
        'status rev-parse ls-files ls-tree describe merge-base name-rev show-ref show-branch for-each-ref count-objects':
            'read_only',
        'check-ignore check-attr cherry version': 'read_only',
        'log show diff diff-tree diff-files diff-index range-diff whatchanged shortlog rev-list blame annotate cat-file':
            HISTORY_QUERY,
        grep: {
            reason: 'read_only',
            valueOptions: '-e -A -B -C',
            readOptions: '-f',
            firstOperandOptions: '-e -f',
            operands: ['text', 'read'],
            options: { runs_inline_code: '-O --open-files-in-pager', runs_program: '--textconv --no-index' },
        },
        branch: {
            reason: 'read_only',
            valueOptions: REF_FILTER_OPTIONS,
            harmlessOptions: '-a -r -v -l -i --all --remotes --verbose --list --show-current --color --no-color',
            options: { rewrites_history: '-d -D -M -C -f --delete --force' },
            inspectArguments: inspectRefCreation,
        },
        tag: {
            reason: 'read_only',
            valueOptions: `${REF_FILTER_OPTIONS} -m --message`,
            harmlessOptions: '-l -n --list',
            options: { rewrites_history: '-d -f --delete --force' },
            inspectArguments: inspectRefCreation,
        },
        config: {
            reason: 'read_only',
            readOptions: '-f --file',
            harmlessOptions: '-l --list --get --get-all --get-regexp --local --global --system --show-origin',
            options: { changes_agent_settings: '-e --edit --unset --unset-all --remove-section --rename-section' },
            inspectArguments: inspectConfigArguments,
        },
        remote: {
            reason: 'read_only',
            operands: ['uses_network'],
            subcommands: {
                'get-url': 'read_only',
                'remove rm prune': 'destroys_data',
                'set-url': 'changes_agent_settings',
            },
        },
        stash: { reason: 'edits_project', subcommands: { 'list show': HISTORY_QUERY, 'drop clear': 'destroys_data' } },
        reflog: { ...HISTORY_QUERY, patterns: { rewrites_history: /(^| )(expire|delete|drop|write)( |$)/ } },
        worktree: {
            reason: 'edits_project',
            subcommands: {
                list: 'read_only',
                'remove prune': 'destroys_data',
                'add move': { reason: 'edits_project', operands: ['write'] },
            },
        },
        submodule: {
            reason: 'uses_network',
            patterns: { destroys_data: /deinit| (-f|--force)/ },
            subcommands: { status: 'read_only', foreach: 'runs_inline_code' },
        },
        'add apply': 'edits_project',
        'init mv': { reason: 'edits_project', options: { destroys_data: '-f --force' }, operands: ['write'] },
        commit: {
            reason: 'edits_project',
            valueOptions: '-m --message',
            readOptions: '-F --file',
            options: { rewrites_history: '--amend' },
        },
        'merge cherry-pick revert am': {
            reason: 'edits_project',
            valueOptions: '-m',
            options: { destroys_data: '--abort --skip' },
        },
        checkout: {
            reason: 'edits_project',
            valueOptions: '-b -B --orphan',
            options: {
                destroys_data: '-f -p --force --patch --ours --theirs --pathspec-from-file',
                rewrites_history: '-B',
            },
            patterns: { destroys_data: /(^| )--( |$)/ },
            inspectArguments: inspectCheckoutArguments,
        },
        switch: {
            reason: 'edits_project',
            valueOptions: '-c',
            options: { destroys_data: '-f --force --discard-changes', rewrites_history: '-C --force-create' },
        },
        restore: {
            reason: 'edits_project',
            options: { destroys_data: '-W --worktree' },
            patterns: { destroys_data: /^(?!(--staged|-S) )/ },
        },
        reset: {
            reason: 'edits_project',
            options: { destroys_data: '--hard --merge --keep', rewrites_history: '--soft' },
            patterns: { rewrites_history: /[~^@]|\b(origin|upstream)\/|\b[0-9a-f]{7,40}\b/ },
        },
        rm: { reason: 'edits_project', patterns: { destroys_data: /^(?!(-\w+ )*--cached )/ } },
        clean: { reason: 'edits_project', patterns: { destroys_data: /^(?!(-[dxX]*n[dxX]*|--dry-run)( -[dxX]+)*$)/ } },
        gc: { reason: 'edits_project', options: { rewrites_history: '--prune --aggressive' } },
        'fetch pull ls-remote': {
            reason: 'uses_network',
            options: { runs_inline_code: '--upload-pack --exec', rewrites_history: '-f --force' },
            patterns: { runs_inline_code: /ext::/, rewrites_history: / \+/ },
        },
        clone: {
            reason: 'uses_network',
            valueOptions: '-b --branch --depth',
            options: { runs_inline_code: '-u -c --upload-pack --config --template' },
            patterns: { runs_inline_code: /ext::/ },
            operands: ['text', 'write'],
        },
        'archive format-patch': { reason: 'edits_project', writeOptions: '-o --output --output-directory' },
        'notes lfs': {
            reason: 'edits_project',
            patterns: { destroys_data: /^(remove|prune|migrate)/, publishes: /^push/ },
        },
        'bisect difftool mergetool': { reason: 'runs_program', patterns: { runs_inline_code: /^run |-x|--extcmd/ } },
        push: {
            reason: 'publishes',
            options: { rewrites_history: '-f -d --force-with-lease --delete --mirror --prune' },
        },
        'send-email send-pack svn p4 subtree': 'publishes',
        'rebase filter-branch filter-repo update-ref replace prune': 'rewrites_history',
        'checkout-index read-tree': 'destroys_data',
        'credential credential-store credential-cache credential-osxkeychain': 'reads_credentials',
    },
};
