import { screen } from '@testing-library/react-native';
import { pressButton, renderPairedApp } from './renderApp';
import { createSession } from './sessionFixtures';

/** Renders the app and opens the chat of its only session, which is idle unless `script` has a `hello`. */
export async function renderChat(messages = [], script = {}) {
    const app = await renderPairedApp({
        hello: { sessions: [createSession({ state: 'idle' })] },
        'session.subscribe': ({ sessionId }, daemon) =>
            daemon.sendEvent('message.snapshot', { sessionId, messages, hasOlderMessages: false }),
        ...script,
    });
    await pressButton(/Idle|Waiting/);
    await screen.findByTestId('message-list');
    return app;
}
