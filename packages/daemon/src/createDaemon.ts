import { mkdirSync, realpathSync } from 'node:fs';
import { PROTOCOL_VERSION } from '@sidedesk/protocol';
import { createCiFeature } from './ci/ciFeature';
import { startControlServer } from './control/controlServer';
import { createStatusControlHandlers } from './control/statusControlHandlers';
import type { DaemonContext } from './daemonContext';
import { type DaemonLimits, type DaemonOptions, DEFAULT_LIMITS } from './daemonOptions';
import { createFileFeature } from './files/fileFeature';
import { createGitFeature } from './git/gitFeature';
import { DeviceStore } from './pairing/DeviceStore';
import { loadIdentity } from './pairing/identity';
import { createPairingControlHandlers } from './pairing/pairingControlHandlers';
import { PairingService } from './pairing/PairingService';
import { createProcessFeature } from './processes/processFeature';
import { createSessionFeature } from './sessions/sessionFeature';
import { SharedDirectories } from './sharing/SharedDirectories';
import { createSharingFeature } from './sharing/sharingFeature';
import { openDatabase } from './storage/openDatabase';
import { SyntaxHighlighter } from './syntax/SyntaxHighlighter';
import { ChildProcesses } from './system/ChildProcesses';
import { LoginShell } from './system/LoginShell';
import { createTerminalFeature } from './terminal/terminalFeature';
import { DeviceConnections } from './transport/DeviceConnections';
import { startDeviceListener } from './transport/deviceListener';
import { FrameDispatcher } from './transport/FrameDispatcher';
import { HandshakeLimiter } from './transport/HandshakeLimiter';
import { createSessionAcceptor } from './transport/sessionAcceptor';
import { DAEMON_VERSION } from './version';

export interface Daemon {
    port: number;
    stop: () => Promise<void>;
}

type Cleanup = () => unknown;

function createContext(options: DaemonOptions, limits: DaemonLimits): DaemonContext {
    const { homeDirectory, logger, getTime } = options;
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
    const { computerName, homeDirectory, host, advertiser } = options;
    const limits = { ...DEFAULT_LIMITS, ...options.limits };
    const context = createContext(options, limits);
    cleanups.push(() => context.database.close());
    cleanups.push(() => context.childProcesses.terminateAll());
    cleanups.push(() => context.loginShell.stop());
    cleanups.push(() => context.highlighter.stop());
    await context.childProcesses.terminateOrphans();

    const identity = await loadIdentity(context.database);
    const devices = new DeviceStore(context);
    const pairing = new PairingService({ identity, devices, computerName, limits, getTime: options.getTime });
    const sharing = createSharingFeature(context);
    const sessions = createSessionFeature(context, options.agents);
    const ci = createCiFeature(context);
    const files = createFileFeature(context);
    const git = createGitFeature(context);
    const processes = createProcessFeature(context);
    const terminal = createTerminalFeature(context, sessions.agentCatalog);
    cleanups.push(sessions.stop, terminal.stop, processes.stop, git.stop, files.stop, ci.stop);

    const dispatcher = new FrameDispatcher(
        context,
        {
            hello: () => ({
                protocolVersion: PROTOCOL_VERSION,
                daemonVersion: DAEMON_VERSION,
                computerName,
                homeDirectory,
                ...sessions.getOverview(),
            }),
            ...ci.requestHandlers,
            ...files.requestHandlers,
            ...git.requestHandlers,
            ...processes.requestHandlers,
            ...terminal.requestHandlers,
            ...sessions.requestHandlers,
            ...sharing.requestHandlers,
        },
        {
            ...ci.eventHandlers,
            ...files.eventHandlers,
            ...git.eventHandlers,
            ...processes.eventHandlers,
            ...terminal.eventHandlers,
            ...sessions.eventHandlers,
        },
    );
    const listener = await startDeviceListener({
        host,
        port: options.port,
        limiter: new HandshakeLimiter(limits, options.getTime),
        acceptPairing: (socket, remoteAddress) => pairing.acceptSocket(socket, remoteAddress),
        acceptSession: createSessionAcceptor(context, identity, devices, dispatcher),
    });
    const { port } = listener;
    cleanups.push(listener.stop);

    const controlServer = await startControlServer(context.stateDirectory, {
        ...createStatusControlHandlers(context, { computerName, fingerprint: identity.fingerprint, host, port }),
        ...createPairingControlHandlers(pairing, devices, context.connections),
        ...ci.controlHandlers,
        ...processes.controlHandlers,
        ...sessions.controlHandlers,
        ...sharing.controlHandlers,
    });
    cleanups.push(controlServer.stop);

    if (advertiser) {
        const advertisement = { computerName, port, fingerprint: identity.fingerprint };
        advertiser.publishAdvertisement({ ...advertisement, isPairing: false });
        pairing.on('activeChange', (isPairing) => advertiser.publishAdvertisement({ ...advertisement, isPairing }));
        cleanups.push(() => advertiser.stop());
    }
    context.loginShell.preloadEnvironment();
    return port;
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
