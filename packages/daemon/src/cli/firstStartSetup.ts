import { getErrorMessage } from '@sidedesk/protocol';
import type { CliContext } from './cliContext';
import type { DaemonShutdown } from './DaemonShutdown';
import { pairDevice } from './pairCommand';

const SHARE_HINT = 'Nothing is shared yet. Share a project folder with "sidedesk share add <folder>".';
const PAIR_HINT = 'No phone is paired yet. Pair one with "sidedesk pair".';

async function promptForSharedDirectory(
    { control, resolveUserPath }: CliContext,
    shutdown: DaemonShutdown,
): Promise<void> {
    const prompts = await import('@clack/prompts');
    for (;;) {
        const answer = await prompts.text({
            message: 'Which folder may your phone see? Leave empty to decide later.',
            placeholder: '~/projects',
            signal: shutdown.signal,
        });
        // The prompt puts the terminal in raw mode, where Ctrl-C is a key and sends no SIGINT.
        if (prompts.isCancel(answer)) {
            return shutdown.stopAndExit('request');
        }
        if (answer.trim() === '') {
            prompts.log.info(SHARE_HINT);
            return;
        }
        try {
            const directory = await control.sendRequest('share.add', { path: resolveUserPath(answer.trim()) });
            prompts.log.success(`Shared ${directory.path}`);
            return;
        } catch (error) {
            prompts.log.error(getErrorMessage(error));
        }
    }
}

/** Leads a user at a terminal through sharing and pairing. Under a service manager it prints the commands instead. */
export async function runFirstStartSetup(context: CliContext, shutdown: DaemonShutdown): Promise<void> {
    const hasDevice = (await context.control.sendRequest('devices.list')).length > 0;
    const hasSharedDirectory = (await context.control.sendRequest('share.list')).length > 0;

    if (!hasDevice && process.stdin.isTTY && process.stdout.isTTY) {
        if (!hasSharedDirectory) {
            await promptForSharedDirectory(context, shutdown);
        }
        await pairDevice(context.control, shutdown.signal);
        return;
    }
    if (!hasSharedDirectory) {
        console.log(SHARE_HINT);
    }
    if (!hasDevice) {
        console.log(PAIR_HINT);
    }
}
