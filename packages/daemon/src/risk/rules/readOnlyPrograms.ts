import type { RuleTable } from '../programRule';

export const READ_ONLY_RULES: RuleTable = {
    // These print text, names or metadata, and no file content.
    ': true false echo pwd whoami id groups uname arch uptime nproc free df ls dir vdir stat tty cal seq sleep expr':
        'read_only',
    'basename dirname realpath readlink which whereis type tr locale getconf lscpu lsblk sw_vers who w pgrep pidof':
        'read_only',
    'netstat vmstat': 'read_only',
    lsof: { reason: 'read_only', patterns: { runs_program: /(^| )-D/ } },
    // `-v` evaluates an array subscript, which can hold a command.
    'test [ printf': { reason: 'read_only', patterns: { runs_inline_code: /(^| )-v/ } },
    ps: { reason: 'read_only', patterns: { reads_credentials: /^[a-z]*e[a-z]*( |$)|(^| )-\w*E/ } },
    ss: { reason: 'read_only', options: { changes_system: '-K --kill' }, writeOptions: '-D --diag', readOptions: '-F' },
    hostname: { reason: 'read_only', harmlessOptions: '-s -f -i -I -d', operands: ['changes_system'] },
    date: {
        reason: 'read_only',
        valueOptions: '-d --date',
        readOptions: '-f --file',
        patterns: { changes_system: /(^| )(-[uR]*s|--s)|(?<!-[dr] |--date )(?<!\S)\d{4,}(\.\d+)?( |$)/ },
    },
    du: { reason: 'read_only', readOptions: '--files0-from' },
    tree: {
        reason: 'read_only',
        valueOptions: '-L -I -P',
        writeOptions: '-o',
        options: { runs_program: '-R --fromfile' },
    },

    // These print the content of their operands.
    'cat tac nl rev fold expand unexpand paste column comm cmp join od hexdump strings zcat fmt': {
        reason: 'read_only',
        operands: ['read'],
    },
    'md5 md5sum sha1sum sha224sum sha256sum sha384sum sha512sum shasum cksum b2sum': {
        reason: 'read_only',
        operands: ['read'],
    },
    'head tail': { reason: 'read_only', valueOptions: '-n -c --lines --bytes', operands: ['read'] },
    wc: { reason: 'read_only', readOptions: '--files0-from', operands: ['read'] },
    cut: { reason: 'read_only', valueOptions: '-d -f -c -b --delimiter --fields', operands: ['read'] },
    diff: { reason: 'read_only', readOptions: '--from-file --to-file', operands: ['read'] },
    base64: { reason: 'read_only', readOptions: '-i --input', writeOptions: '-o --output', operands: ['read'] },
    uniq: { reason: 'read_only', valueOptions: '-f -s -w', operands: ['read', 'write'] },
    xxd: { reason: 'read_only', valueOptions: '-c -g -l -s', operands: ['read', 'write'] },
    file: {
        reason: 'read_only',
        readOptions: '-f --files-from -m --magic-file',
        options: { edits_project: '-C --compile' },
        operands: ['read'],
    },
    sort: {
        reason: 'read_only',
        valueOptions: '-k -t -S --key --field-separator',
        writeOptions: '-o --output -T --temporary-directory',
        options: { runs_inline_code: '--compress-program', reads_outside_project: '--files0-from' },
        operands: ['read'],
    },
    'grep egrep fgrep': {
        reason: 'read_only',
        valueOptions: '-e --regexp -m -A -B -C --include --exclude --exclude-dir',
        readOptions: '-f --file',
        firstOperandOptions: '-e --regexp -f --file',
        operands: ['text', 'read'],
    },
    rg: {
        reason: 'read_only',
        valueOptions: '-e --regexp -m -A -B -C -g --glob -t --type -T -r --replace',
        readOptions: '-f --file',
        firstOperandOptions: '-e --regexp -f --file',
        options: {
            runs_inline_code: '--pre --hostname-bin',
            runs_program: '-z --search-zip',
            reads_outside_project: '-L --follow',
        },
        operands: ['text', 'read'],
    },
    jq: {
        reason: 'read_only',
        readOptions: '-f --from-file -L',
        firstOperandOptions: '-f --from-file',
        patterns: { reads_credentials: /\$ENV|(^|[^.\w])env\b/, reads_outside_project: /\b(import|include) *"/ },
        operands: ['text', 'read'],
    },
};
