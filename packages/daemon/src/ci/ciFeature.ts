import type { CiConnection, ciMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RequestHandlers } from '../transport/handlers';
import { CiActions } from './CiActions';
import { CiConnections } from './CiConnections';
import type { ConnectionOptions } from './connectionSettings';
import { JobLogCache } from './logs/JobLogCache';

export interface CiControlHandlers {
    'ci.add': (params: ConnectionOptions & { token: string }) => Promise<CiConnection & { accountName: string }>;
    'ci.remove': (params: { name: string }) => Promise<void>;
    'ci.list': () => Promise<CiConnection[]>;
}

export interface CiFeature {
    requestHandlers: RequestHandlers<typeof ciMethods>;
    controlHandlers: CiControlHandlers;
    stop: () => unknown;
}

export function createCiFeature(context: DaemonContext): CiFeature {
    const connections = new CiConnections(context);
    const actions = new CiActions(context.getTime);
    const logs = new JobLogCache(context);
    return {
        requestHandlers: {
            'ci.connections': async () => ({ connections: await connections.listConnections() }),
            'ci.pipelines': async (params) =>
                (await connections.getProvider(params)).listPipelines(params.project, params.pageIndex),
            'ci.pipeline': async (params) => (await connections.getProvider(params)).getPipeline(params),
            'ci.log': async (params) => ({ page: await logs.readPage(await connections.getProvider(params), params) }),
            'ci.rerun': async (params) => actions.rerunJob(await connections.getProvider(params), params),
            'ci.approve': async (params) => actions.approveGate(await connections.getProvider(params), params),
        },
        controlHandlers: {
            'ci.add': async ({ token, ...options }) => {
                const connection = await connections.addConnection(options, token);
                // The name may now stand for another server.
                await logs.deleteLogs();
                return connection;
            },
            'ci.remove': async ({ name }) => {
                connections.removeConnection(name);
                await logs.deleteLogs();
            },
            'ci.list': () => connections.listConnections(),
        },
        stop: () => logs.stop(),
    };
}
