import { createFakeServices } from '@sidedesk/fakes/app/createFakeServices';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { createFakeDaemon } from '@sidedesk/fakes/network/createFakeDaemon';
import { addCleanup, stopAfterTest } from '@sidedesk/harness/cleanups';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { createAppRuntime } from '@/runtime/appRuntime';

/** A runtime on fake services. Pass an earlier runtime's `storage` to restart the app. */
export async function startRuntime({ storage = {}, ...serviceOverrides } = {}) {
    const services = { ...createFakeServices({ ...nodeClientEnvironment, storage }), ...serviceOverrides };
    const runtime = createAppRuntime(services);
    addCleanup(() => {
        for (const { connection, cache } of runtime.computers.listComputers()) {
            connection.stop();
            cache.flushSnapshots();
        }
        runtime.account.stop();
        runtime.queryClient.clear();
    });
    await runtime.computers.load();
    return { runtime, services, storage };
}

export function renderRuntime(runtime) {
    addCleanup(render(<App runtime={runtime} />).unmount);
}

export async function renderApp(serviceOverrides) {
    const app = await startRuntime(serviceOverrides);
    renderRuntime(app.runtime);
    return app;
}

/** Renders the whole app, paired with and connected to a fake daemon that replies from `script`. */
export async function renderPairedApp(script, serviceOverrides) {
    const daemon = stopAfterTest(await createFakeDaemon(script));
    const app = await startRuntime(serviceOverrides);
    await app.runtime.computers.addComputer(daemon.pairing, [daemon.address]);
    renderRuntime(app.runtime);
    await screen.findByText(/ · Local$/);
    return { ...app, daemon };
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name) {
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
    fireEvent.press(screen.getByRole('button', { name }));
}

export async function typeText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
