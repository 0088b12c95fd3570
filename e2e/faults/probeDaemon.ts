import { connectClient, createClient } from '@sidedesk/harness/testClient';
import { indexById } from './FaultClient';

async function readAllMessages(connection, sessionId, beforeSequence?) {
    const { messages, hasOlderMessages } = await connection.sendRequest('session.history', {
        sessionId,
        beforeSequence,
    });
    const olderMessages = hasOlderMessages ? await readAllMessages(connection, sessionId, messages[0].sequence) : [];
    return [...olderMessages, ...messages];
}

/** Reads the sessions, pending questions and messages over a new connection that no fault affects. */
export async function probeDaemon({ daemon, clients: [client] }) {
    const connection = createClient(client.keys, daemon.address);
    const helloReceived = new Promise((resolve) => connection.onHello(resolve));
    await connectClient(connection);
    const { sessions, pendingQuestions } = await helloReceived;
    const messagesBySessionId = new Map();
    // In a long run, `hello` omits the oldest sessions.
    for (const sessionId of new Set([...client.pages.keys(), ...sessions.map(({ id }) => id)])) {
        messagesBySessionId.set(sessionId, await readAllMessages(connection, sessionId));
    }
    connection.stop();
    return { sessions: indexById(sessions), pendingQuestions: indexById(pendingQuestions), messagesBySessionId };
}
