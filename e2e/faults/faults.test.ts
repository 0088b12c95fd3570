import { expect, it } from 'vitest';
import { runFaults } from './runFaults';

it('passes every check after random prompts, answers and faults', { timeout: 180_000 }, async () => {
    const { messageCount, killCount } = await runFaults({ seed: 1, count: 100 });

    expect(messageCount).toBeGreaterThan(0);
    expect(killCount).toBeGreaterThan(0);
});
