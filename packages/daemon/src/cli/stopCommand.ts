import { setTimeout as delay } from 'node:timers/promises';
import { Command } from 'commander';
import type { ControlClient } from '../control/ControlClient';
import { readProcessStartTime } from '../system/processTree';
import type { CliContext } from './cliContext';
import { SHUTDOWN_TIMEOUT_MS } from './DaemonShutdown';

const EXIT_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS + 5000;
const EXIT_POLL_INTERVAL_MS = 25;

/** Returns once the process has exited, so that `sidedesk stop && sidedesk start` works. */
async function stopDaemon(control: ControlClient): Promise<void> {
    const status = await control.findStatus();
    if (!status) {
        console.log('Sidedesk is not running.');
        return;
    }
    await control.sendRequest('daemon.stop');
    const deadline = performance.now() + EXIT_TIMEOUT_MS;
    while (await readProcessStartTime(status.pid)) {
        if (performance.now() >= deadline) {
            throw new Error(`Sidedesk did not stop. End process ${status.pid} yourself.`);
        }
        await delay(EXIT_POLL_INTERVAL_MS);
    }
    console.log('Sidedesk stopped.');
}

export function createStopCommand({ control }: CliContext): Command {
    return new Command('stop')
        .description('stop Sidedesk and the agents, terminals and dev servers that it started')
        .action(() => stopDaemon(control));
}
