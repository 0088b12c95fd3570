import { MAX_PASTE_LENGTH, ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getRunStyle } from './runStyle';

// Each render of a run calls `getRunStyle`.
jest.mock('./runStyle', () => ({ getRunStyle: jest.fn() }));

// Stands in for the screens that hand a purpose to the Terminal tab.
jest.mock('@/features/more/MoreScreen', () => ({
    MoreScreen: () => {
        const { Button } = require('@/components/Button');
        const openTerminal = require('./useOpenTerminal').useOpenTerminal();
        return <Button label="Pull" onPress={() => openTerminal({ type: 'pull', repositoryPath: '/home/ada/shop' })} />;
    },
}));

const SHELL = {
    id: 'shell',
    purposeType: 'shell',
    programName: 'bash',
    title: '',
    workingDirectory: '/home/ada',
    startedAt: 0,
};
const AGENT = { ...SHELL, id: 'agent', purposeType: 'agent', programName: 'Aider' };
const SCREEN_STATE = {
    epoch: 0,
    columnCount: 50,
    rowCount: 30,
    firstLine: 0,
    topLine: 0,
    cursorColumn: 0,
    cursorRow: 1,
    isCursorVisible: true,
    isAlternateScreen: false,
    hasApplicationCursorKeys: false,
    hasBracketedPaste: false,
    mouseEncoding: 'none',
    isSizedByOtherDevice: false,
};

beforeEach(() => getRunStyle.mockImplementation(jest.requireActual('./runStyle').getRunStyle));

function createRow(line, text) {
    return [line, [[0, text.length, text]]];
}

function openTab(name) {
    fireEvent.press(screen.getByRole('tab', { name }));
}

/** At Jest's font scale of 2, a cell is 14.4 by 31 points. */
async function layOutViewport(width = 730, height = 934) {
    fireEvent(await screen.findByTestId('terminal-viewport'), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** Each row of a terminal holds the terminal's id and the row's index. */
async function showTerminal(stateOverrides = {}, script = {}) {
    const state = { ...SCREEN_STATE, ...stateOverrides };
    const app = await renderPairedApp({
        'share.list': { directories: [] },
        'term.list': { terminals: [AGENT, SHELL] },
        'term.open': { terminalId: SHELL.id },
        'term.attach': ({ terminalId: id }, daemon) => {
            const rows = Array.from({ length: 30 }, (_, index) => createRow(state.topLine + index, `${id} ${index}`));
            daemon.sendEvent('term.data', { id, ...state, staleLine: 0, rows });
            return {};
        },
        ...script,
    });
    openTab('Terminal');
    await layOutViewport();
    await screen.findByText('shell 1');
    return { ...app, listInput: () => app.daemon.listReceived('term.input').map(({ text }) => text) };
}

it('renders one row again when one row changes', async () => {
    const { daemon } = await showTerminal();
    getRunStyle.mockClear();

    daemon.sendEvent('term.data', { id: SHELL.id, rows: [createRow(5, 'changed')] });
    await screen.findByText('changed');

    expect(getRunStyle.mock.calls).toEqual([[[0, 7, 'changed']]]);
});

it('shows the current screen while the history is loading', async () => {
    await showTerminal({ topLine: 500 }, { 'term.history': () => new Promise(() => undefined) });

    expect(await screen.findByText('Loading history')).toBeVisible();
    expect(screen.getByText('shell 29')).toBeVisible();
});

it('resizes the terminal after a rotation', async () => {
    const { daemon } = await showTerminal();

    await layOutViewport(1450, 314);

    await waitFor(() =>
        expect(daemon.listReceived('term.resize')).toMatchObject([{ size: { columnCount: 100, rowCount: 10 } }]),
    );
});

it("keeps the cursor's part of the screen when the keyboard takes the rest", async () => {
    await showTerminal();

    await layOutViewport(730, 314);

    expect(screen.getAllByTestId(/^terminal-line/)).toHaveLength(10);
    expect(within(screen.getByTestId('terminal-line-1')).getByTestId('terminal-cursor')).toBeVisible();
});

it('detaches when the app goes to the background', async () => {
    const { daemon, services } = await showTerminal();

    act(() => services.lifecycle.setForeground(false));

    await waitFor(() => expect(daemon.listReceived('term.detach')).toEqual([{ terminalId: SHELL.id }]));
});

it('applies Ctrl to the next key only', async () => {
    const { listInput } = await showTerminal();

    await pressButton('Ctrl');
    await typeText('Terminal input', 'c');
    await typeText('Terminal input', 'cc');

    await waitFor(() => expect(listInput()).toEqual(['\x03', 'c']));
});

it('sends Shift+Tab from the key row', async () => {
    const { listInput } = await showTerminal();

    await pressButton('Shift+Tab');

    await waitFor(() => expect(listInput()).toEqual(['\x1b[Z']));
});

it('repeats an arrow while it is held', async () => {
    const { listInput } = await showTerminal();

    fireEvent(screen.getByRole('button', { name: 'Up' }), 'longPress');

    await waitFor(() => expect(listInput().slice(0, 3)).toEqual(['\x1b[A', '\x1b[A', '\x1b[A']));
});

it("sanitizes and brackets the keyboard's own paste", async () => {
    const { listInput } = await showTerminal({ hasBracketedPaste: true });

    await typeText('Terminal input', 'one\ntwo\x1b');

    await waitFor(() => expect(listInput()).toEqual(['\x1b[200~one\rtwo\x1b[201~']));
});

it.each([
    ['Paste', ['one\rtwo', '\t']],
    ['Cancel', ['\t']],
])('asks before pasting several lines without brackets, and obeys %s', async (buttonName, expectedInput) => {
    const { listInput } = await showTerminal();

    await typeText('Terminal input', 'one\ntwo');
    fireEvent.press(within(await screen.findByLabelText('Paste 2 lines?')).getByRole('button', { name: buttonName }));
    await pressButton('Tab');

    await waitFor(() => expect(listInput()).toEqual(expectedInput));
});

it('refuses a paste past the limit', async () => {
    const { services } = await showTerminal();
    await services.clipboard.writeText('x'.repeat(MAX_PASTE_LENGTH + 1));

    await pressButton('Paste');

    expect(await screen.findByText(/^Nothing was pasted/)).toBeVisible();
});

it('says why a terminal did not open', async () => {
    await showTerminal({}, { 'term.open': () => Promise.reject(new ProtocolError('too_many_terminals', '')) });

    await pressButton('New terminal');
    await pressButton('Home folder');

    expect(await screen.findByText(/^32 terminals are open/)).toBeVisible();
});

it('opens one terminal each time that it is handed a purpose', async () => {
    const { daemon, listInput } = await showTerminal();

    for (let pullIndex = 0; pullIndex < 2; pullIndex += 1) {
        openTab('More');
        await pressButton('Pull');
        await waitFor(() => expect(daemon.listReceived('term.open').length).toBeGreaterThan(pullIndex));
    }
    openTab('More');
    openTab('Terminal');
    await pressButton('Tab');
    await waitFor(() => expect(listInput()).toEqual(['\t']));

    expect(daemon.listReceived('term.open').map(({ purpose }) => purpose.type)).toEqual(['pull', 'pull']);
});

it('shows the terminal of an agent that is chosen from the list', async () => {
    await showTerminal();

    openTab('Agents');
    await pressButton(/Aider/);
    await layOutViewport();

    expect(await screen.findByText('agent 1')).toBeVisible();
});
