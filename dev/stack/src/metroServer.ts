import { spawn } from 'node:child_process';
import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { terminateProcessTree } from '@sidedesk/daemon/system/processTree';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

const READINESS_POLL_INTERVAL_MS = 300;

export interface MetroOptions {
    projectDirectory: string;
    port: number;
    expoArguments: string[];
    environment: NodeJS.ProcessEnv;
    logPath: string;
}

export interface MetroServer {
    url: string;
    /** Resolves with the body of `path` once Metro serves it. Rejects if Metro exits first. */
    fetchWhenReady: (path: string) => Promise<string>;
    stop: () => Promise<void>;
}

export function startMetro({ projectDirectory, port, expoArguments, environment, logPath }: MetroOptions): MetroServer {
    const url = `http://localhost:${port}`;
    const logDescriptor = openSync(logPath, 'w');
    const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port), ...expoArguments], {
        cwd: projectDirectory,
        env: { ...EXPO_ENVIRONMENT, ...environment },
        stdio: ['ignore', logDescriptor, logDescriptor],
    });
    const isRunning = (): boolean => metro.exitCode === null && metro.signalCode === null;
    return {
        url,
        fetchWhenReady: async (path) => {
            while (isRunning()) {
                const response = await fetch(url + path).catch(() => undefined);
                if (response) {
                    return response.text();
                }
                await delay(READINESS_POLL_INTERVAL_MS);
            }
            throw new Error(`Metro on port ${port} exited. See ${logPath}.`);
        },
        stop: async () => {
            if (metro.pid && isRunning()) {
                await terminateProcessTree(metro.pid, { isOwnGroup: false });
            }
        },
    };
}
