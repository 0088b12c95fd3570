import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp, typeText } from '@test/renderApp';
import { renderChat } from '@test/renderChat';
import { createQuestion, createSession } from '@test/sessionFixtures';
import { screen, waitFor } from '@testing-library/react-native';

const HELLO = { sessions: [createSession()], pendingQuestions: [createQuestion()] };

it('pins a question with its command and risk', async () => {
    await renderPairedApp({ hello: HELLO });

    expect(await screen.findByTestId('question-card')).toHaveTextContent(/High.*rm -rf build/);
});

it('sends the chosen option', async () => {
    const { daemon } = await renderPairedApp({ hello: HELLO, answer: { question: createQuestion() } });

    await pressButton('Allow');

    await waitFor(() =>
        expect(daemon.listReceived('answer')).toEqual([
            { questionId: 'question-1', answer: { type: 'option', optionId: 'allow' }, source: 'phone' },
        ]),
    );
});

it('keeps the card until the computer confirms the answer', async () => {
    const { daemon } = await renderPairedApp({ hello: HELLO, answer: () => new Promise(() => undefined) });

    await pressButton('Allow');
    await waitFor(() => expect(daemon.listReceived('answer')).toHaveLength(1));

    expect(await screen.findByRole('button', { name: 'Allow', busy: true })).toBeVisible();
});

it('sends typed text as the answer to the displayed question', async () => {
    const { daemon } = await renderChat([], { hello: HELLO });

    await typeText('Message', 'use yarn');
    await pressButton('Send');

    await waitFor(() =>
        expect(daemon.listReceived('session.send')).toMatchObject([{ text: 'use yarn', questionId: 'question-1' }]),
    );
});

it('sends text as an ordinary message when a question arrives just before Send', async () => {
    const { daemon } = await renderChat([], { hello: { ...HELLO, pendingQuestions: [] } });
    await typeText('Message', 'yes, and update the docs');
    const questionTime = Date.now() + 3000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(questionTime);
    daemon.sendEvent('question', createQuestion());
    await screen.findByText('Declines the request and replies');

    clock.mockReturnValue(questionTime + 100);
    await pressButton('Send');

    await waitFor(() => expect(daemon.listReceived('session.send')).toHaveLength(1));
    expect(daemon.listReceived('session.send')[0]).not.toHaveProperty('questionId');
});

it('keeps a text answer that the computer refused', async () => {
    await renderChat([], {
        hello: HELLO,
        'session.send': () => Promise.reject(new ProtocolError('question_not_pending', '')),
    });

    await typeText('Message', 'use yarn');
    await pressButton('Send');

    expect(await screen.findByText(/^Not sent. This question is no longer waiting/)).toBeVisible();
    expect(screen.getByText('use yarn')).toBeVisible();
});

it.each([
    ['disk_full', 'question-1'],
    ['question_not_pending', undefined],
])('after %s, retries a text answer with questionId %s', async (code, questionId) => {
    const { daemon } = await renderChat([], {
        hello: HELLO,
        'session.send': () => Promise.reject(new ProtocolError(code, '')),
    });
    await typeText('Message', 'use yarn');
    await pressButton('Send');

    await pressButton('Retry');

    await waitFor(() =>
        expect(daemon.listReceived('session.send').map((params) => params.questionId)).toEqual([
            'question-1',
            questionId,
        ]),
    );
});

it('spells out characters that could disguise a command', async () => {
    await renderPairedApp({ hello: { ...HELLO, pendingQuestions: [createQuestion({ command: 'ls\u202e fr- mr' })] } });

    expect(await screen.findByText('ls\\u{202e} fr- mr')).toBeVisible();
});

it('disables the card of a question that was answered on the watch', async () => {
    const { daemon } = await renderChat([], { hello: HELLO });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Allow' })).toBeEnabled());
    const resolution = {
        state: 'answered',
        answer: { type: 'option', optionId: 'deny' },
        answeredBy: 'watch',
        deviceName: 'iPhone',
    };

    daemon.sendEvent('question', createQuestion({ resolution }));

    expect(await screen.findByText('Answered on watch')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Allow' })).toBeDisabled();
});

it('offers options with long labels in a sheet', async () => {
    const longOption = { id: 'project', kind: 'always_allow', label: 'Always Allow in project: touch *' };
    const question = createQuestion({ options: [...createQuestion().options, longOption] });
    const { daemon } = await renderPairedApp({
        hello: { ...HELLO, pendingQuestions: [question] },
        answer: { question },
    });

    await pressButton('More…');
    await pressButton(longOption.label);

    await waitFor(() => expect(daemon.listReceived('answer')).toMatchObject([{ answer: { optionId: 'project' } }]));
});

it('answers the second of two pending questions first', async () => {
    const pendingQuestions = [createQuestion(), createQuestion({ id: 'question-2' })];
    const { daemon } = await renderChat([], { hello: { ...HELLO, pendingQuestions } });

    await pressButton(/^1 of 2/);
    await pressButton('Deny');

    await waitFor(() => expect(daemon.listReceived('answer')).toMatchObject([{ questionId: 'question-2' }]));
});
