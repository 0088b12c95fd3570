import { once } from 'node:events';
import { mkdirSync, realpathSync } from 'node:fs';
import type { Logger } from 'pino';
import { startControlServer } from './control/controlServer';
import { createDaemonControlHandlers } from './control/daemonControlHandlers';
import { createFeatures } from './createFeatures';
import type { Cleanup, DaemonContext } from './daemonContext';
import { DEFAULT_LIMITS } from './daemonLimits';
import type { DaemonOptions } from './daemonOptions';
import { inhibitSleepDuringTurns } from './power/inhibitSleepDuringTurns';
import { type PowerOptions, SleepInhibitor } from './power/SleepInhibitor';
import { SharedDirectories } from './sharing/SharedDirectories';
import { openDatabase } from './storage/openDatabase';
import { SyntaxHighlighter } from './syntax/SyntaxHighlighter';
import { ChildProcesses } from './system/ChildProcesses';
import { LoginShell } from './system/LoginShell';
import { isDiskFullError } from './systemErrors';
import { DeviceConnections } from './transport/DeviceConnections';
import { startTransport } from './transport/startTransport';

export interface Daemon {
    port: number;
    /** Resolves when `sidedesk stop` is run. The owner of the process then calls `stop` and exits. */
    stopRequested: Promise<unknown>;
    stop: () => Promise<void>;
}

function createContext(options: DaemonOptions): DaemonContext {
    const { homeDirectory, logger, getTime } = options;
    const limits = { ...DEFAULT_LIMITS, ...options.limits };
    mkdirSync(options.stateDirectory, { recursive: true, mode: 0o700 });
    const stateDirectory = realpathSync.native(options.stateDirectory);
    const database = openDatabase(stateDirectory);
    return {
        stateDirectory,
        homeDirectory,
        database,
        logger,
        getTime,
        limits,
        connections: new DeviceConnections(),
        sharedDirectories: new SharedDirectories(database, stateDirectory),
        loginShell: new LoginShell(options.environment, limits.shellProbeTimeoutMs, logger),
        childProcesses: new ChildProcesses(database),
        highlighter: new SyntaxHighlighter(logger),
    };
}

/** Starts each part, appends its cleanup to `cleanups`, and returns the port. */
async function startServices(
    options: DaemonOptions & PowerOptions,
    cleanups: Cleanup[],
    requestStop: () => void,
): Promise<number> {
    const context = createContext(options);
    cleanups.push(() => context.database.close());
    cleanups.push(() => context.childProcesses.terminateAll());
    cleanups.push(() => context.loginShell.stop());
    cleanups.push(() => context.highlighter.stop());
    await context.childProcesses.terminateOrphans().catch((error: unknown) => {
        // On a full disk the orphans are ended and only their records remain.
        if (!isDiskFullError(error)) {
            throw error;
        }
    });

    const sleepInhibitor = new SleepInhibitor(options.inhibitorCommands ?? [], options.environment, context.logger);
    cleanups.push(inhibitSleepDuringTurns(context.connections, sleepInhibitor));

    const features = createFeatures(context, options, cleanups);
    const transport = await startTransport(context, options, features, cleanups);
    const controlServer = await startControlServer(context.stateDirectory, {
        ...createDaemonControlHandlers(context, sleepInhibitor, requestStop),
        ...transport.controlHandlers,
        ...features.controlHandlers,
    });
    cleanups.push(controlServer.stop);

    context.loginShell.preloadEnvironment();
    return transport.port;
}

/** Continues after a failure, so that one part cannot leave the processes of another running. */
async function runCleanups(cleanups: Cleanup[], logger: Logger): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
        try {
            await cleanup();
        } catch (error) {
            logger.error({ err: error }, 'A cleanup failed');
        }
    }
}

/** The daemon's composition root. Resolves once devices and the CLI can connect. */
export async function createDaemon(options: DaemonOptions & PowerOptions): Promise<Daemon> {
    const cleanups: Cleanup[] = [];
    const stopServices = (): Promise<void> => runCleanups(cleanups, options.logger);
    const stopController = new AbortController();
    const stopRequested = once(stopController.signal, 'abort');
    try {
        const port = await startServices(options, cleanups, () => stopController.abort());
        return { port, stopRequested, stop: stopServices };
    } catch (error) {
        await stopServices();
        throw error;
    }
}
