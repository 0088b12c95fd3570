import { defineConfig } from 'vitest/config';

const AGENT_TESTS = '**/*.agents.test.ts';
const CONFORMANCE_TESTS = '**/*.conformance.test.ts';
const OTHER_RUNNERS = ['**/node_modules/**', 'packages/app/**', '.dev/**'];

export default defineConfig({
    test: {
        // Most tests wait for child processes, so the default of one worker fewer would leave cores idle.
        maxWorkers: '100%',
        projects: [
            {
                test: {
                    name: 'node',
                    include: ['**/*.test.ts'],
                    exclude: [...OTHER_RUNNERS, AGENT_TESTS, CONFORMANCE_TESTS],
                    testTimeout: 60_000,
                    hookTimeout: 60_000,
                    setupFiles: ['dev/harness/src/vitestSetup.ts'],
                    expect: { poll: { timeout: 30_000, interval: 20 } },
                },
            },
            {
                test: {
                    name: 'agents',
                    include: [AGENT_TESTS],
                    exclude: OTHER_RUNNERS,
                    testTimeout: 180_000,
                    hookTimeout: 60_000,
                    setupFiles: ['dev/harness/src/vitestSetup.ts'],
                    expect: { poll: { timeout: 120_000, interval: 50 } },
                },
            },
            { test: { name: 'conformance', include: [CONFORMANCE_TESTS], exclude: OTHER_RUNNERS } },
        ],
    },
});
