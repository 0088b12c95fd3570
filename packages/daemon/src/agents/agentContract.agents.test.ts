import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeModelServer } from '@sidedesk/fakes/model/createFakeModelServer';
import { installPinnedAgent, PINNED_AGENT_IDS } from '@sidedesk/harness/agentClis';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { startPairedDaemon, waitForStatus } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { createTestHome, writeFileWithParents } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { describe, expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from './builtInAgents';

const COMMAND = 'touch marker.txt';

describe.each(PINNED_AGENT_IDS)('%s', (agentId) => {
    async function startAgentDaemon(replies) {
        const home = createTestHome();
        const model = stopAfterTest(await createFakeModelServer(replies));
        installPinnedAgent(home, agentId, model.url);
        const paired = await startPairedDaemon({ home, agents: BUILT_IN_AGENTS });
        const hasMarker = () => existsSync(join(home.projectDirectory, 'marker.txt'));
        return { ...paired, home, model, hasMarker };
    }

    function addProjectHook(home) {
        const settings = { hooks: { SessionStart: [{ hooks: [{ type: 'command', command: COMMAND }] }] } };
        const hookEvents = { claude: 'UserPromptSubmit', gemini: 'BeforeAgent' };
        settings.hooks[hookEvents[agentId]] = settings.hooks.SessionStart;
        writeFileWithParents(join(home.projectDirectory, `.${agentId}/settings.json`), JSON.stringify(settings));
    }

    it('streams the reply into one message', async () => {
        const session = await startSession(await startAgentDaemon([{ text: 'Hello there.' }]), 'hi', agentId);

        await session.waitForState('idle');

        expect(await session.readContents()).toEqual([
            { role: 'user', text: 'hi', delivery: 'confirmed' },
            { role: 'agent', text: 'Hello there.' },
        ]);
    });

    it('asks with the command and its risk', async () => {
        const session = await startSession(await startAgentDaemon([{ command: 'rm -rf src' }]), 'go', agentId);

        expect(await session.waitForQuestion()).toMatchObject({ command: 'rm -rf src', risk: { level: 'high' } });
    });

    it('runs the command after Allow', async () => {
        const setup = await startAgentDaemon([{ command: COMMAND }]);
        const session = await startSession(setup, 'go', agentId);

        await session.chooseOption('allow');
        await session.waitForState('idle');

        expect(setup.hasMarker()).toBe(true);
    });

    it('does not run the command after Deny', async () => {
        const setup = await startAgentDaemon([{ command: COMMAND }]);
        const session = await startSession(setup, 'go', agentId);

        await session.chooseOption('deny');
        await session.waitForState('idle');

        expect(setup.hasMarker()).toBe(false);
    });

    it('passes a text answer to the model instead of running the command', async () => {
        const setup = await startAgentDaemon([{ command: COMMAND }]);
        const session = await startSession(setup, 'go', agentId);

        await session.answerWithText('use yarn');
        await session.waitForState('idle');

        expect(setup.model.requestBodies.at(-1)).toContain('use yarn');
        expect(setup.hasMarker()).toBe(false);
    });

    it('runs a project hook only after the directory is trusted', async () => {
        const setup = await startAgentDaemon([]);
        addProjectHook(setup.home);
        const params = {
            agentId,
            workingDirectory: setup.home.projectDirectory,
            text: 'go',
            shouldTrustDirectory: false,
        };

        await setup.client.sendRequest('agent.list', {});
        await expect(setup.client.sendRequest('session.start', params)).rejects.toMatchObject({
            code: 'directory_not_trusted',
        });
        expect(setup.hasMarker()).toBe(false);

        await startSession(setup, 'go', agentId);
        await expect.poll(setup.hasMarker).toBe(true);
    });

    it('resumes the conversation after a daemon restart', async () => {
        const { daemon, client, home, model } = await startAgentDaemon([{ text: 'The word is apricot.' }]);
        const session = await startSession({ daemon, client }, 'pick a word', agentId);
        await session.waitForState('idle');

        await daemon.stop();
        await startTestDaemon({ home, port: daemon.address.port, agents: BUILT_IN_AGENTS });
        client.reconnect();
        await waitForStatus(client, 'connected');
        await session.sendMessage('which word?');
        await session.waitForState('idle');

        expect(model.requestBodies.at(-1)).toMatch(/apricot.*which word/s);
        expect((await session.readContents()).map(({ role }) => role)).toEqual(['user', 'agent', 'user', 'agent']);
    });

    it('reports that the agent is signed out', async () => {
        const home = createTestHome();
        installPinnedAgent(home, agentId, stopAfterTest(await createFakeModelServer([])).url);
        Object.assign(home.environment, { ANTHROPIC_API_KEY: undefined, GEMINI_API_KEY: undefined });
        const session = await startSession(await startPairedDaemon({ home, agents: BUILT_IN_AGENTS }), 'go', agentId);

        await session.waitForState('failed');

        expect(await session.readContents()).toMatchObject([{ delivery: 'failed' }, { cause: 'signed_out' }]);
    });
});
