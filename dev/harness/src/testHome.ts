import { appendFileSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { FAKE_AGENT_ARGUMENTS } from '@sidedesk/fakes/agent/fakeAgentCommand';
import { createSampleRepository } from '@sidedesk/stack/sampleRepository';
import { addCleanup } from './cleanups';

const SYSTEM_PATH = '/usr/bin:/bin:/usr/sbin:/sbin';

/** A temporary home directory, which isolates a daemon from the developer's own settings, agents and credentials. */
export interface TestHome {
    homeDirectory: string;
    stateDirectory: string;
    /** The sample repository. */
    projectDirectory: string;
    /** On the PATH of the login shell, but not on the daemon's own. */
    binDirectory: string;
    environment: NodeJS.ProcessEnv;
}

export function writeFileWithParents(path: string, content: string | Uint8Array, mode?: number): void {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content, { mode });
}

export function createTemporaryDirectory(): string {
    const directory = realpathSync(mkdtempSync(join(tmpdir(), 'sidedesk-')));
    addCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 5 }));
    return directory;
}

export function createTestHome(): TestHome {
    const homeDirectory = createTemporaryDirectory();
    const binDirectory = join(homeDirectory, 'bin');
    const projectDirectory = join(homeDirectory, 'projects', 'corner-shop');
    mkdirSync(binDirectory);
    symlinkSync(process.execPath, join(binDirectory, 'node'));
    writeFileSync(join(homeDirectory, '.bash_profile'), `export PATH="$HOME/bin:${SYSTEM_PATH}"\n`);
    createSampleRepository(projectDirectory);
    return {
        homeDirectory,
        stateDirectory: join(homeDirectory, '.sidedesk'),
        projectDirectory,
        binDirectory,
        environment: {
            HOME: homeDirectory,
            PATH: SYSTEM_PATH,
            SHELL: '/bin/bash',
            LANG: 'C.UTF-8',
            FAKE_AGENT_LOG: join(homeDirectory, 'fake-agent.log'),
        },
    };
}

export function createHomeWithProfile(profileText: string): TestHome {
    const home = createTestHome();
    appendFileSync(join(home.homeDirectory, '.bash_profile'), profileText);
    return home;
}

/** Puts the fake agent on the login shell's PATH under a real agent's command name. */
export function installFakeAgentAs(home: TestHome, commandName: string): void {
    const quotedArguments = FAKE_AGENT_ARGUMENTS.map((argument) => `'${argument}'`).join(' ');
    writeFileWithParents(join(home.binDirectory, commandName), `#!/bin/sh\nexec node ${quotedArguments}\n`, 0o755);
}
