import { text as readText } from 'node:stream/consumers';
import { createFakeHttpServer } from '@sidedesk/fakes/ci/fakeHttpServer';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { CiHttpClient } from './CiHttpClient';

const START_TIME = Date.UTC(2027, 0, 8);

async function startClient(handleRequest, timeoutMs = 30_000) {
    const server = stopAfterTest(await createFakeHttpServer(handleRequest));
    const clock = { time: START_TIME };
    const http = new CiHttpClient(
        server.url,
        { authorization: 'Bearer secret' },
        { timeoutMs, getTime: () => clock.time },
    );
    return { server, clock, http, sendGet: () => http.getJson('/', z.unknown()) };
}

it.each([
    [429, { 'retry-after': '90' }],
    [429, { 'retry-after': new Date(START_TIME + 90_000).toUTCString() }],
    [403, { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': String(START_TIME / 1000 + 90) }],
])('sends nothing for 90 s after %i with %j', async (status, headers) => {
    const { server, clock, sendGet } = await startClient(() => ({ status, headers }));
    const requestCounts = [];

    for (const elapsedMs of [0, 89_999, 90_000]) {
        clock.time = START_TIME + elapsedMs;
        await expect(sendGet()).rejects.toMatchObject({ code: 'ci_rate_limited' });
        requestCounts.push(server.requests.length);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
});

it('revalidates a response by its ETag', async () => {
    const { server, sendGet } = await startClient(() => ({ json: { id: 1 } }));
    await sendGet();

    expect(await sendGet()).toEqual({ id: 1 });
    expect(server.requests[1].headers).toHaveProperty('if-none-match');
});

it('does not follow the redirect of a POST', async () => {
    const { server, http } = await startClient(() => ({ status: 307, headers: { location: '/moved' } }));

    await expect(http.sendPost('/')).rejects.toMatchObject({ code: 'ci_refused' });
    expect(server.requests).toHaveLength(1);
});

it('reports a POST that timed out as having an unknown outcome', async () => {
    const { http } = await startClient(() => new Promise(() => undefined), 50);

    await expect(http.sendPost('/')).rejects.toMatchObject({ code: 'ci_outcome_unknown' });
});

it('times out when a body stalls', async () => {
    const { http } = await startClient(() => ({ headers: { 'content-length': '100' }, textParts: ['start'] }), 200);

    const text = http.startDownload('/').then(({ chunks }) => readText(chunks));

    await expect(text).rejects.toMatchObject({ code: 'ci_timeout' });
});

it('reports a dropped connection', async () => {
    const { sendGet } = await startClient(() => Promise.reject(new Error('Closes the socket')));

    await expect(sendGet()).rejects.toMatchObject({ code: 'ci_unreachable' });
});
