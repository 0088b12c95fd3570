type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Registers something to undo. Each test runner's setup calls `runCleanups` after every test. */
export function addCleanup(cleanup: Cleanup): void {
    cleanups.push(cleanup);
}

/** Stops `service` after the test, and returns it. */
export function stopAfterTest<Service extends { stop: () => unknown }>(service: Service): Service {
    addCleanup(() => service.stop());
    return service;
}

export async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
        await cleanup();
    }
}
