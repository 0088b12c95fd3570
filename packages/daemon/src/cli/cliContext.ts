import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { ControlClient } from '../control/ControlClient';
import { RotatingLog } from '../logging/RotatingLog';

export interface CliContext {
    environment: NodeJS.ProcessEnv;
    stateDirectory: string;
    control: ControlClient;
    log: RotatingLog;
    /** Resolves a path that the user typed, with `~`, from the directory in which they ran the command. */
    resolveUserPath: (path: string) => string;
}

export function createCliContext(environment: NodeJS.ProcessEnv): CliContext {
    // `npm run` changes to the package's directory and leaves the caller's in INIT_CWD.
    const callerDirectory = environment.INIT_CWD ?? process.cwd();
    const resolveUserPath = (path: string): string =>
        resolve(
            callerDirectory,
            path.replace(/^~(?=$|[\\/])/, () => homedir()),
        );
    const stateDirectory = resolveUserPath(environment.SIDEDESK_HOME || join('~', '.sidedesk'));
    return {
        environment,
        stateDirectory,
        control: new ControlClient(stateDirectory),
        log: new RotatingLog(stateDirectory),
        resolveUserPath,
    };
}
