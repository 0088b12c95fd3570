import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { startSession } from '@sidedesk/harness/TestSession';
import pino from 'pino';
import { describe, expect, it, vi } from 'vitest';
import { openDatabase } from '../storage/openDatabase';
import { DISK_FULL_MESSAGE } from '../systemErrors';

vi.mock('../storage/openDatabase', { spy: true });

async function startUnloggedSession(prompt) {
    return startSession(await startPairedDaemon({ logger: pino({ enabled: false }) }), prompt);
}

/** Makes each of `operations`, such as "INSERT ON messages", fail with SQLITE_FULL. Returns a function that undoes it. */
function simulateFullDisk(...operations) {
    const database = vi.mocked(openDatabase).mock.results.at(-1).value;
    let isFull = true;
    database.function('check_disk_space', () => {
        if (isFull) {
            throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
        }
    });
    operations.forEach((operation) =>
        database.exec(`CREATE TEMP TRIGGER "${operation}" BEFORE ${operation} BEGIN SELECT check_disk_space(); END`),
    );
    return () => (isFull = false);
}

describe('when the disk fills while the agent streams its reply', () => {
    async function fillDiskDuringTurn() {
        const session = await startUnloggedSession(`/say ${'word '.repeat(5000)}`);
        await expect.poll(() => session.readContents()).toHaveLength(2);
        await session.sendMessage('queued text');
        const freeDisk = simulateFullDisk('INSERT ON messages', 'UPDATE ON messages', 'UPDATE ON sessions');
        return { session, freeDisk };
    }

    it('fails the session although the failure cannot be stored', async () => {
        const { session } = await fillDiskDuringTurn();

        await expect.poll(() => session.session.state).toBe('failed');
    });

    it('stores the failure once there is space', async () => {
        const { session, freeDisk } = await fillDiskDuringTurn();
        await session.waitForState('failed');

        freeDisk();

        await expect.poll(async () => (await session.readContents()).at(-1).text).toBe(DISK_FULL_MESSAGE);
    });

    it('stores the failure before the next message', async () => {
        const { session, freeDisk } = await fillDiskDuringTurn();
        await session.waitForState('failed');

        freeDisk();
        await session.sendMessage('again');

        expect((await session.readContents()).slice(2, 5)).toMatchObject([
            { text: 'queued text', delivery: 'failed' },
            { text: DISK_FULL_MESSAGE },
            { text: 'again' },
        ]);
    });
});

it('fails the session when the disk fills between storing a message and starting its turn', async () => {
    const session = await startUnloggedSession('/say hi');
    await session.waitForState('idle');
    simulateFullDisk('UPDATE ON sessions');

    await session.sendMessage('again');

    expect(session.session.state).toBe('failed');
});

it('fails the session when the disk fills between storing an answer and delivering it', async () => {
    const session = await startUnloggedSession('/ask ls');
    await session.waitForState('waiting');
    simulateFullDisk('INSERT ON messages');

    await expect(session.chooseOption('allow')).rejects.toMatchObject({ code: 'disk_full' });

    expect(session.session.state).toBe('failed');
});
