import { existsSync } from 'node:fs';
import { ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { hasSystemErrorCode } from '../../systemErrors';
import type { ProcessReader } from '../platforms/processReader';
import { redactProcessError } from '../redactProcessError';
import { DevServerRun } from './DevServerRun';
import type { DevServerDefinition } from './DevServerStore';
import { findExternalInstance } from './findExternalInstance';

/** Python buffers its output when writing to a pipe, which would delay it until the server exits. */
const DEFAULT_ENVIRONMENT = { PYTHONUNBUFFERED: '1' };

export async function launchDevServer(
    { childProcesses, loginShell, getTime }: DaemonContext,
    reader: ProcessReader,
    definition: DevServerDefinition,
): Promise<DevServerRun> {
    const { program, args, workingDirectory } = definition;
    if (!existsSync(workingDirectory)) {
        throw new ProtocolError('dev_server_directory_missing', `workingDirectory "${workingDirectory}" is missing`);
    }
    const environment = { ...DEFAULT_ENVIRONMENT, ...(await loginShell.getEnvironment()) };
    const externalPid = await findExternalInstance(reader, definition);
    if (externalPid !== undefined) {
        throw new ProtocolError(
            'dev_server_running_externally',
            `The command is already running as PID ${externalPid}`,
        );
    }
    try {
        const child = await childProcesses.startProcess({ command: program, args, workingDirectory, environment });
        return new DevServerRun(child, getTime);
    } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT')) {
            throw new ProtocolError('dev_server_program_missing', `program "${program}" was not found`);
        }
        throw redactProcessError(error, program);
    }
}
