import { createFakeDaemon } from '@sidedesk/fakes/network/createFakeDaemon';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { startRuntime } from './renderApp';

/** Pairs `runtime` with another fake daemon that replies from `script`, and selects it. */
export async function addFakeComputer(runtime, script) {
    const daemon = stopAfterTest(await createFakeDaemon(script));
    await runtime.computers.addComputer(daemon.pairing, [daemon.address]);
    const computer = runtime.computers.findComputer(daemon.pairing.fingerprint);
    await computer.ensureConnected();
    return { daemon, computer };
}

/** A connected runtime with no screen mounted. */
export async function startPairedRuntime(script, serviceOverrides?) {
    const app = await startRuntime(serviceOverrides);
    return { ...app, ...(await addFakeComputer(app.runtime, script)) };
}
