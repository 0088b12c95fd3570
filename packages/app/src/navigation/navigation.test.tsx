import { addCleanup } from '@sidedesk/harness/cleanups';
import { pressButton, renderPairedApp } from '@test/renderApp';
import { createSession } from '@test/sessionFixtures';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TabNavigator } from './TabNavigator';

const SCRIPT = {
    hello: { sessions: [createSession({ state: 'idle', resumeCommand: 'claude --resume 1' })] },
    'session.list': {
        sessions: [createSession({ id: 'session-2', topic: 'Old work', state: 'finished', isArchived: true })],
    },
    'image.read': { bytes: Uint8Array.of(1) },
    'git.commitDetails': {
        commitId: 'a'.repeat(40),
        subject: 'Round totals',
        body: '',
        authorName: 'Ada',
        committedAt: 0,
        rootPath: '/shop',
        changes: { files: [{ relativePath: 'cart.js', status: 'modified' }], totalCount: 1 },
        unsharedFileCount: 0,
    },
    'ci.pipelines': {
        pipelines: [
            {
                id: '7',
                name: 'Nightly',
                number: '7',
                status: 'success',
                rawStatus: 'success',
                branch: 'main',
                commit: null,
                createdAt: 0,
                webUrl: 'https://ci.example.test/7',
            },
        ],
        hasNextPage: false,
    },
    'proc.list': {
        devServers: [
            {
                id: 'web',
                name: 'shop',
                command: 'npm run dev',
                workingDirectory: '/shop',
                status: { state: 'running', pid: 10, startedAt: 0 },
                cpuPercent: 2,
                ports: [5173],
            },
        ],
        processes: [],
        isTruncated: false,
    },
    'proc.devServer.output': { output: 'Listening' },
};

async function openScreen(routeName, params) {
    await renderPairedApp(SCRIPT);
    act(() => screen.UNSAFE_getByType(TabNavigator).props.navigation.navigate(routeName, params));
}

// The other screens are rendered by their features' tests.
it.each([
    ['AddComputer', undefined, 'Enter address manually'],
    ['ArchivedSessions', undefined, 'Old work'],
    ['Commit', { repositoryPath: '/shop', commitId: 'a'.repeat(40) }, 'cart.js'],
    ['DevServer', { devServerId: 'web' }, 'Listening'],
    ['Notifications', undefined, 'Send a test notification'],
    ['ProjectPipelines', { provider: 'gitlab', reference: { connectionName: 'ci', project: 'shop' } }, 'Nightly'],
    ['SessionDetails', { sessionId: 'session-1' }, /claude --resume 1/],
])('renders the %s screen', async (routeName, params, expectedText) => {
    await openScreen(routeName, params);

    expect(await screen.findByText(expectedText)).toBeVisible();
});

it('renders the ChatImage screen', async () => {
    await openScreen('ChatImage', { image: { id: 'a'.repeat(24), mimeType: 'image/jpeg', byteCount: 1 } });

    expect(await screen.findByLabelText('Image')).toBeVisible();
});

it('moves an open chat beside the list when the window widens', async () => {
    await renderPairedApp(SCRIPT);
    await pressButton(/Idle/);
    const narrowWindow = Dimensions.get('window');
    addCleanup(() => Dimensions.set({ window: narrowWindow }));

    act(() => Dimensions.set({ window: { ...narrowWindow, width: 1024 } }));

    expect(within(await screen.findByTestId('detail-pane')).getByLabelText('Message')).toBeVisible();
    expect(screen.getByRole('tab', { name: /Agents/ })).toBeVisible();
});
