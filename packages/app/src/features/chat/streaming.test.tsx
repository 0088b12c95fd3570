import { pressButton, renderPairedApp } from '@test/renderApp';
import { createMessage, createParagraph, createSession } from '@test/sessionFixtures';
import { screen } from '@testing-library/react-native';
import { MessageRow } from './MessageRow';

jest.mock('./MessageRow', () => ({ MessageRow: jest.fn(jest.requireActual('./MessageRow').MessageRow) }));

it('renders one row again for a streamed token', async () => {
    const messages = [1, 2, 3, 4, 5].map((sequence) => createMessage(sequence));
    const { daemon } = await renderPairedApp({
        hello: { sessions: [createSession({ state: 'running' })] },
        'session.subscribe': ({ sessionId }, { sendEvent }) =>
            sendEvent('message.snapshot', { sessionId, messages, hasOlderMessages: false }),
    });
    await pressButton(/Running/);
    await screen.findByText('Message 1');
    await screen.findByText('Message 5');
    MessageRow.mockClear();

    daemon.sendEvent('message.delta', {
        sessionId: 'session-1',
        messageId: 'message-5',
        text: '!',
        firstBlockIndex: 0,
        blocks: [createParagraph('Message 5!')],
    });
    await screen.findByText('Message 5!');

    expect(MessageRow.mock.calls.map(([{ message }]) => message.id)).toEqual(['message-5']);
});
