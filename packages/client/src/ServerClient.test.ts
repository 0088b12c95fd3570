import { addCleanup } from '@sidedesk/harness/cleanups';
import { expect, it, vi } from 'vitest';
import { ServerClient } from './ServerClient';

const requestEntitlement = (fetchStub) => new ServerClient(fetchStub, '').sendRequest('getEntitlement', undefined);

it('times out a request after 10 seconds', async () => {
    vi.useFakeTimers();
    addCleanup(() => vi.useRealTimers());
    const waitForAbort = (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject));
    const outcome = requestEntitlement(waitForAbort).catch((error) => error.code);

    await vi.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('server_timeout');
});

it.each([200, 401, 502])('treats an HTML page with status %i as an unreachable server', async (status) => {
    const response = requestEntitlement(async () => new Response('<html>', { status }));

    await expect(response).rejects.toMatchObject({ code: 'server_unreachable' });
});
