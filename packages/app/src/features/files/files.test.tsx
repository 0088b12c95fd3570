import { ProtocolError, TRANSFER_CHUNK_BYTES } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const ROOT_PATH = '/home/ada/shop';
const CHUNK_COUNT = 8;

function createEntry(name, isDirectory = false) {
    return { name, path: `${ROOT_PATH}/${name}`, isDirectory, isSymbolicLink: false };
}

function createPreview(content) {
    return { realPath: `${ROOT_PATH}/notes`, byteCount: CHUNK_COUNT * TRANSFER_CHUNK_BYTES, modifiedAt: 1, content };
}

function rejectWithCode(code) {
    return () => Promise.reject(new ProtocolError(code, ''));
}

/** The daemon reads `script` on each request, so a test can change it. */
async function openFilesTab(scriptOverrides = {}) {
    const script = {
        'share.list': { directories: [{ path: ROOT_PATH, label: 'shop' }] },
        'fs.list': { entries: [createEntry('src', true), createEntry('notes')], remainingCount: 0 },
        'fs.preview': createPreview({ kind: 'text', text: 'launch plan', spansByLine: [] }),
        'fs.read': { bytes: Uint8Array.of(1) },
        ...scriptOverrides,
    };
    const app = await renderPairedApp(script);
    fireEvent.press(screen.getByRole('tab', { name: 'Files' }));
    return { ...app, script };
}

/** Opens an image whose first chunk arrives and whose next four stay in flight. */
async function startStalledTransfer() {
    const app = await openFilesTab({
        'fs.preview': createPreview({ kind: 'image', mimeType: 'image/png' }),
        'fs.read': ({ offset }) => (offset === 0 ? { bytes: Uint8Array.of(1) } : new Promise(() => undefined)),
    });
    await pressButton('notes');
    await waitFor(() => expect(app.daemon.listReceived('fs.read')).toHaveLength(5));
    return app;
}

it('lists a directory only once it is expanded', async () => {
    const { daemon, script } = await openFilesTab();
    await screen.findByText('src');
    script['fs.list'] = { entries: [], remainingCount: 0 };

    await pressButton('src');

    expect(await screen.findByText('Empty folder')).toBeVisible();
    expect(daemon.listReceived('fs.list')).toMatchObject([{ path: ROOT_PATH }, { path: `${ROOT_PATH}/src` }]);
});

it('appends the next page of a large directory', async () => {
    await openFilesTab({
        'fs.list': ({ offset }) => ({ entries: [createEntry(`item${offset}`)], remainingCount: 99_800 - offset }),
    });

    await pressButton('Show more (99,800 left)');

    expect(await screen.findByText('item200')).toBeVisible();
    expect(screen.getByText('item0')).toBeVisible();
});

it('expands a loaded directory again while offline', async () => {
    const { daemon } = await openFilesTab();
    await screen.findByText('notes');
    await pressButton(/^shop/);
    daemon.stop();
    await screen.findByText('Unreachable');

    await pressButton(/^shop/);

    expect(await screen.findByText('notes')).toBeVisible();
});

it('opens a search result', async () => {
    const { daemon } = await openFilesTab({ 'fs.search': { entries: [createEntry('cart.js')], isTruncated: false } });

    await typeText('Search by file name', 'cart');
    await pressButton(/^cart\.js/);

    await waitFor(() => expect(daemon.listReceived('fs.preview')).toMatchObject([{ path: `${ROOT_PATH}/cart.js` }]));
});

it('says that a file is unreadable', async () => {
    await openFilesTab({ 'fs.preview': rejectWithCode('permission_denied') });

    await pressButton('notes');

    expect(await screen.findByText(/not allowed to open that/)).toBeVisible();
});

it('keeps an open file visible while offline', async () => {
    const { daemon } = await openFilesTab();
    await pressButton('notes');
    await screen.findByText(/launch plan/);

    daemon.stop();

    await screen.findByText('Unreachable');
    expect(screen.getByText(/launch plan/)).toBeVisible();
});

it('keeps no copy of a closed file', async () => {
    const { daemon } = await openFilesTab();
    await pressButton('notes');
    await screen.findByText(/launch plan/);
    await pressButton('Back');
    daemon.stop();
    await screen.findByText('Unreachable');

    await pressButton('notes');

    expect(await screen.findByText('Not available offline')).toBeVisible();
});

it('hides a file whose share was removed while the connection was down', async () => {
    const { daemon, script } = await openFilesTab();
    await pressButton('notes');
    await screen.findByText(/launch plan/);

    script['fs.preview'] = rejectWithCode('not_shared');
    daemon.closeConnections();

    expect(await screen.findByText('Not shared')).toBeVisible();
    expect(screen.queryByText(/launch plan/)).toBeNull();
});

it('resumes a transfer after a reconnection without repeating a chunk', async () => {
    const { daemon, script } = await startStalledTransfer();

    script['fs.read'] = { bytes: Uint8Array.of(1) };
    daemon.closeConnections();

    await screen.findByText(/showMedia/);
    expect(screen.getAllByText(/addChunk/)).toHaveLength(CHUNK_COUNT);
});

it('requests no further chunk after Cancel', async () => {
    let releaseChunks;
    const chunk = new Promise((resolve) => (releaseChunks = () => resolve({ bytes: Uint8Array.of(1) })));
    const { daemon } = await openFilesTab({
        'fs.preview': createPreview({ kind: 'pdf', mimeType: 'application/pdf' }),
        'fs.read': () => chunk,
    });
    await pressButton('notes');
    await waitFor(() => expect(daemon.listReceived('fs.read')).toHaveLength(4));

    await pressButton('Cancel');
    releaseChunks();

    expect(await screen.findByText('50% of 128 KB')).toBeVisible();
    expect(daemon.listReceived('fs.read')).toHaveLength(4);
});

it('shows the file again after the process of its page exits', async () => {
    await openFilesTab();
    await pressButton('notes');
    const firstContent = await screen.findByText(/launch plan/);

    fireEvent(firstContent, 'processExit');

    expect(firstContent).not.toBeOnTheScreen();
    expect(await screen.findByText(/launch plan/)).toBeVisible();
});

it('stops reloading a page whose process keeps exiting', async () => {
    await openFilesTab();
    await pressButton('notes');

    for (let exitCount = 0; exitCount < 3; exitCount += 1) {
        fireEvent(await screen.findByText(/launch plan/), 'processExit');
    }

    expect(screen.getByText(/too complex to preview/)).toBeVisible();
});
