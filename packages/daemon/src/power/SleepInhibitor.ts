import { type ChildProcess, spawn } from 'node:child_process';
import type { Logger } from 'pino';
import type { InhibitorCommand } from './inhibitorCommands';

export interface PowerOptions {
    /** Omitted when the computer may sleep while an agent works. */
    inhibitorCommands?: InhibitorCommand[];
}

export type SleepInhibitorState = 'off' | 'idle' | 'inhibiting' | 'failed';

/** Holds at most one process that keeps the computer awake. */
export class SleepInhibitor {
    private child?: ChildProcess;
    private isRequested = false;
    private hasFailed = false;

    constructor(
        private readonly commands: InhibitorCommand[],
        private readonly environment: NodeJS.ProcessEnv,
        private readonly logger: Logger,
    ) {}

    /** `failed` lasts until the next attempt. */
    getState(): SleepInhibitorState {
        if (this.commands.length === 0) {
            return 'off';
        }
        if (this.hasFailed) {
            return 'failed';
        }
        return this.child ? 'inhibiting' : 'idle';
    }

    inhibitSleep(): void {
        if (!this.isRequested && this.commands.length > 0) {
            this.isRequested = true;
            this.hasFailed = false;
            this.startFirstWorkingCommand(this.commands);
        }
    }

    allowSleep(): void {
        this.isRequested = false;
        this.child?.stdin?.destroy();
        this.child = undefined;
    }

    private startFirstWorkingCommand([command, ...remainingCommands]: InhibitorCommand[]): void {
        if (!command) {
            this.child = undefined;
            this.hasFailed = true;
            this.logger.warn('Sleep cannot be inhibited');
            return;
        }
        const [program, ...args] = command;
        const child = spawn(program, args, {
            env: this.environment,
            stdio: ['pipe', 'ignore', 'ignore'],
            windowsHide: true,
        });
        this.child = child;
        const handleEnd = (): void => {
            if (this.child === child) {
                this.startFirstWorkingCommand(remainingCommands);
            }
        };
        child.on('error', handleEnd).on('exit', handleEnd);
    }
}
