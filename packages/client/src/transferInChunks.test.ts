import { expect, it, vi } from 'vitest';
import { transferInChunks } from './transferInChunks';

it('covers every byte once', async () => {
    const transferChunk = vi.fn(async () => undefined);

    await transferInChunks({ totalByteCount: 20_000, transferChunk });

    expect(transferChunk.mock.calls).toEqual([
        [0, 16_384],
        [16_384, 3616],
    ]);
});

it('keeps at most 64 KiB in flight', () => {
    const transferChunk = vi.fn(() => new Promise(() => undefined));

    void transferInChunks({ totalByteCount: 1_000_000, transferChunk });

    expect(transferChunk).toHaveBeenCalledTimes(4);
});

it('rejects when it is aborted', async () => {
    const controller = new AbortController();

    const transfer = transferInChunks({
        totalByteCount: 1_000_000,
        transferChunk: async () => controller.abort(),
        signal: controller.signal,
    });

    await expect(transfer).rejects.toThrow('aborted');
});
