import type { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { getErrorMessage } from '@sidedesk/protocol';
import { SAMPLE_REPOSITORY_DIRECTORY } from './stackLayout';

/** Saves the sample repository's server and starts it. The rest of the stack works even if it cannot start. */
export async function addSampleDevServer(control: ControlClient): Promise<void> {
    const { id } = await control.sendRequest('devServers.add', {
        command: 'npm run dev',
        workingDirectory: SAMPLE_REPOSITORY_DIRECTORY,
    });
    await control
        .sendRequest('devServers.restart', { devServerId: id })
        .catch((error: unknown) => console.warn(`The sample dev server did not start: ${getErrorMessage(error)}`));
}
