import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { connectClient, createClient } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { createTestHome } from '@sidedesk/harness/testHome';
import { startTestServer } from '@sidedesk/harness/testServer';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';

describe('a version 1 database', () => {
    const DEVICE_KEYS = {
        devicePrivateKey: 'ef2f1fb5e048743ceb6e96d77c1606bc2fa1b9022b37ba92b10d263ddff7fda8',
        devicePublicKey: '4e7ad690f2213eb89100e40472c082a4ec93881a1ed526b90279ff916b668a23',
        daemonPublicKey: 'aed08329feff01287fe00bd874a3919833771c93b1a9d1d3e9cb103503765127',
    };
    const COMPUTER_ID = 'a4f9a9762f092537b3e03c4cae7882f6037d9d41658a2dab4dc50312b5f00c6a';

    /** Moves the dump's paths and addresses to a temporary home and a test server. */
    async function startRestoredDaemon() {
        const home = createTestHome();
        const server = await startTestServer();
        const dump = readFileSync(new URL('__fixtures__/version1.sql', import.meta.url), 'utf8')
            .replaceAll('/home/ada', home.homeDirectory)
            .replaceAll('http://127.0.0.1:7430', server.url);
        mkdirSync(home.stateDirectory);
        new Sqlite(join(home.stateDirectory, 'sidedesk.db')).exec(dump).close();
        // The harness shares `projectDirectory`, which would hide the loss of the stored share.
        const daemon = await startTestDaemon({ home: { ...home, projectDirectory: home.binDirectory } });
        return { home, server, control: daemon.control, client: createClient(DEVICE_KEYS, daemon.address) };
    }

    it('serves its paired device the sessions with their messages', async () => {
        const { client } = await startRestoredDaemon();
        const hello = new Promise((resolve) => client.onHello(resolve));
        await connectClient(client);

        const { messages } = await client.sendRequest('session.history', { sessionId: (await hello).sessions[0].id });

        expect(messages.map(({ content }) => content)).toMatchObject([
            { role: 'user', text: '/ask npm install' },
            { role: 'tool', text: 'npm install', output: 'ok' },
            { role: 'question', question: { resolution: { state: 'answered' } } },
            { role: 'agent', text: 'The command ran.' },
        ]);
    });

    it('keeps a directory shared and trusted', async () => {
        const { client, home } = await startRestoredDaemon();
        await connectClient(client);

        const response = client.sendRequest('session.start', {
            agentId: 'demo',
            workingDirectory: home.projectDirectory,
            text: '/say hi',
            shouldTrustDirectory: false,
        });

        await expect(response).resolves.toHaveProperty('session');
    });

    it('registers with the relay under the same computer id', async () => {
        const { server } = await startRestoredDaemon();

        await expect.poll(() => server.logLines.join()).toContain(COMPUTER_ID);
    });

    it.each([
        ['agents.list', { name: 'Reviewer' }],
        ['devServers.list', { command: 'npm run dev' }],
        ['ci.list', { name: 'gitlab.acme.test' }],
    ])('keeps the entries of %s', async (method, expectedEntry) => {
        const { control } = await startRestoredDaemon();

        expect(await control.sendRequest(method)).toContainEqual(expect.objectContaining(expectedEntry));
    });
});
