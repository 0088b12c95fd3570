import { type MethodParams, ProtocolError } from '@sidedesk/protocol';
import { describeDirectory, type SharedDirectories } from '../../sharing/SharedDirectories';
import type { DevServerDefinition } from './DevServerStore';
import { readPackageScripts } from './readPackageScripts';

export async function defineScriptDevServer(
    sharedDirectories: SharedDirectories,
    params: MethodParams<'proc.devServer.add'>,
): Promise<DevServerDefinition> {
    const workingDirectory = await sharedDirectories.resolveSharedDirectory(params.workingDirectory);
    const scripts = await readPackageScripts(sharedDirectories, workingDirectory);
    const script = scripts.find(({ name }) => name === params.scriptName);
    if (!script) {
        throw new ProtocolError('not_found', `scriptName "${params.scriptName}" is not in package.json`);
    }
    const { command, program, args } = script;
    const name = describeDirectory(workingDirectory).label;
    return { name, command, workingDirectory, program, args, source: 'device' };
}
