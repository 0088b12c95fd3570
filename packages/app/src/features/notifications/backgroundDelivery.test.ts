import { addCleanup } from '@sidedesk/harness/cleanups';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { startRuntime } from '@test/renderApp';
import { createSession } from '@test/sessionFixtures';
import { startPairedRuntime } from '@test/startPairedRuntime';
import { SERVICE_STOP_DELAY_MS } from './controlForegroundService';
import { unavailablePush } from './push';

const SERVER_URL = 'https://server.test';
const HANDLE = 'ab'.repeat(32);
const REGISTRATION_RESPONSE = { ok: true, json: async () => ({ handle: HANDLE, registrationId: 'registration-1' }) };

describe('push', () => {
    async function startWithServer(response = REGISTRATION_RESPONSE) {
        const fetch = jest.fn(async () => response);
        const app = await startPairedRuntime({}, { serverUrl: SERVER_URL, fetch });
        const listBodies = (path) =>
            fetch.mock.calls.filter(([url]) => url === SERVER_URL + path).map(([, { body }]) => JSON.parse(body));
        return { ...app, fetch, listBodies, registrations: app.runtime.notifications.pushRegistrations };
    }

    it('does not contact the server until it is turned on', async () => {
        const { registrations, fetch } = await startWithServer();

        await registrations.updateComputers();

        expect(fetch).not.toHaveBeenCalled();
    });

    it('sends the stored token to the server and only a handle to the daemon', async () => {
        const { registrations, runtime, daemon, listBodies } = await startWithServer();

        await registrations.turnOn();

        const { pushToken, alertKinds } = runtime.preferences.store.getState();
        expect(listBodies('/push/register')).toStrictEqual([{ pushToken }]);
        expect(daemon.listReceived('push.enable')).toEqual([{ serverUrl: SERVER_URL, handle: HANDLE, alertKinds }]);
    });

    it('stays off when the server refuses the token', async () => {
        const refusal = { ok: false, json: async () => ({ code: 'push_unavailable', message: '' }) };
        const { registrations, runtime } = await startWithServer(refusal);

        await expect(registrations.turnOn()).rejects.toMatchObject({ code: 'push_unavailable' });

        expect(runtime.preferences.store.getState().pushToken).toBeUndefined();
    });

    it.each([
        ['it is turned off', ({ registrations }) => registrations.turnOff()],
        ['the computer is unpaired', ({ runtime, computer }) => runtime.computers.removeComputer(computer)],
        ['the computer revokes this device', ({ daemon }) => daemon.sendEvent('unpaired', {})],
    ])('deletes the handle when %s', async (_name, endPush) => {
        const app = await startWithServer();
        await app.registrations.turnOn();

        await endPush(app);

        expect(await waitUntil(() => app.listBodies('/push/unregister')[0])).toEqual({ handle: HANDLE });
    });

    it('registers a token that changed between launches', async () => {
        const { registrations, storage, fetch, listBodies } = await startWithServer();
        await registrations.turnOn();
        const push = { ...unavailablePush, registerDevice: async () => 'new-token' };

        await startRuntime({ storage, serverUrl: SERVER_URL, fetch, push });

        expect(await waitUntil(() => listBodies('/push/register')[1])).toEqual({ pushToken: 'new-token' });
    });
});

describe('the foreground service', () => {
    afterEach(() => jest.useRealTimers());

    async function startWithService({ shouldStayConnected = true } = {}) {
        const service = { start: jest.fn(async () => undefined), stop: jest.fn(async () => undefined) };
        const { runtime, computer, services } = await startPairedRuntime({}, { foregroundService: service });
        await runtime.preferences.updateValues({ shouldStayConnected });
        addCleanup(() => runtime.preferences.updateValues({ shouldStayConnected: false }));
        const setSessionState = (state) => computer.overview.setState({ sessions: [createSession({ state })] });
        return { service, services, setSessionState };
    }

    it.each([
        [true, 1],
        [false, 0],
    ])('with the setting %s, starts %i times during a turn', async (shouldStayConnected, expectedCount) => {
        const { service, setSessionState } = await startWithService({ shouldStayConnected });

        ['running', 'waiting'].forEach(setSessionState);

        expect(service.start).toHaveBeenCalledTimes(expectedCount);
    });

    it('is not started from the background', async () => {
        const { service, services, setSessionState } = await startWithService();
        services.lifecycle.setForeground(false);

        setSessionState('running');

        expect(service.start).not.toHaveBeenCalled();
    });

    it('stops only after a delay when the work ends', async () => {
        const { service, setSessionState } = await startWithService();
        setSessionState('running');
        jest.useFakeTimers();

        setSessionState('idle');

        expect(service.stop).not.toHaveBeenCalled();
        jest.advanceTimersByTime(SERVICE_STOP_DELAY_MS);
        expect(service.stop).toHaveBeenCalledTimes(1);
    });
});
