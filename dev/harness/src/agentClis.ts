/** Points the pinned agent CLIs at the fake model server, with a dummy key and a temporary home. */
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { type TestHome, writeFileWithParents } from './testHome';

const PINNED_BIN_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/agent-clis/node_modules/.bin');
const DUMMY_API_KEY = 'dummy-key';

const CONFIGURATORS = {
    claude: (home: TestHome, modelUrl: string): void => {
        Object.assign(home.environment, {
            ANTHROPIC_BASE_URL: modelUrl,
            ANTHROPIC_API_KEY: DUMMY_API_KEY,
            CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: '1',
            DISABLE_AUTOUPDATER: '1',
            DISABLE_TELEMETRY: '1',
        });
    },
    gemini: (home: TestHome, modelUrl: string): void => {
        Object.assign(home.environment, { GOOGLE_GEMINI_BASE_URL: modelUrl, GEMINI_API_KEY: DUMMY_API_KEY });
        const settings = {
            security: { auth: { selectedType: 'gemini-api-key' } },
            general: { enableAutoUpdate: false },
            privacy: { usageStatisticsEnabled: false },
            telemetry: { enabled: false },
        };
        writeFileWithParents(join(home.homeDirectory, '.gemini/settings.json'), JSON.stringify(settings));
    },
};

export type PinnedAgentId = keyof typeof CONFIGURATORS;
export const PINNED_AGENT_IDS = Object.keys(CONFIGURATORS) as PinnedAgentId[];

export function installPinnedAgent(home: TestHome, agentId: PinnedAgentId, modelUrl: string): void {
    symlinkSync(join(PINNED_BIN_DIRECTORY, agentId), join(home.binDirectory, agentId));
    CONFIGURATORS[agentId](home, modelUrl);
}
