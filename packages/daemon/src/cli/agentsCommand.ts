import { Command } from 'commander';
import type { CliContext } from './cliContext';
import { printTable } from './output';

export function createAgentsCommand({ control, resolveUserPath }: CliContext): Command {
    const command = new Command('agents').description('choose the coding agents that your phone can start');
    command
        .command('list')
        .description('list the agents, and how each one opens')
        .action(async () => {
            const agents = await control.sendRequest('agents.list');
            printTable(
                agents.map(({ name, hasChat, isInstalled }) => [
                    name,
                    hasChat ? 'chat' : 'terminal',
                    isInstalled ? '' : 'not installed',
                ]),
            );
        });
    command
        .command('add <name> <command> [arguments...]')
        .description('add any command as an agent; it opens in a terminal unless you pass --acp')
        .option('--acp', 'the command speaks the Agent Client Protocol, so it gets the chat')
        .addHelpText(
            'after',
            '\nPut "--" before a command that has options:\n  sidedesk agents add Copilot --acp -- copilot --acp',
        )
        .showHelpAfterError('Put "--" before a command that has options.')
        .action(async (name: string, executable: string, args: string[], { acp = false }: { acp?: boolean }) => {
            const isPath = /[\\/]/.test(executable);
            await control.sendRequest('agents.add', {
                name,
                command: isPath ? resolveUserPath(executable) : executable,
                args,
                speaksAcp: acp,
            });
            console.log(`Added ${name}. It opens in ${acp ? 'the chat' : 'a terminal'}.`);
        });
    command
        .command('remove <name>')
        .description('remove an agent that you added')
        .action(async (name: string) => {
            await control.sendRequest('agents.remove', { name });
            console.log(`Removed ${name}.`);
        });
    return command;
}
