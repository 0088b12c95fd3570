import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCli } from '@sidedesk/harness/daemonProcess';
import { createTestHome, writeFileWithParents } from '@sidedesk/harness/testHome';
import { expect, it } from 'vitest';

const USER_SETTINGS = {
    model: 'opus',
    hooks: { PermissionRequest: [{ matcher: 'Bash', hooks: [{ type: 'command', command: 'say hi' }] }] },
};

function createSettings(text) {
    const home = createTestHome();
    const settingsPath = join(home.homeDirectory, '.claude/settings.json');
    writeFileWithParents(settingsPath, text);
    return { home, readSettings: () => readFileSync(settingsPath, 'utf8') };
}

it("restores the user's settings exactly after enable and disable", async () => {
    const text = `${JSON.stringify(USER_SETTINGS, null, '\t')}\n`.replaceAll('\n', '\r\n');
    const { home, readSettings } = createSettings(text);

    await runCli(home, ['hooks', 'enable']);
    await runCli(home, ['hooks', 'disable']);

    expect(readSettings()).toBe(text);
});

it('adds one entry when it is enabled twice, in a file with a byte order mark', async () => {
    const { home, readSettings } = createSettings(`\ufeff${JSON.stringify(USER_SETTINGS)}`);

    await runCli(home, ['hooks', 'enable']);
    await runCli(home, ['hooks', 'enable']);

    expect(JSON.parse(readSettings()).hooks.PermissionRequest).toHaveLength(2);
});

it('leaves invalid settings unchanged and names the file', async () => {
    const { home, readSettings } = createSettings('{ "model": ');

    const result = await runCli(home, ['hooks', 'enable']);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('settings.json is not valid') });
    expect(readSettings()).toBe('{ "model": ');
});

it('installs a hook that is silent while the daemon is down', async () => {
    const { home, readSettings } = createSettings('');
    await runCli(home, ['hooks', 'enable']);
    const { command } = JSON.parse(readSettings()).hooks.PermissionRequest[0].hooks[0];

    expect(execSync(`(${command}) 2>&1`, { input: '{}', env: home.environment, encoding: 'utf8' })).toBe('');
});
