import { createStore } from 'zustand';
import type { CoreRuntime } from '@/runtime/coreRuntime';

/** The system's permission to notify. It is requested once, when an agent first works and the reason is evident. */
export class NotificationPermission {
    /** `isGranted` is undefined until the system has answered. */
    readonly store = createStore<{ isGranted?: boolean }>(() => ({}));

    constructor(private readonly runtime: CoreRuntime) {
        const { computers, preferences, services } = runtime;
        void this.refreshPermission();
        services.lifecycle.onForegroundChange(() => void this.refreshPermission());
        computers.onActivityChange(() => {
            const { hasRequestedNotifications } = preferences.store.getState();
            if (!hasRequestedNotifications && services.lifecycle.isForeground() && computers.hasTurnInProgress()) {
                // The settings screen shows that the permission is missing.
                this.requestPermission().catch(() => undefined);
            }
        });
    }

    async requestPermission(): Promise<void> {
        await this.runtime.preferences.updateValues({ hasRequestedNotifications: true });
        await this.runtime.services.notifier.requestPermission();
        await this.refreshPermission();
    }

    private async refreshPermission(): Promise<void> {
        this.store.setState({ isGranted: await this.runtime.services.notifier.hasPermission() });
    }
}
