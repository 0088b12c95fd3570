import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';
import { createQuestion } from './createQuestion';

async function startScenario(prompt) {
    const paired = await startPairedDaemon();
    return {
        session: await startSession(paired, prompt),
        readLastInput: () => readFakeAgentLog(paired.daemon.home).at(-1),
    };
}

function createQuestionFor(action) {
    return createQuestion(
        { action, options: [] },
        { id: '', workingDirectory: '/home/ada/shop' },
        { getTime: Date.now },
    );
}

function createFormAnswer(...choiceIndexesByField) {
    return { type: 'form', values: choiceIndexesByField.map((choiceIndexes) => ({ choiceIndexes, text: '' })) };
}

it('delivers the choices of a form as its reply', async () => {
    const { session, readLastInput } = await startScenario('/form');

    await session.sendAnswer(createFormAnswer([1], [0, 2]));

    await expect.poll(readLastInput).toContain('{"manager":"yarn","checks":["Lint","Tests"]}');
});

it('refuses a form with an unanswered field', async () => {
    const { session } = await startScenario('/form');

    await expect(session.sendAnswer(createFormAnswer([1], []))).rejects.toMatchObject({ code: 'answer_not_allowed' });
});

it('keeps the session waiting until each of its questions is answered', async () => {
    const { session } = await startScenario('/ask-twice');
    await expect.poll(() => session.listQuestions()).toHaveLength(2);

    await session.chooseOption('allow');

    expect(session.session.state).toBe('waiting');
});

it('shows a prompt of an unknown kind, which can only be denied', async () => {
    const { session } = await startScenario('/ask-unknown');

    expect(await session.waitForQuestion()).toMatchObject({
        command: expect.stringContaining('Sign the release'),
        options: [{ kind: 'deny' }],
    });
});

it('classifies a command by the directory in which it would run', () => {
    const question = createQuestionFor({
        type: 'command',
        command: 'touch hosts',
        shell: 'bash',
        workingDirectory: '/srv',
    });

    expect(question).toMatchObject({ command: 'cd /srv\ntouch hosts', risk: { level: 'high' } });
});

it('makes a request that is too long to show high-risk', () => {
    const question = createQuestionFor({ type: 'tool', description: 'x'.repeat(1_200_000) });

    expect(question).toMatchObject({ omittedLength: 1_000_000, risk: { level: 'high' } });
});
