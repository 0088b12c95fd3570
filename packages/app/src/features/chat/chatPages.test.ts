import { createMessage } from '@test/sessionFixtures';
import { applyDelta, mergeSnapshot, upsertMessage } from './chatPages';

function createPage(sequences) {
    return { messages: sequences.map((sequence) => createMessage(sequence)), hasOlderMessages: true };
}

it('keeps loaded messages that adjoin a new snapshot', () => {
    expect(mergeSnapshot(createPage([1, 2, 3]), createPage([3, 4]))).toEqual(createPage([1, 2, 3, 4]));
});

it('drops loaded messages that would leave a gap before a new snapshot', () => {
    expect(mergeSnapshot(createPage([1, 2]), createPage([8, 9]))).toEqual(createPage([8, 9]));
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
