import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from './sentryCrashReporter';

const DSN = 'http://public@127.0.0.1/1';
const PRIVATE_TEXTS = [
    ['terminal content', 'ada@studio:~$ cat private-notes'],
    ['a command', 'rm -rf private-build'],
    ['file text', 'const privateKey = 42'],
    ['a path', '/home/ada/private/plan.ts'],
];

/** The SDK keeps the first `fetch` that it sees, so every test shares this one. */
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

beforeEach(() => fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() }));
afterEach(() => Sentry.getClient()?.close());

async function readSentText() {
    await Sentry.flush();
    return fetchMock.mock.calls.map(([, { body }]) => Buffer.from(body).toString()).join('\n');
}

function createAppError(message) {
    const error = new TypeError(message);
    error.stack = `TypeError: ${message}\n    at renderRow (app:///main.jsbundle:1:4242)`;
    return error;
}

it('sends nothing without a DSN', async () => {
    startCrashReporting(undefined)(createAppError('Failed'));

    expect(await readSentText()).toBe('');
});

it('sends the type of an error and its position in the bundle', async () => {
    startCrashReporting(DSN)(createAppError('Failed'));

    expect(await readSentText()).toMatch(/"type":"TypeError".*"colno":424\d/);
});

it.each(PRIVATE_TEXTS)('never sends %s', async (_description, text) => {
    const reportError = startCrashReporting(DSN);
    Sentry.addBreadcrumb({ message: text });
    Sentry.setExtra('detail', text);
    Sentry.setTag('detail', text);
    Sentry.getCurrentScope().addAttachment({ filename: 'detail', data: text });

    reportError(
        Object.assign(createAppError(`${text}\n    at ${text} (${text}:1:1)`), { name: text, cause: new Error(text) }),
    );
    Sentry.captureMessage(text);

    const sentText = await readSentText();
    expect(sentText).toContain('"exception"');
    expect(sentText).not.toContain('private');
});

it('drops an event when Sentry is unreachable', async () => {
    const reportError = startCrashReporting(DSN);
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    reportError(createAppError('First'));
    await Sentry.flush();
    fetchMock.mockClear();

    reportError(new RangeError('Second'));

    expect((await readSentText()).match(/"type":"\w+Error"/g)).toEqual(['"type":"RangeError"']);
});
