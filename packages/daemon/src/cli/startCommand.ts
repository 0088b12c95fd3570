import { homedir, hostname } from 'node:os';
import { DEFAULT_DAEMON_PORT, parsePort } from '@sidedesk/protocol';
import { Command } from 'commander';
import type { Logger } from 'pino';
import { BUILT_IN_AGENTS } from '../agents/builtInAgents';
import { createDaemon, type Daemon } from '../createDaemon';
import { createLogger } from '../logging/createLogger';
import { listInhibitorCommands } from '../power/inhibitorCommands';
import { removeNpmVariables } from '../system/removeNpmVariables';
import { describeError } from '../systemErrors';
import { createMdnsAdvertiser } from '../transport/mdnsAdvertiser';
import { DAEMON_VERSION } from '../version';
import type { CliContext } from './cliContext';
import { DaemonShutdown } from './DaemonShutdown';
import { runFirstStartSetup } from './firstStartSetup';
import { formatAddressList } from './output';

interface StartOptions {
    host?: string;
    port: number;
    name: string;
    mdns: boolean;
    keepAwake: boolean;
}

async function startDaemon(context: CliContext, options: StartOptions, logger: Logger): Promise<Daemon> {
    try {
        const daemon = await createDaemon({
            stateDirectory: context.stateDirectory,
            homeDirectory: homedir(),
            computerName: options.name,
            host: options.host,
            port: options.port,
            environment: removeNpmVariables(context.environment),
            agents: BUILT_IN_AGENTS,
            logger,
            getTime: Date.now,
            advertiser: options.mdns ? createMdnsAdvertiser(logger) : undefined,
            inhibitorCommands: options.keepAwake ? listInhibitorCommands(process.platform) : undefined,
        });
        logger.info({ version: DAEMON_VERSION, pid: process.pid, port: daemon.port }, 'Sidedesk started');
        return daemon;
    } catch (error) {
        logger.fatal({ err: error }, 'Sidedesk could not start');
        throw error;
    }
}

async function runDaemonInForeground(context: CliContext, options: StartOptions): Promise<void> {
    const logger = createLogger(context.log);
    const shutdown = new DaemonShutdown(await startDaemon(context, options, logger), logger);
    shutdown.installHandlers();
    try {
        const { addresses } = await context.control.sendRequest('status.get');
        console.log(`Sidedesk is running as "${options.name}" at ${formatAddressList(addresses)}. Ctrl-C stops it.`);
        await runFirstStartSetup(context, shutdown);
    } catch (error) {
        if (!shutdown.signal.aborted) {
            console.error(describeError(error));
        }
    }
}

export function createStartCommand(context: CliContext): Command {
    return new Command('start')
        .description('run Sidedesk on this computer until Ctrl-C or "sidedesk stop"')
        .option('--port <port>', 'port to listen on', parsePort, DEFAULT_DAEMON_PORT)
        .option('--host <address>', 'listen on one address instead of all')
        .option('--name <name>', 'name shown on your phone', hostname().replace(/\.local$/, ''))
        .option('--no-mdns', 'do not announce this computer on the local network')
        .option('--no-keep-awake', 'let this computer sleep while an agent works')
        .action((options: StartOptions) => runDaemonInForeground(context, options));
}
