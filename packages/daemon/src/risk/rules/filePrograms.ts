import { hasOption } from '../parseArguments';
import type { ParsedArguments, RiskCollector, RuleTable } from '../programRule';

const CURRENT_DIRECTORY = { value: '.', isDynamic: false, hasGlob: false };

/** The last operand is the destination, unless an option names it. */
function inspectCopyArguments({ options, operands }: ParsedArguments, collector: RiskCollector): void {
    const hasTargetOption = options.some(
        ({ name, value }) => value && (name === '-t' || name === '--target-directory'),
    );
    operands.forEach((operand, index) => {
        collector.addPathAccess(operand, index === operands.length - 1 && !hasTargetOption ? 'write' : 'read');
    });
}

function inspectTarArguments({ options, operands }: ParsedArguments, collector: RiskCollector): void {
    const isCreating = hasOption(options, '-c --create') || /^[a-zA-Z]*c[a-zA-Z]*$/.test(operands[0]?.value ?? '');
    const paths = [...operands, ...options.flatMap(({ value }) => value ?? [])];
    // The traditional syntax does not show which path is the archive, so each one may be written.
    [CURRENT_DIRECTORY, ...(isCreating ? paths : [])].forEach((path) => collector.addPathAccess(path, 'write'));
    paths.forEach((path) => collector.addPathAccess(path, 'read'));
}

export const FILE_PROGRAM_RULES: RuleTable = {
    'rm unlink shred srm wipe truncate dd rimraf del-cli trash trash-put trash-empty': 'destroys_data',
    'touch rmdir tee mkfifo sponge gzip gunzip bzip2 bunzip2 xz unxz zstd dos2unix': {
        reason: 'edits_project',
        operands: ['write'],
    },
    'ed ex vi vim nvim nano emacs': {
        reason: 'runs_program',
        options: { runs_inline_code: '-c --cmd --eval' },
        operands: ['write'],
    },
    mkdir: { reason: 'edits_project', valueOptions: '-m --mode', operands: ['write'] },
    'cp install ditto': {
        reason: 'edits_project',
        writeOptions: '-t --target-directory',
        patterns: { destroys_data: /\/dev\/(null|zero|u?random) / },
        inspectArguments: inspectCopyArguments,
    },
    // A later command can write through a link, so its target counts as written.
    'mv ln link': {
        reason: 'edits_project',
        writeOptions: '-t --target-directory',
        patterns: { destroys_data: /\/dev\/null/ },
        operands: ['write'],
    },
    rsync: {
        reason: 'edits_project',
        options: { runs_inline_code: '-e --rsh --rsync-path' },
        patterns: { destroys_data: /--(del|remove-source)/, changes_infrastructure: /(^| )[^ /-][^ /:]*:/ },
        inspectArguments: inspectCopyArguments,
    },
    chmod: {
        reason: 'edits_project',
        options: { changes_system: '-R --recursive' },
        patterns: { raises_privilege: /[+=][rwx]*s|(^| )(0?[2-7][0-7]{3}|0?(777|666|000)) / },
        operands: ['write'],
    },
    tar: {
        reason: 'edits_project',
        valueOptions: '-f --file',
        writeOptions: '-C --directory',
        options: {
            destroys_data: '--remove-files --delete --recursive-unlink',
            runs_inline_code: '-I -F --to-command --use-compress-program --checkpoint-action --info-script',
            writes_outside_project: '-P --absolute-names',
        },
        inspectArguments: inspectTarArguments,
    },
    zip: { reason: 'edits_project', options: { destroys_data: '-m --move' }, operands: ['write', 'read'] },
    unzip: { reason: 'edits_project', writeOptions: '-d', operands: ['read', 'text'] },
    patch: {
        reason: 'edits_project',
        valueOptions: '-p',
        readOptions: '-i --input',
        writeOptions: '-d --directory -o --output',
        operands: ['write', 'read'],
    },
};
