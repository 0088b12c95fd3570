import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@sidedesk/harness/testHome';
import { signInAccount, startTestServer } from '@sidedesk/harness/testServer';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';

describe('a version 1 database', () => {
    const DUMP_TIME = 1_799_389_310_000;
    const SESSION_TOKEN = '792b845081f13eb6e51ac1d386a6429cef1732f4cb0e69916c2e3030454c9462';
    const ENTITLEMENT = {
        plan: 'monthly',
        active: true,
        expiresAt: 1_801_981_299_734,
        userId: 'fec4adbf-644c-45a5-a257-d5e883831707',
    };

    function startRestoredServer() {
        const databasePath = join(createTemporaryDirectory(), 'server.db');
        const dump = readFileSync(new URL('__fixtures__/version1.sql', import.meta.url), 'utf8');
        new Sqlite(databasePath).exec(dump).close();
        return startTestServer({ databasePath, getTime: () => DUMP_TIME });
    }

    it('keeps a phone signed in', async () => {
        const { client } = await startRestoredServer();

        expect(await client.sendRequest('getEntitlement', undefined, SESSION_TOKEN)).toEqual(ENTITLEMENT);
    });

    it('gives a new sign-in the same account and plan', async () => {
        const server = await startRestoredServer();

        const sessionToken = await signInAccount(server, 'ada@example.test');

        expect(await server.client.sendRequest('getEntitlement', undefined, sessionToken)).toEqual(ENTITLEMENT);
    });
});
