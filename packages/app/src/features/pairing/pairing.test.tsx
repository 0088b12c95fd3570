import { createFakeDaemon, FAKE_PAIRING_CODE } from '@sidedesk/fakes/network/createFakeDaemon';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { pressButton, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openCodeEntry() {
    const daemon = stopAfterTest(await createFakeDaemon());
    const app = await renderApp();
    const announcement = { name: 'Studio', fingerprint: 'unverified', addresses: [daemon.address], isPairing: true };
    app.services.discovery.announceComputers([announcement]);
    await pressButton(/Studio/);
    return { ...app, daemon };
}

it('pairs and opens an empty Agents tab', async () => {
    await openCodeEntry();

    await typeText('Pairing code', FAKE_PAIRING_CODE);
    await pressButton('Words match');

    expect(await screen.findByText('No sessions yet')).toBeVisible();
});

it('stores the keys in the secure store under the fingerprint that it computed', async () => {
    const { storage, daemon } = await openCodeEntry();

    await typeText('Pairing code', FAKE_PAIRING_CODE);
    await pressButton('Words match');
    await screen.findByText('No sessions yet');

    const namesWithKeys = Object.keys(storage).filter((name) => storage[name].includes('devicePrivateKey'));
    expect(namesWithKeys).toEqual([`secure/pairing.${daemon.pairing.fingerprint}`]);
});

it('accepts a pasted code with a space in it', async () => {
    await openCodeEntry();

    await typeText('Pairing code', '123 456');

    expect(await screen.findAllByTestId('verification-word')).toHaveLength(4);
});

it('shows the attempts that remain after a wrong code', async () => {
    await openCodeEntry();

    await typeText('Pairing code', '000000');

    expect(await screen.findByText('Wrong code. 4 attempts left.')).toBeVisible();
});

it('offers manual entry while discovery has found nothing', async () => {
    await renderApp();

    await screen.findByText('Looking for your computer…');

    expect(screen.getByRole('button', { name: 'Enter address manually' })).toBeEnabled();
});

it('links to the permission setting when discovery fails', async () => {
    const openSystemSettings = jest.fn();
    const { services } = await renderApp({ openSystemSettings });
    await screen.findByText('Looking for your computer…');

    services.discovery.failScans();
    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalled();
});

it('explains an address that cannot be parsed', async () => {
    await renderApp();
    await pressButton('Enter address manually');

    await typeText('Address', '192.168.1');
    await pressButton('Continue');

    expect(await screen.findByText(/^Enter a name or IP address/)).toBeVisible();
});
