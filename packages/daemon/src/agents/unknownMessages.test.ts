import { PassThrough } from 'node:stream';
import { expect, it, vi } from 'vitest';
import { ClaudeDriver } from './claude/ClaudeDriver';
import { describeCodexRequest } from './codex/codexRequests';

function feedClaudeDriver(...messages) {
    const options = {
        stdin: new PassThrough(),
        stdout: new PassThrough(),
        logger: { warn: vi.fn() },
        emitEvent: vi.fn(),
    };
    new ClaudeDriver(options);
    messages.forEach((message) => options.stdout.write(`${JSON.stringify(message)}\n`));
    return options;
}

it('logs an unknown message without its content, and reads on', async () => {
    const { logger, emitEvent } = feedClaudeDriver(
        { type: 'hologram', text: 'secret' },
        { type: 'result', is_error: false },
    );

    await expect.poll(() => emitEvent.mock.calls).toEqual([[{ type: 'turnEnded' }]]);
    expect(logger.warn.mock.calls).toEqual([[{ messageType: 'hologram' }, 'Skipped an unknown agent message']]);
});

it('offers only Deny for an unknown request of Claude Code', async () => {
    const { emitEvent } = feedClaudeDriver({
        type: 'control_request',
        request_id: '1',
        request: { subtype: 'sign', file: 'a.txt' },
    });

    await expect
        .poll(() => emitEvent.mock.calls)
        .toMatchObject([[{ action: { description: 'sign\nfile: a.txt' }, options: [{ kind: 'deny' }] }]]);
});

it('offers only Deny for an unknown request of Codex', () => {
    const { question } = describeCodexRequest({ id: 1, method: 'item/sign', params: { file: 'a.txt' } }, new Map());

    expect(question).toMatchObject({ action: { description: 'item/sign\nfile: a.txt' }, options: [{ kind: 'deny' }] });
});
