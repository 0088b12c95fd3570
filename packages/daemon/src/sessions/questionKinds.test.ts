import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';

async function startScenario(prompt) {
    const paired = await startPairedDaemon();
    return {
        session: await startSession(paired, prompt),
        readLastInput: () => readFakeAgentLog(paired.daemon.home).at(-1),
    };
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
