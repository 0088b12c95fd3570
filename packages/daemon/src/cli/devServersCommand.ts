import type { DevServer } from '@sidedesk/protocol';
import { Command } from 'commander';
import type { CliContext } from './cliContext';
import { printTable } from './output';

interface AddOptions {
    folder: string;
    name?: string;
    start?: boolean;
}

function formatStatus(status: DevServer['status']): string {
    if (status.state === 'running') {
        return `running as process ${status.pid}`;
    }
    return status.cause === 'exited' ? `exited (${status.signal ?? status.exitCode})` : 'stopped';
}

export function createDevServersCommand({ control, resolveUserPath }: CliContext): Command {
    const command = new Command('dev-servers').description('manage the dev servers that your phone can restart');
    command
        .command('add')
        .description('save a dev server')
        .argument('<command>', 'shell command in quotes, such as "npm run dev"')
        .option('--folder <folder>', 'folder to run it in', '.')
        .option('--name <name>', "name shown on your phone (default: the folder's name)")
        .option('--start', 'also start it now')
        .showHelpAfterError()
        .action(async (shellCommand: string, options: AddOptions) => {
            const { id, name } = await control.sendRequest('devServers.add', {
                command: shellCommand,
                workingDirectory: resolveUserPath(options.folder),
                name: options.name,
            });
            console.log(`Saved ${name} (${id})`);
            if (options.start) {
                await control.sendRequest('devServers.restart', { devServerId: id });
                console.log(`Started ${name}`);
            }
        });
    command
        .command('remove <name-or-id>')
        .description('stop a dev server and remove it')
        .action(async (nameOrId: string) => {
            await control.sendRequest('devServers.remove', { nameOrId });
            console.log(`Removed ${nameOrId}`);
        });
    command
        .command('list')
        .description('list the saved dev servers')
        .action(async () => {
            const rows = (await control.sendRequest('devServers.list')).map((devServer) => [
                devServer.id,
                devServer.name,
                formatStatus(devServer.status),
                devServer.workingDirectory,
                devServer.command,
            ]);
            printTable(rows, 'No dev server is saved.');
        });
    return command;
}
