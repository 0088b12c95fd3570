import { ComputerConnection } from '@sidedesk/client';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { connectClient } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { formatAddress } from '@sidedesk/protocol';
import { applyDelta, mergeSnapshot, upsertMessage } from '../../packages/app/src/features/chat/chatPages';

export function indexById(items) {
    return new Map(items.map((item) => [item.id, item]));
}

/** A device with links of its own to the daemon and to the relay. It follows every session as the app does. */
export class FaultClient {
    sessions = new Map();
    pendingQuestions = new Map();
    /** By session id. */
    readonly pages = new Map();
    readonly connectionCounts = { local: 0, relay: 0 };
    readonly connection;
    relayRoute;

    constructor(
        readonly name,
        readonly keys,
        readonly links,
    ) {
        this.connection = new ComputerConnection({
            environment: nodeClientEnvironment,
            keys,
            getAddresses: () => [links.local.address],
            getRelayRoute: () => this.relayRoute,
        });
        this.followOverview();
        this.followMessages();
    }

    getActiveLink() {
        return this.links[this.connection.getMode() ?? 'local'];
    }

    /** Skips the backoff. A half-open connection is left for the client to detect. */
    retryIfUnreachable() {
        if (this.connection.getStatus() === 'unreachable') {
            this.connection.connect();
        }
    }

    private followOverview() {
        this.connection.onHello(({ sessions, pendingQuestions }) => {
            this.connectionCounts[this.connection.getMode()] += 1;
            this.sessions = indexById(sessions);
            this.pendingQuestions = indexById(pendingQuestions);
            sessions.forEach(({ id }) => this.subscribeToSession(id));
        });
        this.connection.onEvent('session.update', (session) => {
            if (!this.sessions.has(session.id)) {
                this.subscribeToSession(session.id);
            }
            this.sessions.set(session.id, session);
        });
        this.connection.onEvent('question', (question) => {
            if (question.resolution.state === 'pending') {
                this.pendingQuestions.set(question.id, question);
            } else {
                this.pendingQuestions.delete(question.id);
            }
        });
    }

    private followMessages() {
        const applyChange = (updateMessages) => (change) => {
            const page = this.pages.get(change.sessionId);
            this.pages.set(change.sessionId, { ...page, messages: updateMessages(page.messages, change) });
        };
        this.connection.onEvent('message.snapshot', (snapshot) =>
            this.pages.set(snapshot.sessionId, mergeSnapshot(this.pages.get(snapshot.sessionId), snapshot)),
        );
        this.connection.onEvent('message.update', applyChange(upsertMessage));
        this.connection.onEvent('message.delta', applyChange(applyDelta));
    }

    private subscribeToSession(sessionId) {
        // After a drop, the next `hello` subscribes again.
        this.connection.sendRequest('session.subscribe', { sessionId }).catch(() => undefined);
    }
}

/** Pairs and connects a client, and turns on its remote access. The daemon reaches the relay through `daemonLink`. */
export async function startFaultClient(name, { daemon, daemonLink, server, sessionToken }) {
    const formatUrl = (link) => `http://${formatAddress(link.address)}`;
    const { keys, computerId } = await completePairing(daemon, name);
    const client = new FaultClient(name, keys, {
        local: stopAfterTest(await createFakeLink(daemon.address.port)),
        relay: stopAfterTest(await createFakeLink(server.port)),
    });
    await connectClient(stopAfterTest(client.connection));
    const { relayToken } = await client.connection.sendRequest('relay.enable', { serverUrl: formatUrl(daemonLink) });
    client.relayRoute = { serverUrl: formatUrl(client.links.relay), computerId, sessionToken, relayToken };
    return client;
}
