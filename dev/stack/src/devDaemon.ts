import { homedir, hostname } from 'node:os';
import { join } from 'node:path';
import { BUILT_IN_AGENTS } from '@sidedesk/daemon/agents/builtInAgents';
import { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { createDaemon, type Daemon } from '@sidedesk/daemon/createDaemon';
import { createLogger } from '@sidedesk/daemon/logging/createLogger';
import { removeNpmVariables } from '@sidedesk/daemon/system/removeNpmVariables';
import { createMdnsAdvertiser } from '@sidedesk/daemon/transport/mdnsAdvertiser';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import pino from 'pino';
import { addSampleChanges } from './sampleChanges';
import { createSampleRepository } from './sampleRepository';
import { DAEMON_STATE_DIRECTORY, DEV_PORTS, DEV_STATE_DIRECTORY, SAMPLE_REPOSITORY_DIRECTORY } from './stackLayout';

/** The real daemon, with the fake agent added and the sample repository shared. */
export async function startDevDaemon(isOnLan: boolean): Promise<Daemon & { control: ControlClient }> {
    const logger = createLogger(pino.destination(join(DEV_STATE_DIRECTORY, 'daemon.log')));
    const daemon = await createDaemon({
        stateDirectory: DAEMON_STATE_DIRECTORY,
        homeDirectory: homedir(),
        computerName: `${hostname()} (dev)`,
        host: isOnLan ? undefined : LOOPBACK_HOST,
        port: DEV_PORTS.daemon,
        environment: removeNpmVariables(process.env),
        agents: [createFakeAgent(), ...BUILT_IN_AGENTS],
        logger,
        getTime: Date.now,
        advertiser: isOnLan ? createMdnsAdvertiser(logger) : undefined,
    });
    const control = new ControlClient(DAEMON_STATE_DIRECTORY);
    createSampleRepository(SAMPLE_REPOSITORY_DIRECTORY);
    addSampleChanges(SAMPLE_REPOSITORY_DIRECTORY);
    await control.sendRequest('share.add', { path: SAMPLE_REPOSITORY_DIRECTORY });
    return { ...daemon, control };
}
