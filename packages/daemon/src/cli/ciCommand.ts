import { text as readText } from 'node:stream/consumers';
import { CI_PROVIDER_KINDS, type CiProviderKind } from '@sidedesk/protocol';
import { Argument, Command } from 'commander';
import { type ConnectionOptions, parseConnectionOptions } from '../ci/connectionSettings';
import type { CliContext } from './cliContext';
import { printTable } from './output';

const NO_PROJECT_HINT =
    'No shared folder has a git remote there. Share one, or add the connection again with --project.';

interface AddFlags {
    url?: string;
    user?: string;
    project?: string[];
    name?: string;
    allowHttp?: boolean;
}

/** The token is never an argument, which other users could read in the process list. */
async function readToken(address: string): Promise<string> {
    if (!process.stdin.isTTY) {
        return readText(process.stdin);
    }
    const prompts = await import('@clack/prompts');
    const answer = await prompts.password({ message: `Access token for ${address}` });
    if (typeof answer !== 'string') {
        throw new Error('Nothing was added.');
    }
    return answer;
}

async function addConnection({ control }: CliContext, provider: CiProviderKind, flags: AddFlags): Promise<void> {
    const options: ConnectionOptions = {
        provider,
        address: flags.url,
        name: flags.name,
        userName: flags.user,
        projects: flags.project,
        isHttpAllowed: flags.allowHttp,
    };
    const token = await readToken(parseConnectionOptions(options).address);
    const { name, accountName, projects } = await control.sendRequest('ci.add', { ...options, token });
    console.log(`Connected to ${name} as ${accountName}`);
    console.log(projects.length > 0 ? `Following ${projects.join(', ')}` : NO_PROJECT_HINT);
}

export function createCiCommand(context: CliContext): Command {
    const command = new Command('ci').description('connect GitHub Actions, GitLab, Jenkins and TeamCity');
    command
        .command('add')
        .description('check and store a token, which is asked for or read from standard input')
        .addArgument(new Argument('<provider>').choices(CI_PROVIDER_KINDS))
        .option('--url <address>', 'the address of your own server')
        .option('--user <name>', 'the Jenkins user who owns the token')
        .option('--project <names...>', 'repositories, Jenkins jobs or TeamCity build configuration IDs to follow')
        .option('--name <name>', 'a name for the connection (default: its address)')
        .option('--allow-http', 'send the token to an http:// address unencrypted')
        .action((provider: CiProviderKind, flags: AddFlags) => addConnection(context, provider, flags));
    command
        .command('remove <name>')
        .description('remove a connection and erase its token')
        .action(async (name: string) => {
            await context.control.sendRequest('ci.remove', { name });
            console.log(`Removed ${name}`);
        });
    command
        .command('list')
        .description('list the connections and their projects')
        .action(async () => {
            const connections = await context.control.sendRequest('ci.list');
            const rows = connections.map(({ name, provider, projects }) => [name, provider, projects.join(', ')]);
            printTable(rows, 'No CI provider is connected.');
        });
    return command;
}
