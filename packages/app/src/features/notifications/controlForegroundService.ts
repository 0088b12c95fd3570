import type { CoreRuntime } from '@/runtime/coreRuntime';
import type { ForegroundService } from './notifier';

/** Covers the last turn's alert and a short loss of the network, after which the service could not be started again. */
export const SERVICE_STOP_DELAY_MS = 60_000;

/** Runs `service` while an agent works, if the user has turned that on. */
export function controlForegroundService(
    { computers, preferences, services }: CoreRuntime,
    service: ForegroundService,
): void {
    let isRunning = false;
    let stopTimer: ReturnType<typeof setTimeout> | undefined;

    function cancelStopTimer(): void {
        clearTimeout(stopTimer);
        stopTimer = undefined;
    }

    function startService(): void {
        cancelStopTimer();
        if (!isRunning && services.lifecycle.isForeground()) {
            isRunning = true;
            service.start().catch(() => (isRunning = false));
        }
    }

    function stopService(): void {
        cancelStopTimer();
        if (isRunning) {
            isRunning = false;
            service.stop().catch(() => (isRunning = true));
        }
    }

    function updateService(): void {
        if (!preferences.store.getState().shouldStayConnected) {
            stopService();
        } else if (computers.hasTurnInProgress()) {
            startService();
        } else if (isRunning) {
            stopTimer ??= setTimeout(stopService, SERVICE_STOP_DELAY_MS);
        }
    }

    computers.onActivityChange(updateService);
    preferences.store.subscribe(updateService);
    services.lifecycle.onForegroundChange(updateService);
}
