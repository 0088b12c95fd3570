import { randomUUID } from 'node:crypto';
import { Readable, Writable } from 'node:stream';
import * as acp from '@agentclientprotocol/sdk';
import { type Answer, getErrorMessage } from '@sidedesk/protocol';
import type { AgentDriver, DriverOptions } from '../agentDriver';
import { classifyFailure } from '../classifyFailure';
import { formatToolInput } from '../formatToolInput';
import { convertPermissionOption, describeRequestedAction, describeToolChanges } from './acpToolCalls';

const AUTHENTICATION_REQUIRED_CODE = -32000;
const EXIT_REPORT_TIMEOUT_MS = 3000;

/** Drives an agent over the Agent Client Protocol. */
export class AcpDriver implements AgentDriver {
    private readonly connection: acp.ClientConnection;
    private readonly permissionResolvers = new Map<string, (outcome: acp.RequestPermissionOutcome) => void>();
    /** Undefined until the session is open, which also excludes the history that `session/load` replays. */
    private sessionId?: string;
    /** The text that the running turn has yet to send. */
    private nextPrompt?: string;
    private isPromptConfirmed = true;

    constructor(private readonly options: DriverOptions) {
        this.connection = acp
            .client({ name: 'sidedesk' })
            .onRequest('session/request_permission', ({ params }) => this.handlePermissionRequest(params))
            .onNotification('session/update', ({ params }) => this.handleUpdate(params))
            .connect(acp.ndJsonStream(Writable.toWeb(options.stdin), Readable.toWeb(options.stdout)));
    }

    sendPrompt(text: string): void {
        this.nextPrompt = text;
        this.runTurn().then(
            () => this.options.emitEvent({ type: 'turnEnded' }),
            (error: unknown) => this.handleTurnError(error),
        );
    }

    answerQuestion(requestId: string, answer: Answer): void {
        if (answer.type === 'text') {
            // A permission reply carries no text, so the prompt is cancelled and the text is sent as the next one.
            this.cancelPrompt();
            this.nextPrompt = answer.text;
            return;
        }
        this.permissionResolvers.get(requestId)?.({ outcome: 'selected', optionId: answer.optionId });
        this.permissionResolvers.delete(requestId);
    }

    interruptTurn(): void {
        this.nextPrompt = undefined;
        this.cancelPrompt();
    }

    private async runTurn(): Promise<void> {
        const sessionId = (this.sessionId ??= await this.openSession());
        while (this.nextPrompt !== undefined) {
            const text = this.nextPrompt;
            this.nextPrompt = undefined;
            this.isPromptConfirmed = false;
            await this.connection.agent.request('session/prompt', { sessionId, prompt: [{ type: 'text', text }] });
        }
    }

    private async openSession(): Promise<string> {
        const { agent } = this.connection;
        const { conversationId, workingDirectory } = this.options;
        const { agentCapabilities } = await agent.request('initialize', {
            protocolVersion: acp.PROTOCOL_VERSION,
            clientCapabilities: {},
        });
        const sessionParams: acp.NewSessionRequest = { cwd: workingDirectory, mcpServers: [] };
        if (conversationId && agentCapabilities?.loadSession) {
            await agent.request('session/load', { ...sessionParams, sessionId: conversationId });
            return conversationId;
        }
        return (await agent.request('session/new', sessionParams)).sessionId;
    }

    private cancelPrompt(): void {
        if (this.sessionId) {
            this.connection.agent
                .notify('session/cancel', { sessionId: this.sessionId })
                .catch((error: unknown) => this.handleTurnError(error));
        }
        for (const [requestId, resolveOutcome] of this.permissionResolvers) {
            resolveOutcome({ outcome: 'cancelled' });
            this.options.emitEvent({ type: 'questionWithdrawn', requestId });
        }
        this.permissionResolvers.clear();
    }

    private handleUpdate({ sessionId, update }: acp.SessionNotification): void {
        if (sessionId !== this.sessionId) {
            return;
        }
        if (update.sessionUpdate === 'agent_message_chunk' && update.content.type === 'text') {
            this.confirmInput(sessionId);
            this.options.emitEvent({ type: 'text', text: update.content.text });
        } else if (update.sessionUpdate === 'tool_call' || update.sessionUpdate === 'tool_call_update') {
            this.confirmInput(sessionId);
            this.options.emitEvent({
                type: 'tool',
                toolCallId: update.toolCallId,
                changes: describeToolChanges(update),
            });
        }
    }

    private handlePermissionRequest(request: acp.RequestPermissionRequest): Promise<acp.RequestPermissionResponse> {
        const { sessionId, toolCall } = request;
        const requestId = randomUUID();
        return new Promise((resolve) => {
            this.permissionResolvers.set(requestId, (outcome) => resolve({ outcome }));
            this.confirmInput(sessionId);
            this.options.emitEvent({
                type: 'tool',
                toolCallId: toolCall.toolCallId,
                changes: describeToolChanges(toolCall),
            });
            const options = request.options.map(convertPermissionOption);
            this.options.emitEvent({ type: 'question', requestId, action: describeRequestedAction(toolCall), options });
        });
    }

    /** ACP does not acknowledge a prompt. Output shows that the agent has it, and has a conversation to resume. */
    private confirmInput(sessionId: string): void {
        if (!this.isPromptConfirmed) {
            this.isPromptConfirmed = true;
            this.options.emitEvent({ type: 'conversationStarted', conversationId: sessionId });
            this.options.emitEvent({ type: 'inputConfirmed' });
        }
    }

    private handleTurnError(error: unknown): void {
        if (error instanceof acp.RequestError) {
            const defaultCause = error.code === AUTHENTICATION_REQUIRED_CODE ? 'signed_out' : 'other';
            const failure = classifyFailure(formatToolInput(error.message, error.data), defaultCause);
            this.options.emitEvent({ type: 'turnFailed', failure });
            return;
        }
        // A lost connection usually means that the process is exiting, and its stderr then explains more.
        const failure = classifyFailure(getErrorMessage(error), 'crashed');
        setTimeout(() => this.options.emitEvent({ type: 'turnFailed', failure }), EXIT_REPORT_TIMEOUT_MS).unref();
    }
}
