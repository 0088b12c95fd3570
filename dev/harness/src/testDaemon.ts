import { existsSync, readFileSync } from 'node:fs';
import { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { createDaemon } from '@sidedesk/daemon/createDaemon';
import type { DaemonOptions } from '@sidedesk/daemon/daemonOptions';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import type { NetworkAddress } from '@sidedesk/protocol';
import pino from 'pino';
import { stopAfterTest } from './cleanups';
import { createTestHome, type TestHome } from './testHome';

export const TEST_COMPUTER_NAME = 'Studio';

export interface TestDaemon {
    home: TestHome;
    address: NetworkAddress;
    control: ControlClient;
    stop: () => Promise<void>;
}

export interface TestDaemonOptions extends Partial<DaemonOptions> {
    /** Pass an earlier daemon's home, and its port, to restart it. */
    home?: TestHome;
}

/** Runs a real daemon in this process, with the fake agent and with the sample repository shared. */
export async function startTestDaemon({
    home = createTestHome(),
    ...overrides
}: TestDaemonOptions = {}): Promise<TestDaemon> {
    const { port, stop } = stopAfterTest(
        await createDaemon({
            stateDirectory: home.stateDirectory,
            homeDirectory: home.homeDirectory,
            computerName: TEST_COMPUTER_NAME,
            host: LOOPBACK_HOST,
            port: 0,
            environment: home.environment,
            agents: [createFakeAgent()],
            logger: pino({ level: 'error' }),
            getTime: Date.now,
            ...overrides,
        }),
    );
    const control = new ControlClient(home.stateDirectory);
    await control.sendRequest('share.add', { path: home.projectDirectory });
    return { home, address: { host: LOOPBACK_HOST, port }, control, stop };
}

/** The prompts and answers that reached the fake agent, such as `prompt: hello` and `allow: npm test`. */
export function readFakeAgentLog({ environment }: TestHome): string[] {
    const logPath = environment.FAKE_AGENT_LOG ?? '';
    const lines = existsSync(logPath) ? readFileSync(logPath, 'utf8').split('\n').slice(0, -1) : [];
    return lines.map((line) => JSON.parse(line) as string);
}
