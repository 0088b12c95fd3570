import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, typeText } from '@test/renderApp';
import { renderChat } from '@test/renderChat';
import { createMessage, createParagraph } from '@test/sessionFixtures';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AgentTextRow } from './AgentTextRow';

jest.mock('./AgentTextRow', () => ({ AgentTextRow: jest.fn(jest.requireActual('./AgentTextRow').AgentTextRow) }));

const TOOL_CALL = { role: 'tool', toolKind: 'execute', text: 'npm test', output: 'ok', status: 'completed' };

it('renders one row again for a streamed token', async () => {
    const { daemon } = await renderChat([1, 2, 3, 4, 5].map((sequence) => createMessage(sequence)));
    await screen.findByText('Message 1');
    await screen.findByText('Message 5');
    AgentTextRow.mockClear();

    daemon.sendEvent('message.delta', {
        sessionId: 'session-1',
        messageId: 'message-5',
        text: '!',
        firstBlockIndex: 0,
        blocks: [createParagraph('Message 5!')],
    });
    await screen.findByText('Message 5!');

    expect(AgentTextRow.mock.calls.map(([{ id }]) => id)).toEqual(['message-5/0']);
});

it('unsubscribes while another screen covers it', async () => {
    const { daemon } = await renderChat();

    await pressButton('Session options');

    await waitFor(() => expect(daemon.listReceived('session.unsubscribe')).toEqual([{ sessionId: 'session-1' }]));
});

it('unsubscribes while the app is in the background', async () => {
    const { daemon, services } = await renderChat();

    act(() => services.lifecycle.setForeground(false));

    await waitFor(() => expect(daemon.listReceived('session.unsubscribe')).toEqual([{ sessionId: 'session-1' }]));
});

it("collapses a finished turn's tool calls into one row", async () => {
    await renderChat([createMessage(1, TOOL_CALL), createMessage(2, TOOL_CALL)]);
    expect(screen.queryByText('npm test')).toBeNull();

    await pressButton(/2 steps/);

    await waitFor(() => expect(screen.getAllByText('npm test')).toHaveLength(2));
});

it('says that a very large output is truncated', async () => {
    await renderChat([createMessage(1, { ...TOOL_CALL, omittedOutputLength: 500 })]);

    await pressButton(/npm test/);

    expect(await screen.findByText(/500 characters in the middle are left out/)).toBeVisible();
});

it('says why the retry of a failed message was refused', async () => {
    await renderChat([createMessage(1, { role: 'user', text: 'deploy', delivery: 'failed' })], {
        'session.send': () => Promise.reject(new ProtocolError('session_open_on_computer', '')),
    });

    await pressButton('Retry');

    expect(await screen.findByText(/^Not sent. This session is open on your computer/)).toBeVisible();
});

it("completes one of the agent's slash commands", async () => {
    await renderChat([], { 'agent.options': { modes: [], models: [], commands: [{ id: 'review', name: '/review' }] } });

    await typeText('Message', '/re');
    await pressButton(/\/review/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('/review ');
});

it('keeps an unsent photo when the chat is closed', async () => {
    await renderChat([], { 'image.upload': {} });
    await pressButton('Attach photo');
    await pressButton(/Choose from library/);

    await pressButton('Back');
    await pressButton(/Idle/);

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeVisible();
});

describe('with the camera permission denied', () => {
    async function requestCamera() {
        const app = await renderChat();
        app.services.photoPicker.setSelection({ status: 'denied' });
        await pressButton('Attach photo');
        await pressButton(/Take a photo/);
        return app;
    }

    it('links to the settings', async () => {
        await requestCamera();

        expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    });

    it('still sends text', async () => {
        const { daemon } = await requestCamera();

        await typeText('Message', 'no photo');
        await pressButton('Send');

        await waitFor(() => expect(daemon.listReceived('session.send')).toMatchObject([{ text: 'no photo' }]));
    });
});
