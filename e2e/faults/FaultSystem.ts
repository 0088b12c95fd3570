import { execFileSync } from 'node:child_process';
import { signalProcess } from '@sidedesk/daemon/system/processTree';
import { FAKE_AGENT_ID } from '@sidedesk/fakes/agent/createFakeAgent';
import { FAKE_AGENT_ARGUMENTS } from '@sidedesk/fakes/agent/fakeAgentCommand';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { addCleanup, stopAfterTest } from '@sidedesk/harness/cleanups';
import { startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { waitForStatus } from '@sidedesk/harness/testClient';
import { signInSubscriber, startTestServer } from '@sidedesk/harness/testServer';
import { startFaultClient } from './FaultClient';

/** Every connection of a run comes from one address. */
const SERVER_LIMITS = { maxRequestsPerMinute: 100_000, maxRegistrationsPerMinute: 100_000 };
const RETRIED_ERROR_CODES = ['unreachable', 'outcome_unknown'];

/** A daemon process with the fake agent, a relay and two clients, and a record of the clients' mutations. */
export class FaultSystem {
    /** Each has a `result` once it is acknowledged, or an `error` once it is refused. */
    readonly mutations = [];
    killCount = 0;

    constructor(
        public daemon,
        readonly daemonLink,
        readonly clients,
    ) {}

    /** Never rejects. Repeats the mutation after a connection error, as a user who taps Retry does. */
    async sendMutation(client, name, params) {
        const mutation = { client, name, params, sentAt: performance.now(), hadUnknownOutcome: false };
        this.mutations.push(mutation);
        while (!mutation.result && !mutation.error) {
            await waitForStatus(client.connection, 'connected');
            try {
                mutation.result = await client.connection.sendRequest(name, params);
            } catch (error) {
                mutation.hadUnknownOutcome ||= error.code === 'outcome_unknown';
                mutation.error = RETRIED_ERROR_CODES.includes(error.code) ? undefined : error;
            }
        }
        mutation.settledAt = performance.now();
    }

    async killAndRestartDaemon() {
        const { cli, home, address } = this.daemon;
        cli.child.kill('SIGKILL');
        await cli.exited;
        this.killCount += 1;
        this.daemon = await startDaemonProcess(home, address.port);
    }

    listAgentProcesses() {
        return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8', maxBuffer: Infinity })
            .split('\n')
            .filter((line) => line.endsWith(this.daemon.home.homeDirectory))
            .map((line) => line.trim().split(/\s+/, 2).map(Number))
            .map(([pid, parentPid]) => ({ pid, parentPid }));
    }
}

export async function startFaultSystem() {
    const [server, daemon] = await Promise.all([startTestServer({ limits: SERVER_LIMITS }), startDaemonProcess()]);
    // The last argument identifies this run's agents in the process list.
    const args = [...FAKE_AGENT_ARGUMENTS, daemon.home.homeDirectory];
    const registration = { name: FAKE_AGENT_ID, command: process.execPath, args, speaksAcp: true };
    await daemon.control.sendRequest('agents.add', registration);

    const daemonLink = stopAfterTest(await createFakeLink(server.port));
    const services = { daemon, daemonLink, server, sessionToken: await signInSubscriber(server) };
    const clients = [await startFaultClient('Phone', services), await startFaultClient('Tablet', services)];
    const system = new FaultSystem(daemon, daemonLink, clients);
    addCleanup(() => system.listAgentProcesses().forEach(({ pid }) => signalProcess(pid, 'SIGKILL')));
    return system;
}
