import { randomUUID } from 'node:crypto';
import { type Answer, ProtocolError } from '@sidedesk/protocol';
import type { AgentDriver } from '../agentDriver';
import type { AttachmentOptions } from '../conversationSource';
import type { History } from '../history';
import type { ClaudePermissionRequest } from './claudeMessages';
import { createPermissionDecision, describeQuestion } from './claudePermissions';
import type { ClaudeProcess } from './ClaudeProcesses';

const POLL_INTERVAL_MS = 500;
/** How long the process record may lag behind the hook. */
const STATUS_DELAY_MS = 5000;

interface TerminalDriverOptions extends AttachmentOptions {
    readHistory: (cursor: number) => Promise<Required<History>>;
    findProcess: () => Promise<ClaudeProcess | undefined>;
}

interface PendingHook {
    request: ClaudePermissionRequest;
    receivedAt: number;
    /** The `statusUpdatedAt` of the dialog that belongs to this hook. */
    dialogOpenedAt?: number;
    resolveDecision: (decision?: object) => void;
}

function refuseInput(): never {
    throw new ProtocolError('session_open_on_computer', 'Claude Code takes no input while it runs in a terminal');
}

/** Follows a Claude Code that runs in the user's terminal, and answers it through its PermissionRequest hook. */
export class ClaudeTerminalDriver implements AgentDriver {
    readonly sendPrompt = refuseInput;
    readonly changeSettings = refuseInput;
    readonly interruptTurn = refuseInput;
    private readonly hooks = new Map<string, PendingHook>();
    private historyCursor: number;
    private isTurnRunning = false;
    private isStopped = false;

    constructor(private readonly options: TerminalDriverOptions) {
        this.historyCursor = options.historyCursor;
        void this.pollUntilStopped();
    }

    /** Resolves without a decision when the user answers in the terminal first. */
    requestDecision(request: ClaudePermissionRequest, signal: AbortSignal): Promise<object | undefined> {
        signal.throwIfAborted();
        const requestId = randomUUID();
        // Dismissing the dialog ends the hook's process.
        signal.addEventListener('abort', () => this.releaseHook(requestId));
        return new Promise((resolveDecision) => {
            this.hooks.set(requestId, { request, receivedAt: performance.now(), resolveDecision });
            this.publishTurnState(true);
            this.options.emitEvent({ type: 'question', requestId, ...describeQuestion(request) });
        });
    }

    answerQuestion(requestId: string, answer: Answer): void {
        const hook = this.hooks.get(requestId);
        this.hooks.delete(requestId);
        hook?.resolveDecision(createPermissionDecision(hook.request, answer));
    }

    stop(): void {
        this.isStopped = true;
        this.hooks.forEach((hook) => hook.resolveDecision());
        this.hooks.clear();
    }

    private async pollUntilStopped(): Promise<void> {
        if (!this.isStopped) {
            await this.pollProcess().catch((error: unknown) =>
                this.options.logger.debug({ err: error }, 'Cannot follow a conversation'),
            );
            setTimeout(() => void this.pollUntilStopped(), POLL_INTERVAL_MS).unref();
        }
    }

    private async pollProcess(): Promise<void> {
        // A hook that arrives during the reads below is newer than the status that they return.
        const hooks = [...this.hooks];
        const claudeProcess = await this.options.findProcess();
        const history = await this.options.readHistory(this.historyCursor);
        this.historyCursor = history.cursor;
        this.options.emitEvent({ type: 'history', history });
        if (claudeProcess) {
            hooks.forEach(([requestId, hook]) => this.releaseHookOfClosedDialog(requestId, hook, claudeProcess));
            this.publishTurnState(claudeProcess.status !== 'idle' || this.hooks.size > 0);
        }
    }

    /** Approving in the terminal leaves the hook running, so only the status shows that its dialog has closed. */
    private releaseHookOfClosedDialog(
        requestId: string,
        hook: PendingHook,
        { status, statusUpdatedAt }: ClaudeProcess,
    ): void {
        if (status === 'waiting') {
            hook.dialogOpenedAt ??= statusUpdatedAt;
        }
        const isDialogClosed =
            hook.dialogOpenedAt === undefined
                ? performance.now() - hook.receivedAt > STATUS_DELAY_MS
                : hook.dialogOpenedAt !== statusUpdatedAt;
        if (isDialogClosed) {
            this.releaseHook(requestId);
        }
    }

    private releaseHook(requestId: string): void {
        this.hooks.get(requestId)?.resolveDecision();
        if (this.hooks.delete(requestId)) {
            this.options.emitEvent({ type: 'questionAnsweredOnComputer', requestId });
        }
    }

    private publishTurnState(isTurnRunning: boolean): void {
        if (isTurnRunning !== this.isTurnRunning) {
            this.isTurnRunning = isTurnRunning;
            this.options.emitEvent(isTurnRunning ? { type: 'turnStarted', startedBy: 'user' } : { type: 'turnEnded' });
        }
    }
}
