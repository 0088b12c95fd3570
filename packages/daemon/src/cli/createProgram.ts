import { Command } from 'commander';
import { DAEMON_VERSION } from '../version';
import { createAgentsCommand } from './agentsCommand';
import { createCiCommand } from './ciCommand';
import { createCliContext } from './cliContext';
import { createDevicesCommand } from './devicesCommand';
import { createDevServersCommand } from './devServersCommand';
import { createHooksCommand } from './hooksCommand';
import { createLogsCommand } from './logsCommand';
import { createPairCommand } from './pairCommand';
import { createShareCommand } from './shareCommand';
import { createStartCommand } from './startCommand';
import { createStatusCommand } from './statusCommand';
import { createStopCommand } from './stopCommand';

export function createProgram(environment: NodeJS.ProcessEnv): Command {
    const context = createCliContext(environment);
    return new Command('sidedesk')
        .description('Use the coding agents and developer tools on this computer from your phone.')
        .version(DAEMON_VERSION)
        .addCommand(createStartCommand(context))
        .addCommand(createStopCommand(context))
        .addCommand(createStatusCommand(context))
        .addCommand(createLogsCommand(context))
        .addCommand(createPairCommand(context))
        .addCommand(createDevicesCommand(context))
        .addCommand(createShareCommand(context))
        .addCommand(createAgentsCommand(context))
        .addCommand(createHooksCommand(context))
        .addCommand(createDevServersCommand(context))
        .addCommand(createCiCommand(context));
}
