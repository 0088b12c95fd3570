import { createMessage } from '@test/sessionFixtures';
import { applyDelta, mergeSnapshot, upsertMessage } from './chatPages';

const FAILED_MESSAGE = createMessage(1, { role: 'user', text: 'deploy', delivery: 'failed' });

function createPage(sequences) {
    return { messages: sequences.map((sequence) => createMessage(sequence)), hasOlderMessages: true };
}

it('keeps loaded messages that adjoin a new snapshot', () => {
    expect(mergeSnapshot(createPage([1, 2, 3]), createPage([3, 4]))).toEqual(createPage([1, 2, 3, 4]));
});

it('drops loaded messages that would leave a gap before a new snapshot', () => {
    expect(mergeSnapshot(createPage([1, 2]), createPage([8, 9]))).toEqual(createPage([8, 9]));
});

it('keeps a failed message that is older than a new snapshot', () => {
    const loadedPage = { messages: [FAILED_MESSAGE, createMessage(2)], hasOlderMessages: true };

    expect(mergeSnapshot(loadedPage, createPage([2]))).toEqual(loadedPage);
});

it('drops a failed message that a new snapshot shows as sent again', () => {
    const snapshot = { messages: [createMessage(2), { ...createMessage(3), id: FAILED_MESSAGE.id }] };

    const { messages } = mergeSnapshot({ messages: [FAILED_MESSAGE, createMessage(2)] }, snapshot);

    expect(messages).toEqual(snapshot.messages);
});

it('moves a message whose sequence changed', () => {
    const messages = upsertMessage(createPage([1, 2]).messages, { ...createMessage(1), sequence: 3 });

    expect(messages.map(({ id }) => id)).toEqual(['message-2', 'message-1']);
});

it('leaves other messages identical when text is appended', () => {
    const { messages } = createPage([1, 2]);

    expect(applyDelta(messages, { messageId: 'message-2', text: '!', firstBlockIndex: 0, blocks: [] })[0]).toBe(
        messages[0],
    );
});
