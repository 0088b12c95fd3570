import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function openNewSession(script) {
    const app = await renderPairedApp({
        'agent.list': { agents: [{ id: 'claude', name: 'Claude Code', isInstalled: true, hasChat: true }] },
        'share.list': { directories: [{ path: '/home/ada/code', label: 'code' }] },
        'session.start': () => Promise.reject(new ProtocolError('directory_not_trusted', '')),
        ...script,
    });
    await pressButton('New session');
    return app;
}

it('names the agents to install when none is found', async () => {
    await openNewSession({
        'agent.list': { agents: [{ id: 'claude', name: 'Claude Code', isInstalled: false, hasChat: true }] },
    });

    expect(await screen.findByText(/Install one of these on your computer: Claude Code/)).toBeVisible();
});

it('says how to share a folder when none is shared', async () => {
    await openNewSession({ 'share.list': { directories: [] } });

    expect(await screen.findByText(/sidedesk share add/)).toBeVisible();
});

it('reports a shell timeout, not a missing agent', async () => {
    await openNewSession({ 'agent.list': () => Promise.reject(new ProtocolError('shell_timeout', '')) });

    expect(await screen.findByText(/shell on your computer took too long/)).toBeVisible();
});

it('trusts a folder only after the user confirms', async () => {
    const { daemon } = await openNewSession();

    await typeText('Message', 'hello');
    await pressButton('Send');
    await pressButton('Trust and start');

    await waitFor(() =>
        expect(daemon.listReceived('session.start')).toMatchObject([
            { shouldTrustDirectory: false },
            { shouldTrustDirectory: true },
        ]),
    );
});

it('starts in a folder inside a shared one', async () => {
    const { daemon } = await openNewSession({
        'share.subdirectories': { directories: [{ path: '/home/ada/code/shop', label: 'shop' }], isTruncated: false },
    });

    await pressButton(/~\/code/);
    await pressButton('Show folders in code');
    await pressButton(/~\/code\/shop/);
    await typeText('Message', 'hello');
    await pressButton('Send');

    await waitFor(() =>
        expect(daemon.listReceived('session.start')).toMatchObject([{ workingDirectory: '/home/ada/code/shop' }]),
    );
});
