import fc from 'fast-check';
import { expect, it } from 'vitest';
import { classifyCommandRisk } from './classifyCommandRisk';

const OPTIONS = { workingDirectory: '/home/ada/shop', homeDirectory: '/home/ada' };
const RUNS = { seed: 1, numRuns: 1000 };

const SHELL_TOKENS = [
    'ls',
    'cat',
    'sed',
    'git',
    'bash -c',
    '$(',
    ')',
    '${',
    '}',
    '`',
    '"',
    "'",
    '\\',
    '<<A',
    '\n',
    '|',
    '&&',
    ';',
    '>',
    '*',
    '[',
    '..',
    '~',
    '-',
    '\0',
    ' ',
];
const shellText = fc
    .array(fc.oneof(fc.constantFrom(...SHELL_TOKENS), fc.string({ unit: 'binary' })), { maxLength: 40 })
    .map((parts) => parts.join(''));

const quoteForShell = (command) => `'${command.replaceAll("'", `'\\''`)}'`;
const WRAPPERS = [
    (command) => `ls && ${command}`,
    (command) => `( ${command} ) | head`,
    (command) => `echo "$( ${command} )"`,
    (command) => `cat <( ${command} )`,
    (command) => `if true; then ${command}; fi`,
    (command) => `bash -lc ${quoteForShell(command)}`,
    (command) => `env A=1 timeout 5 sh -c ${quoteForShell(command)}`,
];

it('gives every malformed command a level', () => {
    fc.assert(
        fc.property(shellText, (command) => {
            expect(['low', 'medium', 'high']).toContain(classifyCommandRisk(command, OPTIONS).level);
        }),
        RUNS,
    );
});

it('finds a deletion inside any nesting of wrappers', () => {
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...WRAPPERS), { maxLength: 6 }), (wrappers) => {
            const command = wrappers.reduce((innerCommand, wrapCommand) => wrapCommand(innerCommand), 'rm a');

            expect(classifyCommandRisk(command, OPTIONS).reason).toBe('destroys_data');
        }),
        RUNS,
    );
});

it('rates any text high once it is repeated past the length limit', () => {
    fc.assert(
        fc.property(shellText, (text) => {
            expect(classifyCommandRisk(''.padEnd(20_001, `${text} `), OPTIONS).level).toBe('high');
        }),
        RUNS,
    );
});
