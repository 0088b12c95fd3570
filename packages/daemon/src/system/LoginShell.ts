import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { hasErrorCode, ProtocolError } from '@sidedesk/protocol';
import type { Logger } from 'pino';
import { signalProcess } from './processTree';

// The script and its interpreter are passed as variables, so the command needs no shell-specific quoting.
const PROBE_COMMAND = '"$SIDEDESK_PROBE_NODE" -e "$SIDEDESK_PROBE_SCRIPT"';
const PROBE_SCRIPT = `
    const { SIDEDESK_PROBE_NODE, SIDEDESK_PROBE_SCRIPT, SIDEDESK_PROBE_MARKER, ...environment } = process.env;
    process.stdout.write(SIDEDESK_PROBE_MARKER + JSON.stringify(environment) + SIDEDESK_PROBE_MARKER);
`;

export interface ShellStatus {
    path: string;
    /** After `failed`, programs get the daemon's own environment. */
    state: 'ready' | 'timeout' | 'failed';
}

/** The user's shell, and the environment that its startup files produce. */
export class LoginShell {
    readonly path: string;
    private environmentPromise?: Promise<NodeJS.ProcessEnv>;
    private stopProbe?: () => void;

    constructor(
        private readonly daemonEnvironment: NodeJS.ProcessEnv,
        private readonly probeTimeoutMs: number,
        private readonly logger: Logger,
    ) {
        this.path = daemonEnvironment.SHELL ?? userInfo().shell ?? 'powershell.exe';
    }

    /** Rejects with `shell_timeout`. A timeout is not cached, so the next call probes again. */
    getEnvironment(): Promise<NodeJS.ProcessEnv> {
        if (process.platform === 'win32') {
            return Promise.resolve(this.daemonEnvironment);
        }
        this.environmentPromise ??= this.probeEnvironment().catch((error: unknown) => {
            this.environmentPromise = undefined;
            throw error;
        });
        return this.environmentPromise;
    }

    async getStatus(): Promise<ShellStatus> {
        const { path } = this;
        try {
            const isProbed = (await this.getEnvironment()) !== this.daemonEnvironment;
            return { path, state: isProbed || process.platform === 'win32' ? 'ready' : 'failed' };
        } catch (error) {
            return { path, state: hasErrorCode(error, 'shell_timeout') ? 'timeout' : 'failed' };
        }
    }

    preloadEnvironment(): void {
        this.getEnvironment().catch((error: unknown) =>
            this.logger.warn({ err: error, shell: this.path }, 'The login shell did not start'),
        );
    }

    stop(): void {
        this.stopProbe?.();
    }

    private probeEnvironment(): Promise<NodeJS.ProcessEnv> {
        const marker = randomUUID();
        const shell = spawn(this.path, ['-i', '-l', '-c', PROBE_COMMAND], {
            detached: true,
            stdio: ['ignore', 'pipe', 'ignore'],
            cwd: this.daemonEnvironment.HOME,
            env: {
                ...this.daemonEnvironment,
                SHELL: this.path,
                SIDEDESK_PROBE_NODE: process.execPath,
                SIDEDESK_PROBE_SCRIPT: PROBE_SCRIPT,
                SIDEDESK_PROBE_MARKER: marker,
            },
        });
        const killShell = (): void => {
            if (shell.pid && shell.exitCode === null && shell.signalCode === null) {
                signalProcess(-shell.pid, 'SIGKILL');
            }
        };
        this.stopProbe = killShell;

        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => {
                reject(new ProtocolError('shell_timeout', `${this.path} did not start in ${this.probeTimeoutMs} ms`));
                killShell();
            }, this.probeTimeoutMs);
            const handleMissingOutput = (): void => {
                clearTimeout(timer);
                this.logger.warn({ shell: this.path }, 'The login shell printed no environment');
                resolve(this.daemonEnvironment);
            };
            shell.on('error', handleMissingOutput).on('close', handleMissingOutput);

            let output = '';
            shell.stdout.setEncoding('utf8').on('data', (text: string) => {
                output += text;
                const [, environmentJson, trailingOutput] = output.split(marker);
                // A background process of a startup file can hold the pipe open, so `close` is not awaited.
                if (environmentJson && trailingOutput !== undefined) {
                    clearTimeout(timer);
                    shell.off('close', handleMissingOutput).stdout.destroy();
                    resolve(JSON.parse(environmentJson) as NodeJS.ProcessEnv);
                }
            });
        });
    }
}
