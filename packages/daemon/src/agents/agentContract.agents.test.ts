import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_PHOTO_BASE64 } from '@sidedesk/fakes/agent/samplePhoto';
import { PINNED_AGENT_IDS, startAgentDaemon } from '@sidedesk/harness/agentClis';
import { createTestHome, writeFileWithParents } from '@sidedesk/harness/testHome';
import { restartDaemon, startSession, uploadPhoto } from '@sidedesk/harness/TestSession';
import { describe, expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from './builtInAgents';

const COMMAND = 'touch marker.txt';

function hasMarker({ projectDirectory }) {
    return existsSync(join(projectDirectory, 'marker.txt'));
}

describe.each(PINNED_AGENT_IDS)('%s', (agentId) => {
    async function startAgentSession(replies, options) {
        const setup = await startAgentDaemon(agentId, replies, options);
        return { ...setup, session: await startSession(setup, 'go', agentId) };
    }

    it('streams the reply into one message', async () => {
        const { session } = await startAgentSession([{ text: 'Hello there.' }]);

        await session.waitForState('idle');

        expect(await session.readContents()).toEqual([
            { role: 'user', text: 'go', delivery: 'confirmed' },
            { role: 'agent', text: 'Hello there.' },
        ]);
    });

    it('asks with the command and its risk', async () => {
        const { session } = await startAgentSession([{ command: 'rm -rf src' }]);

        expect(await session.waitForQuestion()).toMatchObject({ command: 'rm -rf src', risk: { level: 'high' } });
    });

    it('runs the command after Allow', async () => {
        const { session, home } = await startAgentSession([{ command: COMMAND }]);

        await session.chooseOption('allow');
        await session.waitForState('idle');

        expect(hasMarker(home)).toBe(true);
        expect(await session.readContents()).toContainEqual(
            expect.objectContaining({ toolKind: 'execute', text: COMMAND, status: 'completed' }),
        );
    });

    it('does not ask again after Always allow', async () => {
        const { session, model } = await startAgentSession([{ command: 'git init' }, { command: 'git init' }]);

        await session.chooseOption('always_allow');
        await session.waitForState('idle');

        expect(model.requestBodies.at(-1)).toMatch(/Reinitialized.*Reinitialized/s);
    });

    it('does not run the command after Deny', async () => {
        const { session, home } = await startAgentSession([{ command: COMMAND }]);

        await session.chooseOption('deny');
        await session.waitForState('idle');

        expect(hasMarker(home)).toBe(false);
    });

    it('passes a text answer to the model instead of running the command', async () => {
        const { session, home, model } = await startAgentSession([{ command: COMMAND }]);

        await session.answerWithText('use yarn');
        await session.waitForState('idle');

        expect(model.requestBodies.at(-1)).toContain('use yarn');
        expect(hasMarker(home)).toBe(false);
    });

    it('shows an edit as a diff', async () => {
        const home = createTestHome();
        const filePath = join(home.projectDirectory, 'marker.txt');
        const { session } = await startAgentSession([{ filePath, content: 'first line\n' }], { home });
        const edits = [{ path: filePath, hunks: [[{ kind: 'add', text: 'first line' }]] }];
        expect(await session.waitForQuestion()).toMatchObject({ filePath, edits });

        await session.chooseOption('allow');
        await session.waitForState('idle');

        expect((await session.readContents()).find(({ role }) => role === 'tool')).toMatchObject({ edits });
    });

    it('passes a photo to the model', async () => {
        const setup = await startAgentDaemon(agentId, []);
        const imageIds = [await uploadPhoto(setup.client, Buffer.from(SAMPLE_PHOTO_BASE64, 'base64'))];

        await (await startSession(setup, 'describe it', agentId, { imageIds })).waitForState('idle');

        expect(setup.model.requestBodies.at(-1)).toContain(SAMPLE_PHOTO_BASE64.slice(0, 12));
    });

    it('withdraws its question on an interrupt', async () => {
        const { session, client } = await startAgentSession([{ command: COMMAND }]);
        await session.waitForQuestion();

        await client.sendRequest('session.interrupt', { sessionId: session.id });
        await session.waitForState('idle');

        expect(session.listQuestions('expired')).toHaveLength(1);
    });

    it('resumes the conversation after a daemon restart', async () => {
        const { session, ...setup } = await startAgentSession([{ text: 'The word is apricot.' }]);
        await session.waitForState('idle');

        await restartDaemon(setup, { agents: BUILT_IN_AGENTS });
        await session.sendMessage('which word?');
        await session.waitForState('idle');

        expect(setup.model.requestBodies.at(-1)).toMatch(/apricot.*which word/s);
        expect((await session.readContents()).map(({ text }) => text)).toEqual([
            'go',
            'The word is apricot.',
            'which word?',
            'Finished.',
        ]);
    });

    it('runs in the selected mode', async () => {
        const setup = await startAgentDaemon(agentId, []);
        const session = await startSession(setup, 'go', agentId, { modeId: 'plan' });

        expect(await session.waitForState('idle')).toMatchObject({ modeId: 'plan' });
        expect(setup.model.requestBodies.at(-1)).toMatch(/plan mode (is )?active|# Plan Mode|Approval Mode: Plan/i);
    });

    it('reports its models and slash commands', async () => {
        const { session, client, home } = await startAgentSession([]);
        await session.waitForState('idle');

        const readOptions = () =>
            client.sendRequest('agent.options', { agentId, workingDirectory: home.projectDirectory });

        await expect.poll(async () => (await readOptions()).models).not.toEqual([]);
        await expect.poll(async () => (await readOptions()).commands[0]?.name).toMatch(/^\//);
    });

    it('reports that the agent is signed out', async () => {
        const { session } = await startAgentSession([], { apiKey: 'revoked-key' });

        await session.waitForState('failed');

        expect(await session.readContents()).toMatchObject([{ delivery: 'failed' }, { cause: 'signed_out' }]);
    });
});

it.each([
    ['claude', 'haiku', /"model":"claude-haiku/],
    ['codex', 'another-model', /"model":"another-model"/],
    ['opencode', 'fake/plain', /"model":"plain"/],
])('%s switches to the model %s between turns', async (agentId, modelId, expectedPattern) => {
    const setup = await startAgentDaemon(agentId, []);
    const session = await startSession(setup, 'go', agentId);
    await session.waitForState('idle');

    await setup.client.sendRequest('session.configure', { sessionId: session.id, modelId });
    await session.sendMessage('again');
    await session.waitForState('idle');

    expect(setup.model.requestBodies.at(-1)).toMatch(expectedPattern);
});

it.each([
    ['claude', 'UserPromptSubmit'],
    ['gemini', 'BeforeAgent'],
])('%s runs a project hook only after the directory is trusted', async (agentId, promptEventName) => {
    const setup = await startAgentDaemon(agentId, []);
    const hookGroups = [{ hooks: [{ type: 'command', command: COMMAND }] }];
    const settings = { hooks: { SessionStart: hookGroups, [promptEventName]: hookGroups } };
    writeFileWithParents(join(setup.home.projectDirectory, `.${agentId}/settings.json`), JSON.stringify(settings));

    await setup.client.sendRequest('agent.list', {});
    await expect(startSession(setup, 'go', agentId, { shouldTrustDirectory: false })).rejects.toMatchObject({
        code: 'directory_not_trusted',
    });
    expect(hasMarker(setup.home)).toBe(false);

    await startSession(setup, 'go', agentId);
    await expect.poll(() => hasMarker(setup.home)).toBe(true);
});

it('qwen starts a turn when its background command ends', async () => {
    const setup = await startAgentDaemon('qwen', [
        {
            toolName: 'run_shell_command',
            input: { command: 'node -e "setTimeout(() => {}, 3000)"', is_background: true },
        },
        { text: 'Started.' },
        { text: 'The command ended.' },
    ]);
    const session = await startSession(setup, 'go', 'qwen');

    await session.chooseOption('allow');

    await expect.poll(async () => (await session.readContents()).at(-1).text).toContain('The command ended.');
    await session.waitForState('idle');
});
