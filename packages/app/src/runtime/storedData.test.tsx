import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import version1Storage from './__fixtures__/version1.json';

describe('version 1 data', () => {
    /** Its sockets never open, so everything that it shows was stored. */
    function renderRestoredApp() {
        const createWebSocket = () => ({ addEventListener: () => undefined, close: () => undefined });
        return renderApp({ storage: { ...version1Storage }, createWebSocket });
    }

    it('keeps the pairing and its cached chat', async () => {
        await renderRestoredApp();

        await pressButton(/Idle/);

        expect(await screen.findByText('The command ran.')).toBeVisible();
    });

    it('keeps an unsent draft', async () => {
        await renderRestoredApp();

        await pressButton(/Idle/);

        expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Now run the tests');
    });

    it('keeps the account and its plan', async () => {
        const { runtime } = await renderRestoredApp();

        expect(runtime.account.store.getState()).toMatchObject({
            session: { email: 'ada@example.test' },
            entitlement: { plan: 'monthly' },
        });
    });

    it('keeps the preferences', async () => {
        const { runtime } = await renderRestoredApp();

        expect(runtime.preferences.store.getState().toursSeen).toContain('computerSwitcher');
    });
});
