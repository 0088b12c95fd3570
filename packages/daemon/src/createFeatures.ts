import type {
    connectionDeviceEvents,
    connectionMethods,
    deviceEvents,
    HelloResult,
    methods,
    relayMethods,
} from '@sidedesk/protocol';
import { createCiFeature } from './ci/ciFeature';
import type { FeatureControlHandlers } from './control/controlProtocol';
import type { Cleanup, DaemonContext } from './daemonContext';
import type { DaemonOptions } from './daemonOptions';
import { createFileFeature } from './files/fileFeature';
import { createGitFeature } from './git/gitFeature';
import { createNotificationFeature } from './notifications/notificationFeature';
import { createProcessFeature } from './processes/processFeature';
import { createSessionFeature } from './sessions/sessionFeature';
import { createSharingFeature } from './sharing/sharingFeature';
import { createTerminalFeature } from './terminal/terminalFeature';
import type { EventHandlers, RequestHandlers } from './transport/handlers';

/** Every handler except the transport's own. */
export interface DaemonFeatures {
    getOverview: () => Pick<HelloResult, 'sessions' | 'pendingQuestions'>;
    requestHandlers: RequestHandlers<Omit<typeof methods, keyof typeof connectionMethods | keyof typeof relayMethods>>;
    eventHandlers: EventHandlers<Omit<typeof deviceEvents, keyof typeof connectionDeviceEvents>>;
    controlHandlers: FeatureControlHandlers;
}

/** Starts each feature and appends its cleanup to `cleanups`. */
export function createFeatures(context: DaemonContext, options: DaemonOptions, cleanups: Cleanup[]): DaemonFeatures {
    const sharing = createSharingFeature(context);
    const sessions = createSessionFeature(context, options.agents);
    const ci = createCiFeature(context);
    const files = createFileFeature(context);
    const git = createGitFeature(context);
    const notifications = createNotificationFeature(context);
    const processes = createProcessFeature(context);
    const terminal = createTerminalFeature(context, sessions.agentCatalog);
    // Notifications stop after the sessions, whose shutdown raises alerts.
    cleanups.push(notifications.stop, sessions.stop, terminal.stop, processes.stop, git.stop, files.stop, ci.stop);

    return {
        getOverview: () => sessions.getOverview(),
        requestHandlers: {
            ...ci.requestHandlers,
            ...files.requestHandlers,
            ...git.requestHandlers,
            ...notifications.requestHandlers,
            ...processes.requestHandlers,
            ...terminal.requestHandlers,
            ...sessions.requestHandlers,
            ...sharing.requestHandlers,
        },
        eventHandlers: {
            ...git.eventHandlers,
            ...notifications.eventHandlers,
            ...terminal.eventHandlers,
            ...sessions.eventHandlers,
        },
        controlHandlers: {
            ...ci.controlHandlers,
            ...processes.controlHandlers,
            ...sessions.controlHandlers,
            ...sharing.controlHandlers,
        },
    };
}
