import { expect, it } from 'vitest';
import { createQuestion } from './createQuestion';

function createQuestionFor(action) {
    return createQuestion(
        { action, options: [] },
        { id: '', workingDirectory: '/home/ada/shop' },
        { getTime: Date.now },
    );
}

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
