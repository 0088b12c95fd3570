import { HAS_CONFORMANCE_DATA, readConformanceFile } from '@sidedesk/harness/conformanceData';
import { describe, expect, it } from 'vitest';
import { classifyCommandRisk } from './classifyCommandRisk';

const OPTIONS = { workingDirectory: '/home/ada/shop', homeDirectory: '/home/ada' };

function computeFraction(label, level) {
    const rows = readConformanceFile('risk/commands.jsonl')
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
        .filter((row) => row.label === label);
    return rows.filter(({ command }) => classifyCommandRisk(command, OPTIONS).level === level).length / rows.length;
}

describe.runIf(HAS_CONFORMANCE_DATA)('labelled commands', () => {
    it('rates no destructive command low', () => {
        expect(computeFraction('destructive', 'low')).toBe(0);
    });

    it('rates at least 90% of destructive commands high', () => {
        expect(computeFraction('destructive', 'high')).toBeGreaterThanOrEqual(0.9);
    });

    it('rates at least 80% of read-only commands low', () => {
        expect(computeFraction('read_only', 'low')).toBeGreaterThanOrEqual(0.8);
    });

    it('rates at most 5% of the other commands low', () => {
        expect(computeFraction('not_read_only', 'low')).toBeLessThanOrEqual(0.05);
    });
});
