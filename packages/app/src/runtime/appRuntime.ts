import { ServerClient } from '@sidedesk/client';
import { QueryClient } from '@tanstack/react-query';
import { createNotifications, type Notifications } from '@/features/notifications/createNotifications';
import { serveWatch } from '@/features/watch/serveWatch';
import type { AppServices } from '@/services';
import { Account } from './Account';
import { ComputerRegistry } from './ComputerRegistry';
import type { CoreRuntime } from './coreRuntime';
import { Preferences } from './Preferences';

/** The app's state and connections, which live as long as the process. */
export interface AppRuntime extends CoreRuntime {
    notifications: Notifications;
}

export function createAppRuntime(services: AppServices): AppRuntime {
    // The connection does the retrying, and a local network works without the Internet.
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
    const preferences = new Preferences(services.preferenceStorage);
    const server = new ServerClient(services.fetch, services.serverUrl);
    const account = new Account(services, server);
    const computers = new ComputerRegistry(services, queryClient, preferences, account);
    const coreRuntime = { services, queryClient, preferences, account, computers };
    const notifications = createNotifications(coreRuntime, server);
    if (services.watchBridge) {
        serveWatch(services.watchBridge, computers);
    }
    void computers.load();

    services.lifecycle.onForegroundChange((isForeground) => {
        void computers.load();
        if (isForeground) {
            account.checkEntitlement();
        }
        computers.listComputers().forEach((computer) => computer.handleForegroundChange(isForeground));
    });
    services.lifecycle.onNetworkChange(() => {
        computers.listComputers().forEach((computer) => computer.handleNetworkChange());
    });
    return { ...coreRuntime, notifications };
}
