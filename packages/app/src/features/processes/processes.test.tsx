import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const RUNNING_SERVER = {
    id: 'web',
    name: 'storefront',
    command: 'npm run dev',
    workingDirectory: '/home/ada/shop',
    status: { state: 'running', pid: 10, startedAt: 0 },
    cpuPercent: 2,
    ports: [5173],
};
const CRASHED_SERVER = { ...RUNNING_SERVER, ports: [], status: { state: 'stopped', cause: 'exited', exitCode: 1 } };

function createProcess(pid, name, overrides = {}) {
    const defaults = { startTime: 'first', command: `${name} -v`, cpuPercent: 0, ports: [], isProtected: false };
    return { pid, name, ...defaults, ...overrides };
}

async function openProcesses({ devServer = RUNNING_SERVER, ...script } = {}) {
    const processList = {
        devServers: [devServer],
        processes: [
            createProcess(11, 'vite', { devServerId: 'web', ports: [5173] }),
            createProcess(20, 'postgres', { ports: [5432] }),
            createProcess(30, 'sidedesk', { isProtected: true }),
        ],
        isTruncated: false,
    };
    const app = await renderPairedApp({ 'proc.list': processList, ...script });
    fireEvent.press(screen.getByRole('tab', { name: 'More' }));
    await pressButton(/Processes/);
    await screen.findByText('postgres');
    return { ...app, processList };
}

function isListPolled({ queryClient }) {
    return queryClient
        .getQueryCache()
        .findAll({ type: 'active' })
        .some(({ queryKey }) => queryKey.includes('proc.list'));
}

it.each([
    ['POSTG', 'postgres'],
    [':5432', 'postgres'],
    ['30', 'sidedesk'],
    ['vite', 'storefront'],
])('a search for "%s" leaves only %s', async (searchText, expectedName) => {
    await openProcesses();

    await typeText('Search by name or port', searchText);

    await waitFor(() =>
        expect(screen.getByText(/^(storefront|vite|postgres|sidedesk)$/)).toHaveTextContent(expectedName),
    );
});

it('asks the daemon to search when the list is truncated', async () => {
    await openProcesses({
        'proc.list': ({ searchText }) => ({
            devServers: [],
            processes: [searchText ? createProcess(90, 'zsh') : createProcess(20, 'postgres')],
            isTruncated: !searchText,
        }),
    });

    await typeText('Search by name or port', 'zs');

    expect(await screen.findByText('zsh')).toBeOnTheScreen();
});

it('sends no stop when the confirmation is cancelled', async () => {
    const { daemon } = await openProcesses();

    await pressButton('Stop');
    await pressButton('Cancel');

    expect(screen.queryByText('Stop storefront?')).toBeNull();
    expect(daemon.listReceived('proc.devServer.stop')).toEqual([]);
});

it('stops the process that the user saw, even if its PID was reused meanwhile', async () => {
    const { daemon, processList, runtime } = await openProcesses({ 'proc.stop': { hasExited: true } });
    await pressButton(/postgres/);
    processList.processes = [createProcess(20, 'backup', { startTime: 'second' })];
    await runtime.queryClient.invalidateQueries();
    await screen.findByText('backup', { includeHiddenElements: true });

    await pressButton('Stop process');

    await waitFor(() => expect(daemon.listReceived('proc.stop')).toMatchObject([{ pid: 20, startTime: 'first' }]));
});

it('offers a forced stop after a process ignored the first request', async () => {
    const { daemon } = await openProcesses({ 'proc.stop': ({ isForced }) => ({ hasExited: isForced }) });

    await pressButton(/postgres/);
    await pressButton('Stop process');
    await pressButton('Force stop');

    await screen.findByText('Stopped postgres (PID 20).');
    expect(daemon.listReceived('proc.stop')).toMatchObject([{ isForced: false }, { isForced: true }]);
});

it('offers no stop for the daemon', async () => {
    await openProcesses();

    await pressButton(/sidedesk/);

    expect(await screen.findByText(/Sidedesk needs this process/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Stop process' })).toBeNull();
});

it('says why a restart failed', async () => {
    await openProcesses({
        devServer: CRASHED_SERVER,
        'proc.devServer.restart': () => Promise.reject(new ProtocolError('dev_server_running_externally', '')),
    });

    await pressButton('Restart');

    expect(await screen.findByText(/already running in that folder/)).toBeVisible();
});

it('shows the syntax error of a broken package.json', async () => {
    await openProcesses({
        'share.list': { directories: [{ path: '/home/ada/shop', label: 'shop' }] },
        'proc.scripts': () => Promise.reject(new ProtocolError('package_json_invalid', 'Unexpected end of JSON input')),
    });

    await pressButton('Add dev server');

    expect(await screen.findByText('Unexpected end of JSON input')).toBeVisible();
});

it('keeps the list, read-only, while the computer is unreachable', async () => {
    const { daemon } = await openProcesses();

    daemon.stop();

    await screen.findByText('Unreachable');
    expect(screen.getByRole('button', { name: 'Restart' })).toBeDisabled();
});

it('pauses refreshing while another screen is on top', async () => {
    const { runtime } = await openProcesses({ 'share.list': { directories: [] } });
    expect(isListPolled(runtime)).toBe(true);

    await pressButton('Add dev server');

    await waitFor(() => expect(isListPolled(runtime)).toBe(false));
});

it('pauses refreshing while the app is in the background', async () => {
    const { runtime, services } = await openProcesses();

    act(() => services.lifecycle.setForeground(false));

    expect(isListPolled(runtime)).toBe(false);
});
