import { homedir, hostname } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_DAEMON_PORT, getErrorMessage, parsePort } from '@sidedesk/protocol';
import { Command } from 'commander';
import pino from 'pino';
import { BUILT_IN_AGENTS } from '../agents/builtInAgents';
import { createDaemon } from '../createDaemon';
import { removeNpmVariables } from '../system/removeNpmVariables';
import { createMdnsAdvertiser } from '../transport/mdnsAdvertiser';
import type { CliContext } from './cliContext';
import { runFirstStartSetup } from './firstStartSetup';
import { formatAddressList } from './output';

interface StartOptions {
    host?: string;
    port: number;
    name: string;
    mdns: boolean;
}

async function startDaemonInForeground(context: CliContext, { host, port, name, mdns }: StartOptions): Promise<void> {
    const { stateDirectory } = context;
    const logger = pino(pino.destination({ dest: join(stateDirectory, 'daemon.log'), mkdir: true, mode: 0o600 }));
    const daemon = await createDaemon({
        stateDirectory,
        homeDirectory: homedir(),
        computerName: name,
        host,
        port,
        environment: removeNpmVariables(context.environment),
        agents: BUILT_IN_AGENTS,
        logger,
        getTime: Date.now,
        advertiser: mdns ? createMdnsAdvertiser(logger) : undefined,
    });
    let shutdown: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        // Under `npm run`, one Ctrl-C arrives twice: from the terminal and from npm.
        process.on(signal, () => void (shutdown ??= daemon.stop().then(() => process.exit(0))));
    }

    const { addresses } = await context.control.sendRequest('status.get');
    console.log(`Sidedesk is running as "${name}" at ${formatAddressList(addresses)}. Ctrl-C stops it.`);
    await runFirstStartSetup(context).catch((error: unknown) => {
        if (!shutdown) {
            console.error(getErrorMessage(error));
        }
    });
}

export function createStartCommand(context: CliContext): Command {
    return new Command('start')
        .description('run Sidedesk on this computer until Ctrl-C')
        .option('--port <port>', 'port to listen on', parsePort, DEFAULT_DAEMON_PORT)
        .option('--host <address>', 'listen on one address instead of all')
        .option('--name <name>', 'name shown on your phone', hostname().replace(/\.local$/, ''))
        .option('--no-mdns', 'do not announce this computer on the local network')
        .action((options: StartOptions) => startDaemonInForeground(context, options));
}
