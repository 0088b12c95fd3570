import { once } from 'node:events';
import { connectRawPair, createRelaySocket, registerRawComputer, waitForCloseReason } from '@sidedesk/harness/rawRelay';
import { signInSubscriber, startTestServer } from '@sidedesk/harness/testServer';
import { encodeRelayMessage, MAX_SOCKET_MESSAGE_BYTES, relayMessages, TOKEN_BYTES } from '@sidedesk/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const RUN_OPTIONS = { seed: 1, numRuns: 25 };
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const SIGNATURE_BYTES = 64;
const LIMITS = { maxRequestsPerMinute: 100_000, maxRegistrationsPerMinute: 100_000 };

function createHexArbitrary(byteCount) {
    return fc
        .uint8Array({ minLength: byteCount, maxLength: byteCount })
        .map((bytes) => Buffer.from(bytes).toString('hex'));
}

const token = createHexArbitrary(TOKEN_BYTES);
const BODIES_BY_NAME = {
    register: fc.record({
        publicKey: token,
        signature: createHexArbitrary(SIGNATURE_BYTES),
        tokenHashes: fc.array(token),
    }),
    tokens: fc.record({ tokenHashes: fc.array(token) }),
    authenticate: fc.record({ sessionToken: token, relayToken: token }),
    accept: fc.record({ ticket: token }),
};
const ROLES_BY_FIRST_MESSAGE = { register: 'control', authenticate: 'device', accept: 'data' };
const oversizedMessage = fc
    .integer({ min: MAX_SOCKET_MESSAGE_BYTES + 1, max: 4 * MAX_SOCKET_MESSAGE_BYTES })
    .map((byteCount) => Buffer.alloc(byteCount));

async function startRelay() {
    const server = await startTestServer({ limits: LIMITS });
    return { server, sessionToken: await signInSubscriber(server), computer: await registerRawComputer(server.url) };
}

/** A socket on which the relay expects the message `name` next. */
async function openSocketExpecting(name, computer) {
    if (name === 'tokens') {
        return (await registerRawComputer(computer.serverUrl)).controlSocket;
    }
    const socket = createRelaySocket(computer, ROLES_BY_FIRST_MESSAGE[name]);
    await once(socket, 'open');
    return socket;
}

/** Sends each generated message on a new socket, in place of the message `name`. */
async function assertCloseReason(name, messages, expectedReason) {
    const { computer } = await startRelay();
    const property = fc.asyncProperty(messages, async (message) => {
        const socket = await openSocketExpecting(name, computer);

        socket.send(message);

        expect(await waitForCloseReason(socket)).toBe(expectedReason);
    });
    await fc.assert(property, RUN_OPTIONS);
}

describe.each(Object.keys(BODIES_BY_NAME))('in place of "%s"', (name) => {
    const truncatedMessage = fc.tuple(BODIES_BY_NAME[name], fc.nat()).map(([body, offset]) => {
        const message = encodeRelayMessage(name, body);
        return message.subarray(0, offset % message.length);
    });
    const invalidValue = fc.oneof(fc.jsonValue(), fc.array(token, { minLength: 101, maxLength: 110 }));
    const messageWithInvalidField = fc
        .tuple(BODIES_BY_NAME[name], fc.constantFrom(...Object.keys(relayMessages[name].shape)), invalidValue)
        .map(([body, fieldName, value]) => ({ ...body, [fieldName]: value }))
        .filter((body) => !relayMessages[name].safeParse(body).success)
        .map((body) => encodeRelayMessage(name, body));
    const deeplyNestedMessage = fc
        .integer({ min: 1, max: 30_000 })
        .map((depth) => Buffer.from(`{"${name}":${'['.repeat(depth)}${']'.repeat(depth)}}`));

    it.each([
        ['random bytes', fc.uint8Array({ maxLength: 500, size: 'max' })],
        ['a truncated message', truncatedMessage],
        ['a message with an invalid field', messageWithInvalidField],
        ['deeply nested JSON', deeplyNestedMessage],
    ])('refuses %s with invalid_frame', (_description, messages) => assertCloseReason(name, messages, 'invalid_frame'));

    it('refuses an oversized message before its last fragment arrives', async () => {
        const { computer } = await startRelay();
        const property = fc.asyncProperty(oversizedMessage, async (message) => {
            const socket = await openSocketExpecting(name, computer);

            socket.send(message.subarray(0, MAX_SOCKET_MESSAGE_BYTES), { fin: false });
            socket.send(message.subarray(MAX_SOCKET_MESSAGE_BYTES), { fin: false });

            expect((await once(socket, 'close'))[0]).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
        });
        await fc.assert(property, RUN_OPTIONS);
    });
});

it.each([
    ['register', 'authentication_failed'],
    ['authenticate', 'signed_out'],
    ['accept', 'unreachable'],
])('refuses a well-formed "%s" that holds random credentials with %s', (name, expectedReason) => {
    const messages = BODIES_BY_NAME[name].map((body) => encodeRelayMessage(name, body));

    return assertCloseReason(name, messages, expectedReason);
});

it('ends a connection instead of forwarding an oversized message', async () => {
    const { computer, sessionToken } = await startRelay();
    const property = fc.asyncProperty(oversizedMessage, async (message) => {
        const { deviceSocket, dataSocket } = await connectRawPair(computer, sessionToken);

        deviceSocket.send(message);

        expect(await Promise.race([waitForCloseReason(dataSocket), once(dataSocket, 'message')])).toBe('unreachable');
    });
    await fc.assert(property, RUN_OPTIONS);
});

it('keeps forwarding for others after a socket sends bytes that are not WebSocket frames', async () => {
    const { computer, sessionToken } = await startRelay();
    const { deviceSocket, dataSocket } = await connectRawPair(computer, sessionToken);
    const roles = fc.constantFrom(...Object.values(ROLES_BY_FIRST_MESSAGE));
    const property = fc.asyncProperty(roles, fc.uint8Array({ maxLength: 200, size: 'max' }), async (role, bytes) => {
        const socket = createRelaySocket(computer, role);
        const [[response]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'open')]);
        response.socket.end(bytes);
        await once(socket, 'close');

        deviceSocket.send(Buffer.of(7));

        expect((await once(dataSocket, 'message'))[0]).toEqual(Buffer.of(7));
    });
    await fc.assert(property, RUN_OPTIONS);
});
