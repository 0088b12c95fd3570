import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '@/services';
import type { Account } from './Account';
import type { ComputerRegistry } from './ComputerRegistry';
import type { Preferences } from './Preferences';

/** What the features that run without a screen are built on. */
export interface CoreRuntime {
    services: AppServices;
    queryClient: QueryClient;
    preferences: Preferences;
    account: Account;
    computers: ComputerRegistry;
}
