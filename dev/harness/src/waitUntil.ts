import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Resolves with the first truthy result of `readValue`. */
export async function waitUntil<Value>(
    readValue: () => Value | false | undefined | Promise<Value | false | undefined>,
    timeoutMs = 50_000,
): Promise<Value> {
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
        const value = await readValue();
        if (value) {
            return value;
        }
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`The condition was not met within ${timeoutMs} ms: ${readValue.toString()}`);
}
