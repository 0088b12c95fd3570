import { PairingClient } from '@sidedesk/client';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { createClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { completePairing, startPairing } from '@sidedesk/harness/testPairing';
import { expect, it } from 'vitest';

function submitCode(daemon, code, deviceName = 'Test phone') {
    return new PairingClient(nodeClientEnvironment, [daemon.address], deviceName).submitCode(code);
}

async function startPairingDaemon(options) {
    const daemon = await startTestDaemon(options);
    return { daemon, pairing: await startPairing(daemon) };
}

it('gives the phone the fingerprint that the computer shows', async () => {
    const daemon = await startTestDaemon();

    const { fingerprint } = await completePairing(daemon);

    expect(await daemon.control.sendRequest('status.get')).toMatchObject({ fingerprint });
});

it('refuses pairing until a code is issued', async () => {
    await expect(submitCode(await startTestDaemon(), '123456')).rejects.toMatchObject({ code: 'pairing_not_started' });
});

it('refuses the right code after five wrong ones from different clients', async () => {
    const { daemon, pairing } = await startPairingDaemon();

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await submitCode(daemon, pairing.wrongCode).catch(() => undefined);
    }

    await expect(submitCode(daemon, pairing.code)).rejects.toMatchObject({ code: 'pairing_attempts_exhausted' });
});

it('counts a handshake that the client abandons after the second message', async () => {
    const { daemon, pairing } = await startPairingDaemon();
    const crypto = { ...nodeClientEnvironment.crypto, importAesKey: () => Promise.reject(new Error('Abandoned')) };
    const client = new PairingClient({ ...nodeClientEnvironment, crypto }, [daemon.address], 'Test phone');

    await client.submitCode(pairing.code).catch(() => undefined);

    await expect
        .poll(() => pairing.progressReports.at(-1))
        .toEqual({ type: 'failedAttempt', remoteAddress: '127.0.0.1', remainingAttemptCount: 4 });
});

it('refuses a code after 120 seconds', async () => {
    let time = 0;
    const { daemon, pairing } = await startPairingDaemon({ getTime: () => time });

    time = 120_000;

    await expect(submitCode(daemon, pairing.code)).rejects.toMatchObject({ code: 'pairing_expired' });
});

it('accepts a code only once', async () => {
    const { daemon, pairing } = await startPairingDaemon();

    await (await submitCode(daemon, pairing.code)).confirmWords();

    await expect(submitCode(daemon, pairing.code)).rejects.toMatchObject({ code: 'pairing_not_started' });
});

it('refuses a second device while the first compares words', async () => {
    const { daemon, pairing } = await startPairingDaemon();

    await submitCode(daemon, pairing.code);

    await expect(submitCode(daemon, pairing.code)).rejects.toMatchObject({ code: 'pairing_in_progress' });
});

it('tells the phone when the computer cancels at the words', async () => {
    const { daemon, pairing } = await startPairingDaemon();
    const unconfirmedPairing = await submitCode(daemon, pairing.code);

    pairing.abortPairing();

    expect(await unconfirmedPairing.closed).toMatchObject({ code: 'pairing_cancelled' });
});

it('removes control characters from the device name', async () => {
    const { daemon, pairing } = await startPairingDaemon();

    await submitCode(daemon, pairing.code, 'Ada\x1b[2J\n\u202e');

    await expect.poll(() => pairing.progressReports.at(-1)).toMatchObject({ deviceName: 'Ada[2J' });
});

it('disconnects a revoked device', async () => {
    const { daemon, client } = await startPairedDaemon();
    const [device] = await daemon.control.sendRequest('devices.list');

    await daemon.control.sendRequest('devices.revoke', { deviceId: device.id });

    await expect.poll(() => client.getStatus()).toBe('unpaired');
});

it('tells an unknown device that it is not paired', async () => {
    const { daemon, keys } = await startPairedDaemon();
    const { keys: otherKeys } = await startPairedDaemon();
    const client = createClient({ ...otherKeys, daemonPublicKey: keys.daemonPublicKey }, daemon.address);

    client.connect();

    await expect.poll(() => client.getStatus()).toBe('unpaired');
});
