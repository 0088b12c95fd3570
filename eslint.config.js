import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import esx from 'eslint-plugin-es-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'packages/app/test/**', '*.config.ts'];
/** Source that runs on Hermes. */
const PHONE_FILES = ['packages/{app,client,protocol}/src/**/*.{ts,tsx}'];

/** Chromium and Node.js have these, so neither the preview nor the tests would reveal their use. */
const APIS_MISSING_FROM_HERMES = [
    'array-fromasync',
    'array-prototype-tosorted',
    'intl-segmenter',
    'intl-listformat',
    'intl-pluralrules',
    'intl-relativetimeformat',
    'map-groupby',
    'object-groupby',
    'regexp-v-flag',
    ...Object.keys(esx.rules)
        .filter((ruleName) => /^no-(iterator|uint8array)/.test(ruleName))
        .map((ruleName) => ruleName.slice('no-'.length)),
];

const DEV_IMPORTS = {
    group: ['@sidedesk/fakes/*', '@sidedesk/harness/*', '@sidedesk/stack/*'],
    message: 'Product source must not import dev/.',
};
const NODE_IMPORTS = { group: ['node:*'], message: 'This code runs on the phone.' };
const PLATFORM_IMPORTS = { group: ['@/platform/*'], message: 'Only entry points import native services.' };

export default defineConfig(
    globalIgnores(['**/dist', '**/generated', '**/.expo', '.dev', 'packages/app/{ios,android}', 'test-results']),
    js.configs.recommended,
    { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        extends: [tseslint.configs.recommended],
        rules: { '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }] },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        extends: [tseslint.configs.recommendedTypeCheckedOnly],
        languageOptions: {
            parserOptions: {
                project: ['tsconfig.json', 'packages/app/tsconfig.json'],
                tsconfigRootDir: import.meta.dirname,
            },
        },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            // `async` without `await` is how a synchronous function implements an asynchronous interface.
            '@typescript-eslint/require-await': 'off',
        },
    },
    {
        files: TEST_FILES,
        // Jest's mock factories use `require`, and a Playwright fixture's first parameter must be a pattern.
        rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
    },
    { files: ['packages/app/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
    {
        files: ['packages/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
    },
    {
        files: PHONE_FILES,
        ignores: TEST_FILES,
        plugins: { 'es-x': esx },
        rules: {
            ...Object.fromEntries(APIS_MISSING_FROM_HERMES.map((apiName) => [`es-x/no-${apiName}`, 'error'])),
            'no-restricted-globals': ['error', 'Buffer', 'WebAssembly', 'crypto', 'document', 'localStorage', 'window'],
            'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NODE_IMPORTS, PLATFORM_IMPORTS] }],
        },
    },
);
