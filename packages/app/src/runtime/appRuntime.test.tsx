import { pressButton, renderApp, renderPairedApp } from '@test/renderApp';
import { createSession } from '@test/sessionFixtures';
import { screen } from '@testing-library/react-native';

/** Pairs, receives one session, and quits with the computer stopped. Returns what the phone has stored. */
async function createStoredState() {
    const { daemon, services, storage } = await renderPairedApp({ hello: { sessions: [createSession()] } });
    services.lifecycle.setForeground(false);
    screen.unmount();
    daemon.stop();
    return { ...storage };
}

it('shows the cached sessions after a restart without the computer', async () => {
    await renderApp({ storage: await createStoredState() });

    expect(await screen.findByText('Unreachable')).toBeVisible();
    expect(await screen.findByText('Fix the login form')).toBeVisible();
});

it('keeps the pairing when the cache is damaged', async () => {
    const storage = await createStoredState();
    Object.keys(storage)
        .filter((key) => key.startsWith('cache/'))
        .forEach((key) => (storage[key] = '{"sessions":'));

    await renderApp({ storage });

    expect(await screen.findByText('Studio · Offline')).toBeVisible();
});

it('loads the pairings on a retry after the secure store was locked', async () => {
    const storage = await createStoredState();
    const getItem = jest.fn(async (key) => storage[`secure/${key}`]).mockRejectedValueOnce(new Error('Locked'));
    await renderApp({ storage, secureStorage: { getItem } });

    await pressButton('Try again');

    expect(await screen.findByText('Fix the login form')).toBeVisible();
});

it('opens a socket at once when the app returns to the foreground', async () => {
    const { services } = await renderApp({ storage: await createStoredState() });
    await screen.findByText('Unreachable');
    services.lifecycle.setForeground(false);
    const createWebSocket = jest.spyOn(services, 'createWebSocket');

    services.lifecycle.setForeground(true);

    expect(createWebSocket).toHaveBeenCalledTimes(1);
});
