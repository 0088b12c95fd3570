import { MAX_PROCESS_COUNT } from '@sidedesk/protocol';
import { expect, it } from 'vitest';
import { buildProcessList } from './buildProcessList';

const DAEMON_PID = 5;
const DEV_SERVER = { id: 'web', name: 'shop', command: 'npm start', status: { state: 'running', pid: 10 } };

function createProcess(pid, overrides = {}) {
    return { pid, parentPid: 1, groupId: pid, name: 'node', command: 'node', cpuPercent: 0, ports: [], ...overrides };
}

function buildList(processes) {
    return buildProcessList(processes, [DEV_SERVER], DAEMON_PID);
}

it('lists dev servers, then port holders, then the rest by CPU usage', () => {
    const { processes } = buildList([
        createProcess(40),
        createProcess(30, { cpuPercent: 80 }),
        createProcess(20, { ports: [5432] }),
        createProcess(10),
    ]);

    expect(processes.map(({ pid }) => pid)).toEqual([10, 20, 30, 40]);
});

it("totals the usage of a dev server's descendants and orphaned group members", () => {
    const { devServers } = buildList([
        createProcess(10, { cpuPercent: 1 }),
        createProcess(11, { parentPid: 10, cpuPercent: 2, ports: [9229, 9229] }),
        createProcess(12, { groupId: 10, cpuPercent: 4, ports: [3000] }),
        createProcess(20, { cpuPercent: 8, ports: [5432] }),
    ]);

    expect(devServers).toMatchObject([{ cpuPercent: 7, ports: [3000, 9229] }]);
});

it('protects the daemon and its ancestors, but not its children', () => {
    const { processes } = buildList([
        createProcess(4),
        createProcess(DAEMON_PID, { parentPid: 4 }),
        createProcess(6, { parentPid: DAEMON_PID }),
    ]);

    expect(processes.filter(({ isProtected }) => isProtected).map(({ pid }) => pid)).toEqual([4, DAEMON_PID]);
});

it('truncates a very long command', () => {
    const { processes } = buildList([createProcess(20, { command: 'x'.repeat(100_000) })]);

    expect(processes[0].command).toMatch(/^x{399}…$/);
});

it('keeps port holders when it truncates the list', () => {
    const idleProcesses = Array.from({ length: MAX_PROCESS_COUNT }, (_, index) => createProcess(100 + index));

    const { processes, isTruncated } = buildList([...idleProcesses, createProcess(9000, { ports: [80] })]);

    expect(isTruncated).toBe(true);
    expect(processes).toHaveLength(MAX_PROCESS_COUNT);
    expect(processes[0].pid).toBe(9000);
});

it('searches the processes that the limit would omit', () => {
    const idleProcesses = Array.from({ length: MAX_PROCESS_COUNT }, (_, index) => createProcess(100 + index));
    const allProcesses = [...idleProcesses, createProcess(9000, { name: 'zsh' })];

    const { processes } = buildProcessList(allProcesses, [], DAEMON_PID, 'zsh');

    expect(processes).toMatchObject([{ pid: 9000 }]);
});
