/** `npm run test:faults -- [--count 1000] [--seed 1]`. The default seed is random. */
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runCleanups } from '@sidedesk/harness/cleanups';
import { getErrorMessage } from '@sidedesk/protocol';
import { runFaults } from './runFaults';

function parsePositiveInteger(optionName, text) {
    if (!/^[1-9]\d{0,8}$/.test(text)) {
        throw new RangeError(`--${optionName} must be an integer from 1 to 999999999, received "${text}"`);
    }
    return Number(text);
}

process.once('SIGINT', () => runCleanups().finally(() => process.exit(1)));
try {
    const { values } = parseArgs({
        options: {
            count: { type: 'string', default: '1000' },
            seed: { type: 'string', default: String(randomInt(1, 1_000_000)) },
        },
    });
    const seed = parsePositiveInteger('seed', values.seed);
    const count = parsePositiveInteger('count', values.count);
    console.log(`Running ${count} actions with seed ${seed}.`);
    await runFaults({ seed, count, onRoundEnd: (summary) => console.log(JSON.stringify(summary)) });
    console.log('All checks passed.');
} catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
} finally {
    await runCleanups();
}
