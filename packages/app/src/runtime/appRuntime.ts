import { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '@/services';
import { ComputerRegistry } from './ComputerRegistry';

/** The app's state and connections, which live as long as the process. */
export interface AppRuntime {
    services: AppServices;
    queryClient: QueryClient;
    computers: ComputerRegistry;
}

export function createAppRuntime(services: AppServices): AppRuntime {
    // The connection does the retrying, and a local network works without the Internet.
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
    const computers = new ComputerRegistry(services, queryClient);
    void computers.load();

    services.lifecycle.onForegroundChange((isForeground) => {
        void computers.load();
        computers.listComputers().forEach((computer) => computer.handleForegroundChange(isForeground));
    });
    services.lifecycle.onNetworkChange(() => {
        computers.listComputers().forEach((computer) => computer.handleNetworkChange());
    });
    return { services, queryClient, computers };
}
