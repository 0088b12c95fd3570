import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { connectClient, createClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';

async function raiseQuestion(options) {
    const paired = await startPairedDaemon(options);
    const session = await startSession(paired, '/ask rm -rf build');
    const question = await session.waitForQuestion();
    const createAnswer = (optionId, source = 'phone') => ({
        questionId: question.id,
        answer: { type: 'option', optionId },
        source,
    });
    const readAgentInputs = () => readFakeAgentLog(paired.daemon.home).slice(1);
    return { ...paired, session, question, createAnswer, readAgentInputs };
}

it('keeps a question pending for a phone that connects an hour later', async () => {
    let time = 0;
    const { client, session, question } = await raiseQuestion({ getTime: () => time });
    client.stop();

    time += 3_600_000;
    await connectClient(client);

    expect(await session.waitForQuestion()).toEqual(question);
});

it('delivers one answer when the socket drops before the acknowledgement', async () => {
    const { daemon, keys, session, createAnswer, readAgentInputs } = await raiseQuestion();
    const link = stopAfterTest(await createFakeLink(daemon.address.port));
    const client = await connectClient(createClient(keys, link.address));
    link.discardTraffic(['toClient']);

    const response = client.sendRequest('answer', createAnswer('allow'));
    await session.waitForState('idle');
    link.restoreTraffic();
    link.closeConnections();

    expect((await response).question.resolution).toMatchObject({ state: 'answered', deviceName: 'Test phone' });
    expect(readAgentInputs()).toEqual(['allow: rm -rf build']);
});

it('refuses a second answer', async () => {
    const { client, createAnswer } = await raiseQuestion();

    await client.sendRequest('answer', createAnswer('deny'));

    await expect(client.sendRequest('answer', createAnswer('allow'))).rejects.toMatchObject({
        code: 'question_not_pending',
    });
});

it('refuses an option that the question does not have', async () => {
    const { client, createAnswer } = await raiseQuestion();

    await expect(client.sendRequest('answer', createAnswer('maybe'))).rejects.toMatchObject({
        code: 'answer_not_allowed',
    });
});

it('refuses a high-risk answer from the watch', async () => {
    const { client, createAnswer } = await raiseQuestion();

    await expect(client.sendRequest('answer', createAnswer('allow', 'watch'))).rejects.toMatchObject({
        code: 'answer_not_allowed',
    });
});

it('never grants permission for a text answer', async () => {
    const { session, readAgentInputs } = await raiseQuestion();

    await session.answerWithText('yes');
    await session.waitForState('idle');

    expect(readAgentInputs()).toEqual(['cancelled: rm -rf build', 'prompt: yes']);
});

it('queues a message that names no question, and leaves the question pending', async () => {
    const { session, question } = await raiseQuestion();

    await session.sendMessage('yes, and update the docs');

    expect((await session.readContents()).at(-1)).toMatchObject({ delivery: 'queued' });
    expect(await session.waitForQuestion()).toEqual(question);
});
