import { mkdirSync, realpathSync } from 'node:fs';
import { startControlServer } from './control/controlServer';
import { createFeatures } from './createFeatures';
import type { Cleanup, DaemonContext } from './daemonContext';
import { type DaemonOptions, DEFAULT_LIMITS } from './daemonOptions';
import { SharedDirectories } from './sharing/SharedDirectories';
import { openDatabase } from './storage/openDatabase';
import { SyntaxHighlighter } from './syntax/SyntaxHighlighter';
import { ChildProcesses } from './system/ChildProcesses';
import { LoginShell } from './system/LoginShell';
import { DeviceConnections } from './transport/DeviceConnections';
import { startTransport } from './transport/startTransport';

export interface Daemon {
    port: number;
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
async function startServices(options: DaemonOptions, cleanups: Cleanup[]): Promise<number> {
    const context = createContext(options);
    cleanups.push(() => context.database.close());
    cleanups.push(() => context.childProcesses.terminateAll());
    cleanups.push(() => context.loginShell.stop());
    cleanups.push(() => context.highlighter.stop());
    await context.childProcesses.terminateOrphans();

    const features = createFeatures(context, options, cleanups);
    const transport = await startTransport(context, options, features, cleanups);
    const controlServer = await startControlServer(context.stateDirectory, {
        ...transport.controlHandlers,
        ...features.controlHandlers,
    });
    cleanups.push(controlServer.stop);

    context.loginShell.preloadEnvironment();
    return transport.port;
}

/** The daemon's composition root. Resolves once devices and the CLI can connect. */
export async function createDaemon(options: DaemonOptions): Promise<Daemon> {
    const cleanups: Cleanup[] = [];
    const runCleanups = async (): Promise<void> => {
        for (const cleanup of cleanups.splice(0).reverse()) {
            await cleanup();
        }
    };
    try {
        return { port: await startServices(options, cleanups), stop: runCleanups };
    } catch (error) {
        await runCleanups();
        throw error;
    }
}
