import { startAgentDaemon } from '@sidedesk/harness/agentClis';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';

function createVendorQuestion(question, labels, extraFields) {
    return {
        question,
        header: 'Setup',
        options: labels.map((label) => ({ label, description: label })),
        ...extraFields,
    };
}

const PLAN = '# Add discounts';
const QUESTIONS = [
    createVendorQuestion('Which manager?', ['npm', 'yarn'], { multiSelect: false }),
    createVendorQuestion('Which checks?', ['lint', 'types'], { multiSelect: true }),
];

async function submitForm(agentId, toolCall, values, overrides) {
    const setup = await startAgentDaemon(agentId, [toolCall]);
    const session = await startSession(setup, 'go', agentId, overrides);
    await session.sendAnswer({ type: 'form', values });
    await session.waitForState('idle');
    return setup.model.requestBodies.at(-1);
}

it.each([
    ['claude', 'AskUserQuestion', 'spelling', 'lint, types, spelling'],
    ['qwen', 'ask_user_question', 'spelling', 'lint, types, spelling'],
    ['qwen', 'ask_user_question', '', 'lint, types'],
])('%s receives the answers to %s, with the free text "%s"', async (agentId, toolName, text, expectedText) => {
    const values = [
        { choiceIndexes: [1], text: '' },
        { choiceIndexes: [0, 1], text },
    ];

    const requestBody = await submitForm(agentId, { toolName, input: { questions: QUESTIONS } }, values);

    expect(requestBody).toContain(expectedText);
});

it('codex receives the answer to request_user_input', async () => {
    const input = { questions: [createVendorQuestion('Which manager?', ['npm', 'yarn'], { id: 'manager' })] };
    const values = [{ choiceIndexes: [], text: 'bun, please' }];

    const requestBody = await submitForm('codex', { toolName: 'request_user_input', input }, values, {
        modeId: 'plan',
    });

    expect(requestBody).toContain('bun, please');
});

it.each([
    [
        'claude',
        [
            (body) => ({ filePath: /[\w/.-]+\/plans\/[\w-]+\.md/.exec(body)[0], content: PLAN }),
            { toolName: 'ExitPlanMode', input: {} },
        ],
    ],
    [
        'gemini',
        [
            (body) => ({ filePath: `${/[\w/.-]+\/plans\b/.exec(body)[0]}/plan.md`, content: PLAN }),
            { toolName: 'exit_plan_mode', input: { plan_filename: 'plan.md' } },
        ],
    ],
    ['qwen', [{ toolName: 'exit_plan_mode', input: { plan: PLAN } }]],
    ['codex', [{ text: `<proposed_plan>\n${PLAN}\n</proposed_plan>` }]],
])('%s leaves plan mode when its plan is approved', async (agentId, replies) => {
    const session = await startSession(await startAgentDaemon(agentId, replies), 'go', agentId, { modeId: 'plan' });
    expect(await session.waitForQuestion()).toMatchObject({ kind: 'plan', blocks: [{ type: 'heading' }] });

    await session.chooseOption('allow');

    expect((await session.waitForState('idle')).modeId).not.toBe('plan');
});
