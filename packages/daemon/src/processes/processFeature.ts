import type { processMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RequestHandlers } from '../transport/handlers';
import { buildProcessList } from './buildProcessList';
import { defineScriptDevServer } from './devServers/defineScriptDevServer';
import { createDevServerControlHandlers, type DevServerControlHandlers } from './devServers/devServerControlHandlers';
import { DevServerStore } from './devServers/DevServerStore';
import { DevServerSupervisor } from './devServers/DevServerSupervisor';
import { readPackageScripts } from './devServers/readPackageScripts';
import { getProcessReader } from './platforms/getProcessReader';
import { ProcessSampler } from './ProcessSampler';
import { stopProcess } from './stopProcess';

export type ProcessControlHandlers = DevServerControlHandlers;

export interface ProcessFeature {
    requestHandlers: RequestHandlers<typeof processMethods>;
    controlHandlers: ProcessControlHandlers;
    stop: () => unknown;
}

export function createProcessFeature(context: DaemonContext): ProcessFeature {
    const { sharedDirectories } = context;
    const reader = getProcessReader(process.platform);
    const sampler = new ProcessSampler(reader, () => performance.now());
    const store = new DevServerStore(context.database);
    const supervisor = new DevServerSupervisor(context, store, reader);
    return {
        requestHandlers: {
            'proc.list': async ({ searchText }) =>
                buildProcessList(
                    await sampler.measureProcesses(),
                    supervisor.listDevServers(),
                    process.pid,
                    searchText,
                ),
            'proc.stop': (params) => stopProcess(reader, params),
            'proc.scripts': async ({ workingDirectory }) => {
                const directory = await sharedDirectories.resolveSharedDirectory(workingDirectory);
                const scripts = await readPackageScripts(sharedDirectories, directory);
                return { scripts: scripts.map(({ name, body, command }) => ({ name, body, command })) };
            },
            'proc.devServer.add': async (params) => ({
                devServerId: store.saveDevServer(await defineScriptDevServer(sharedDirectories, params)),
            }),
            'proc.devServer.remove': async ({ devServerId }) => {
                await supervisor.removeDevServer(devServerId);
                return {};
            },
            'proc.devServer.restart': async ({ devServerId }) => {
                await supervisor.restartDevServer(devServerId);
                return {};
            },
            'proc.devServer.stop': async ({ devServerId, pid }) => {
                await supervisor.stopDevServer(devServerId, pid);
                return {};
            },
            'proc.devServer.output': ({ devServerId }) => ({ output: supervisor.readOutput(devServerId) }),
        },
        controlHandlers: createDevServerControlHandlers(store, supervisor, context.loginShell.path),
        stop: () => supervisor.stopAll(),
    };
}
