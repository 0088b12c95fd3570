/** Package managers, compilers and task runners. */
import type { ProgramRule, RuleTable } from '../programRule';
import { UNKNOWN_PROGRAM_RULE } from './unknownProgram';

const RUNS_COMMAND: ProgramRule = { reason: 'runs_program', commandIndex: 0 };

/** `npx` downloads a package that the project lacks. These are nearly always the project's own. */
const PACKAGE_RUNNER: ProgramRule = {
    reason: 'runs_inline_code',
    options: { runs_inline_code: '-c -p -y --call --package --yes' },
    subcommands: {
        'tsc eslint prettier biome jest vitest mocha playwright cypress vite webpack next expo prisma turbo nx':
            UNKNOWN_PROGRAM_RULE,
    },
};

const JAVASCRIPT_PACKAGE_MANAGER: ProgramRule = {
    ...UNKNOWN_PROGRAM_RULE,
    valueOptions: '-w --workspace --filter -F',
    directoryOptions: '-C --prefix --cwd --dir',
    options: { writes_outside_project: '-g --global', runs_inline_code: '-e --eval --print' },
    subcommands: {
        'install i add ci update up upgrade uninstall remove rm': {
            reason: 'runs_program',
            options: { writes_outside_project: '-g --global --location' },
            patterns: { runs_inline_code: /(^| )(https?|git\+\w+|github):/ },
        },
        'publish unpublish deprecate dist-tag owner access': 'publishes',
        'login logout adduser token': 'reads_credentials',
        'link global': 'writes_outside_project',
        cache: { reason: 'runs_program', patterns: { destroys_data: /clean|clear|rm/ } },
        config: {
            reason: 'runs_program',
            patterns: { writes_outside_project: /^(set|delete|edit)/, reads_credentials: /auth/i },
        },
        'dlx create': 'runs_inline_code',
        init: { reason: 'edits_project', operands: ['runs_inline_code'] },
        'exec x': PACKAGE_RUNNER,
    },
};

export const DEVELOPMENT_TOOL_RULES: RuleTable = {
    npm: {
        ...JAVASCRIPT_PACKAGE_MANAGER,
        harmlessOptions: '',
        subcommands: {
            ...JAVASCRIPT_PACKAGE_MANAGER.subcommands,
            'ls list ll explain why root prefix': {
                reason: 'read_only',
                harmlessOptions: '-a -g -l --all --depth --json',
            },
            'view info show outdated search': 'uses_network',
        },
    },
    'pnpm yarn bun': JAVASCRIPT_PACKAGE_MANAGER,
    'npx pnpx bunx': PACKAGE_RUNNER,
    'uvx pipx': 'runs_inline_code',
    deno: {
        reason: 'runs_program',
        patterns: { runs_inline_code: /^eval|(https?|npm|jsr):| -$/, publishes: /^(publish|deploy)/ },
    },
    pip: {
        ...UNKNOWN_PROGRAM_RULE,
        harmlessOptions: '',
        subcommands: {
            'list show freeze check': { reason: 'read_only', harmlessOptions: '--format' },
            install: {
                reason: 'runs_program',
                writeOptions: '-t --target --prefix --root',
                options: { writes_outside_project: '--user --break-system-packages' },
                patterns: { runs_inline_code: /(^| )(https?|git\+\w+):/ },
            },
        },
    },
    'uv poetry pipenv pdm hatch bundle conda mamba': {
        ...UNKNOWN_PROGRAM_RULE,
        subcommands: {
            'run exec': RUNS_COMMAND,
            'env cache': { reason: 'runs_program', patterns: { destroys_data: /remove|clea[nr]/ } },
        },
    },
    cargo: {
        ...UNKNOWN_PROGRAM_RULE,
        subcommands: { 'install uninstall': 'writes_outside_project', 'login owner': 'publishes' },
    },
    go: {
        reason: 'runs_program',
        harmlessOptions: '',
        patterns: { runs_inline_code: /^run \S+@|-(tool)?exec/, destroys_data: /^clean .*cache/ },
        subcommands: {
            'version doc list': { reason: 'read_only', harmlessOptions: '-m' },
            env: { reason: 'read_only', patterns: { writes_outside_project: /-[wu]\b/ } },
            install: 'writes_outside_project',
        },
    },
    gem: { ...UNKNOWN_PROGRAM_RULE, subcommands: { 'install uninstall update cleanup': 'writes_outside_project' } },
    'make gmake just task': {
        ...UNKNOWN_PROGRAM_RULE,
        directoryOptions: '-C --directory',
        subcommands: { 'install uninstall': 'writes_outside_project', release: 'publishes' },
    },
    'mvn gradle cmake dotnet composer swift java javac rustc gcc g++ cc clang tsc': UNKNOWN_PROGRAM_RULE,
    // The arguments of test runners are test names, in which a verb means nothing.
    'pytest jest vitest mocha rspec phpunit': 'runs_program',
    'twine semantic-release goreleaser release-it np gh-pages fastlane': 'publishes',
};
