import { addCleanup } from '@sidedesk/harness/cleanups';
import { startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { connectClient, createClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { LISTENER_SOURCE, startNodeProcess } from '@sidedesk/harness/testProcesses';
import { expect, it } from 'vitest';
import { readProcessStartTime, signalProcess } from '../system/processTree';

const SIGTERM_IGNORING_SOURCE = `process.on('SIGTERM', () => {}); ${LISTENER_SOURCE}`;

async function findProcess(client, pid) {
    const { processes } = await client.sendRequest('proc.list', {});
    return processes.find((processInfo) => processInfo.pid === pid);
}

async function startListedProcess(source) {
    const { daemon, client } = await startPairedDaemon();
    const { pid, firstOutput } = await startNodeProcess(daemon.home, 'café.cjs', source);
    return { client, firstOutput, processInfo: await findProcess(client, pid) };
}

function requestStop(client, { pid, startTime }, isForced = false) {
    return client.sendRequest('proc.stop', { pid, startTime, isForced });
}

it('lists a process with its command and port', async () => {
    const { processInfo, firstOutput } = await startListedProcess(LISTENER_SOURCE);

    expect(processInfo).toMatchObject({ command: `${process.execPath} café.cjs`, ports: [Number(firstOutput)] });
});

it('reports the CPU usage of a busy process in the first list', async () => {
    const { processInfo } = await startListedProcess("process.stdout.write('ready', () => { for (;;); })");

    expect(processInfo.cpuPercent).toBeGreaterThan(0);
});

it('stops a process', async () => {
    const { client, processInfo } = await startListedProcess(LISTENER_SOURCE);

    await requestStop(client, processInfo);

    await expect.poll(() => findProcess(client, processInfo.pid)).toBeUndefined();
});

it('leaves the children of a stopped process running', async () => {
    const source = "console.log(String(require('node:child_process').spawn('sleep', ['120']).pid))";
    const { client, processInfo, firstOutput } = await startListedProcess(source);
    const childPid = Number.parseInt(firstOutput, 10);
    addCleanup(() => signalProcess(childPid, 'SIGKILL'));

    await requestStop(client, processInfo);

    expect(await readProcessStartTime(childPid)).toBeDefined();
});

it('refuses a PID whose start time differs', async () => {
    const { client, processInfo } = await startListedProcess(LISTENER_SOURCE);

    const response = requestStop(client, { pid: processInfo.pid, startTime: '1' });

    await expect(response).rejects.toMatchObject({ code: 'process_changed' });
    expect(await readProcessStartTime(processInfo.pid)).toBeDefined();
});

it('reports a process that ignores SIGTERM as still running', async () => {
    const { client, processInfo } = await startListedProcess(SIGTERM_IGNORING_SOURCE);

    expect(await requestStop(client, processInfo)).toEqual({ hasExited: false });
});

it('kills a process that ignores SIGTERM when forced', async () => {
    const { client, processInfo } = await startListedProcess(SIGTERM_IGNORING_SOURCE);

    expect(await requestStop(client, processInfo, true)).toEqual({ hasExited: true });
});

it('refuses to stop the daemon', async () => {
    const daemon = await startDaemonProcess();
    const client = await connectClient(createClient((await completePairing(daemon)).keys, daemon.address));

    const response = requestStop(client, await findProcess(client, daemon.cli.child.pid));

    await expect(response).rejects.toMatchObject({ code: 'process_protected' });
});
