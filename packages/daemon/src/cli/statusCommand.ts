import { homedir } from 'node:os';
import { DEFAULT_DAEMON_PORT, parsePort } from '@sidedesk/protocol';
import { Command } from 'commander';
import pino from 'pino';
import type { DaemonStatus } from '../control/statusControlHandlers';
import { DEFAULT_LIMITS } from '../daemonLimits';
import { checkBuiltInAgents, describeAgents, describeShell } from '../diagnostics/agentFindings';
import {
    checkLastExit,
    checkServiceFile,
    checkStateDirectory,
    describeSleepInhibitor,
} from '../diagnostics/computerFindings';
import type { Finding } from '../diagnostics/finding';
import { checkPort, describeDiscovery, describeListener, describeRelay } from '../diagnostics/networkFindings';
import { describeDevices, describeSharedDirectories } from '../diagnostics/setupFindings';
import { LoginShell } from '../system/LoginShell';
import { removeNpmVariables } from '../system/removeNpmVariables';
import type { CliContext } from './cliContext';

const LABEL_WIDTH = 18;

interface StatusOptions {
    host?: string;
    port: number;
}

/** Each row is printed as soon as it is known, because the shell's can take many seconds. */
function printFinding(label: string, { summary, remedy }: Finding): void {
    console.log(`${remedy ? '!' : '✓'} ${label}`.padEnd(LABEL_WIDTH) + summary);
    if (remedy) {
        console.log(`${' '.repeat(LABEL_WIDTH)}→ ${remedy}`);
    }
}

function printFileFindings(stateDirectory: string): void {
    printFinding('Data', checkStateDirectory(stateDirectory));
    const serviceFinding = checkServiceFile(homedir());
    if (serviceFinding) {
        printFinding('Start at login', serviceFinding);
    }
}

async function printRunningStatus({ control }: CliContext, status: DaemonStatus): Promise<void> {
    const devices = await control.sendRequest('devices.list');
    printFinding('Sidedesk', { summary: `${status.version}, running as process ${status.pid}` });
    printFinding('Name', { summary: status.computerName });
    printFinding('Fingerprint', { summary: status.fingerprint });
    printFinding('Port', describeListener(status.addresses));
    printFinding('Discovery', describeDiscovery(status.advertiserState, status.addresses));
    status.relays.forEach((relay) => printFinding('Remote access', describeRelay(relay)));
    if (status.relays.length === 0) {
        printFinding('Remote access', { summary: 'off; it is turned on in the app, under Computers' });
    }
    printFinding('Devices', describeDevices(devices));
    printFinding('Shared folders', describeSharedDirectories(await control.sendRequest('share.list')));
    printFileFindings(status.stateDirectory);
    printFinding('Sleep', describeSleepInhibitor(await control.sendRequest('sleep.getState')));

    const shellStatus = await control.sendRequest('shell.getStatus');
    printFinding('Shell', describeShell(shellStatus));
    if (shellStatus.state !== 'timeout') {
        printFinding('Agents', describeAgents(await control.sendRequest('agents.list')));
    }

    // A firewall does not filter connections from this computer, so it cannot be tested here.
    const [address] = status.addresses;
    if (address && !devices.some(({ isConnected }) => isConnected)) {
        console.log(
            `\nIf your phone cannot connect, put it on the same network and allow TCP port ${address.port} in the firewall.`,
        );
    }
}

async function printStoppedStatus(context: CliContext, { port, host }: StatusOptions): Promise<void> {
    printFinding('Sidedesk', checkLastExit(context.log));
    printFinding('Port', await checkPort(port, host));
    printFileFindings(context.stateDirectory);

    const environment = removeNpmVariables(context.environment);
    const loginShell = new LoginShell(environment, DEFAULT_LIMITS.shellProbeTimeoutMs, pino({ enabled: false }));
    // The shell has its own process group, so Ctrl-C does not reach it.
    process.once('SIGINT', () => {
        loginShell.stop();
        process.exit(1);
    });
    const shellStatus = await loginShell.getStatus();
    printFinding('Shell', describeShell(shellStatus));
    if (shellStatus.state !== 'timeout') {
        printFinding('Agents', await checkBuiltInAgents(loginShell));
    }
    console.log('\nDiscovery, remote access and the agents that you added are checked while Sidedesk runs.');
}

export function createStatusCommand(context: CliContext): Command {
    return new Command('status')
        .description('check Sidedesk, the network, your shell and your agents, and say how to fix each problem')
        .option('--port <port>', 'port to check when Sidedesk is not running', parsePort, DEFAULT_DAEMON_PORT)
        .option('--host <address>', 'address to check when Sidedesk is not running')
        .action(async (options: StatusOptions) => {
            const status = await context.control.findStatus();
            if (status) {
                await printRunningStatus(context, status);
            } else {
                await printStoppedStatus(context, options);
                process.exitCode = 1;
            }
        });
}
