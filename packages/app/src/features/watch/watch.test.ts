import { RECEIVE_TIMEOUT_MS, ProtocolError } from '@sidedesk/protocol';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { startRuntime } from '@test/renderApp';
import { createQuestion, createSession } from '@test/sessionFixtures';
import { startPairedRuntime } from '@test/startPairedRuntime';
import { MAX_QUESTION_COUNT } from './createWatchSnapshot';
import { describeContent, listWatchOptions, MAX_COMMAND_LENGTH } from './watchRules';

const LOW = createQuestion({ command: 'git status', risk: { level: 'low', reason: 'read_only' } });
const MEDIUM = createQuestion({ command: 'npm install', risk: { level: 'medium', reason: 'runs_program' } });
const HIGH = createQuestion();
const FIELD = { header: '', prompt: 'Which?', choices: [{ label: 'npm' }, { label: 'yarn' }], isMultiSelect: false };
const MAX_MESSAGE_BYTES = 65_000;

function listGestures(question) {
    return listWatchOptions(question).map(({ action }) => `${action.label}: ${action.gesture}`);
}

async function startWithQuestions(pendingQuestions, sendAnswer = () => ({ question: pendingQuestions[0] })) {
    const app = await startPairedRuntime({
        hello: { sessions: [createSession()], pendingQuestions },
        answer: sendAnswer,
    });
    return { ...app, watch: app.services.watchBridge };
}

function sendAllow(watch, crownProgress) {
    return watch.sendRequest({ answer: { questionId: 'question-1', actionId: 'allow', crownProgress } });
}

describe('the rules', () => {
    it.each([
        ['low', LOW, ['Allow: tap', 'Deny: tap']],
        ['medium', MEDIUM, ['Allow: crown', 'Deny: tap']],
        ['high', HIGH, []],
    ])('choose the gestures of a %s-risk question', (_level, question, expectedGestures) => {
        expect(listGestures(question)).toEqual(expectedGestures);
    });

    it('never offer "always allow"', () => {
        const options = [{ id: 'always', kind: 'always_allow', label: 'Always allow' }, ...LOW.options];

        expect(listGestures({ ...LOW, options })).toEqual(['Allow: tap', 'Deny: tap']);
    });

    it.each([
        ['command', { command: 'a'.repeat(MAX_COMMAND_LENGTH + 1) }],
        ['command with hidden characters', { command: '\u200b'.repeat(MAX_COMMAND_LENGTH / 2) }],
        ['list of files', { filePath: 'src/cart.js, '.repeat(50) }],
    ])('offer nothing for a %s that is too long to show', (_name, overrides) => {
        expect(listGestures({ ...LOW, ...overrides })).toEqual([]);
    });

    it('do not cut a character in half', () => {
        const { command } = describeContent({ ...LOW, command: `a${'😀'.repeat(MAX_COMMAND_LENGTH)}` });

        expect(command.isWellFormed()).toBe(true);
    });

    it('offer each choice of a single-choice question', () => {
        const options = listWatchOptions({ ...LOW, kind: 'choice', fields: [FIELD] });

        expect(options[1]).toMatchObject({ action: { label: 'yarn' }, answer: { values: [{ choiceIndexes: [1] }] } });
    });

    it('leave a form with several fields to the phone', () => {
        expect(listGestures({ ...LOW, kind: 'choice', fields: [FIELD, FIELD] })).toEqual([]);
    });
});

describe('an answer', () => {
    it('reaches the daemon with the source "watch"', async () => {
        const { watch, daemon } = await startWithQuestions([MEDIUM]);

        const reply = await sendAllow(watch, 1);

        expect(reply.isAnswered).toBe(true);
        expect(daemon.listReceived('answer')).toEqual([
            { questionId: 'question-1', answer: { type: 'option', optionId: 'allow' }, source: 'watch' },
        ]);
    });

    it.each([
        ['after a partial crown turn', MEDIUM, 0.95],
        ['to a high-risk question', HIGH, 1],
        ['to a question that is no longer pending', { ...LOW, id: 'question-2' }, 1],
    ])('%s is refused on the phone', async (_name, question, crownProgress) => {
        const { watch, daemon } = await startWithQuestions([question]);

        const reply = await sendAllow(watch, crownProgress);

        expect(reply).toMatchObject({ isAnswered: false, errorText: expect.any(String) });
        expect(daemon.listReceived('answer')).toEqual([]);
    });

    it('is not a success when the daemon refuses it', async () => {
        const { watch } = await startWithQuestions([LOW], () => {
            throw new ProtocolError('question_not_pending', 'Already answered');
        });

        expect(await sendAllow(watch, 0)).toMatchObject({ isAnswered: false });
    });
});

describe('a refresh with no screen mounted', () => {
    it('replaces the socket of a suspended app', async () => {
        const pendingQuestions = [];
        const { watch, services } = await startWithQuestions(pendingQuestions);
        services.lifecycle.setForeground(false);
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RECEIVE_TIMEOUT_MS);
        pendingQuestions.push(MEDIUM);

        const { snapshot } = await watch.sendRequest({});

        expect(snapshot.questions).toMatchObject([{ command: 'npm install', topic: 'Fix the login form' }]);
    });

    it('waits for the connection of an app that it launched', async () => {
        const pendingQuestions = [];
        const { storage } = await startWithQuestions(pendingQuestions);
        pendingQuestions.push(MEDIUM);
        const { services } = await startRuntime({ storage });

        const { snapshot } = await services.watchBridge.sendRequest({});

        expect(snapshot.questions).toHaveLength(1);
    });

    it('lists no cached question of an unreachable computer', async () => {
        const { watch, daemon, computer } = await startWithQuestions([LOW]);
        daemon.stop();
        await waitUntil(() => computer.connection.getStatus() === 'unreachable');

        const { snapshot } = await watch.sendRequest({});

        expect(snapshot).toEqual({ status: 'unreachable', questions: [] });
    });

    it('keeps many long questions within one message', async () => {
        const questions = Array.from({ length: MAX_QUESTION_COUNT + 5 }, (_, index) =>
            createQuestion({ id: `question-${index}`, command: '語'.repeat(9000), filePath: '語'.repeat(9000) }),
        );
        const { watch } = await startWithQuestions(questions);

        const reply = await watch.sendRequest({});

        expect(reply.snapshot.notice).toBe('5 more on your phone.');
        expect(Buffer.byteLength(JSON.stringify(reply))).toBeLessThan(MAX_MESSAGE_BYTES);
    });
});
