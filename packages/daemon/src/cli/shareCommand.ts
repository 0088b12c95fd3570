import { Command } from 'commander';
import type { CliContext } from './cliContext';
import { printTable } from './output';

export function createShareCommand({ control, resolveUserPath }: CliContext): Command {
    const command = new Command('share').description('choose the folders that your phone may see');
    command
        .command('add <folder>')
        .description('share a folder and everything in it')
        .action(async (path: string) => {
            const directory = await control.sendRequest('share.add', { path: resolveUserPath(path) });
            console.log(`Shared ${directory.path}`);
        });
    command
        .command('remove <folder>')
        .description('stop sharing a folder')
        .action(async (path: string) => {
            await control.sendRequest('share.remove', { path: resolveUserPath(path) });
            console.log(`Stopped sharing ${resolveUserPath(path)}`);
        });
    command
        .command('list')
        .description('list the shared folders')
        .action(async () => {
            const rows = (await control.sendRequest('share.list')).map(({ path }) => [path]);
            printTable(rows, 'Nothing is shared.');
        });
    return command;
}
