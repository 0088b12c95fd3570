import { randomUUID } from 'node:crypto';
import type { Answer } from '@sidedesk/protocol';
import type { AgentDriver, DriverOptions } from '../agentDriver';
import { classifyFailure } from '../classifyFailure';
import { readJsonLines } from '../readJsonLines';
import {
    type ClaudeContentBlock,
    type ClaudeOutput,
    type ClaudeOutputOfType,
    claudeOutputSchema,
    type ClaudePermissionRequest,
} from './claudeMessages';
import { createPermissionDecision, listPermissionOptions } from './claudePermissions';
import { describeRequestedAction, describeToolUse } from './claudeTools';

/** Drives Claude Code over its stream-json protocol. */
export class ClaudeDriver implements AgentDriver {
    private readonly permissionRequests = new Map<string, ClaudePermissionRequest>();
    private isTurnRunning = false;
    private streamedMessageId?: string;
    private quotaResetsAt?: number;

    constructor(private readonly options: DriverOptions) {
        readJsonLines(options.stdout, claudeOutputSchema, options.logger, (output) => this.handleOutput(output));
        this.sendControlRequest({ subtype: 'initialize' });
    }

    sendPrompt(text: string): void {
        this.isTurnRunning = true;
        this.writeLine({ type: 'user', message: { role: 'user', content: text }, parent_tool_use_id: null });
    }

    answerQuestion(requestId: string, answer: Answer): void {
        const request = this.permissionRequests.get(requestId);
        if (!request) {
            return;
        }
        this.permissionRequests.delete(requestId);
        if (answer.type === 'text') {
            // Sent before the denial, the text reaches the model in this turn and as the user's own message.
            this.sendPrompt(answer.text);
        }
        const response = createPermissionDecision(request, answer);
        this.writeLine({ type: 'control_response', response: { subtype: 'success', request_id: requestId, response } });
    }

    interruptTurn(): void {
        this.sendControlRequest({ subtype: 'interrupt' });
    }

    private handleOutput(output: ClaudeOutput): void {
        switch (output.type) {
            case 'system':
                if (output.subtype === 'init' && !this.isTurnRunning) {
                    this.isTurnRunning = true;
                    this.options.emitEvent({ type: 'autonomousTurnStarted' });
                }
                break;
            case 'stream_event':
                this.handleStreamEvent(output);
                break;
            case 'assistant':
                this.handleAssistantMessage(output);
                break;
            case 'user':
                output.message.content.forEach((block) => this.handleToolBlock(block));
                break;
            case 'rate_limit_event': {
                const { status, resetsAt } = output.rate_limit_info;
                this.quotaResetsAt = status === 'rejected' && resetsAt ? resetsAt * 1000 : undefined;
                break;
            }
            case 'result':
                this.handleResult(output);
                break;
            case 'control_request':
                this.handleControlRequest(output);
                break;
            case 'control_cancel_request':
                this.permissionRequests.delete(output.request_id);
                this.options.emitEvent({ type: 'questionWithdrawn', requestId: output.request_id });
                break;
            case 'control_response':
                break;
        }
    }

    private handleStreamEvent({ event, session_id, parent_tool_use_id }: ClaudeOutputOfType<'stream_event'>): void {
        if (parent_tool_use_id) {
            return;
        }
        if (event.type === 'message_start') {
            this.streamedMessageId = event.message?.id;
            // The id is known earlier, but `--resume` fails until the conversation has been saved.
            this.options.emitEvent({ type: 'conversationStarted', conversationId: session_id });
            this.options.emitEvent({ type: 'inputConfirmed' });
        } else if (event.delta?.text) {
            this.options.emitEvent({ type: 'text', text: event.delta.text });
        }
    }

    private handleAssistantMessage({ message, error, parent_tool_use_id }: ClaudeOutputOfType<'assistant'>): void {
        // The text of an API error is repeated in the turn's `result`.
        const hasNewText = message.id !== this.streamedMessageId && !error && !parent_tool_use_id;
        for (const block of message.content) {
            if (block.type === 'text' && hasNewText) {
                this.options.emitEvent({ type: 'text', text: block.text });
            }
            this.handleToolBlock(block);
        }
    }

    private handleToolBlock(block: ClaudeContentBlock): void {
        if (block.type === 'tool_use') {
            this.options.emitEvent({
                type: 'tool',
                toolCallId: block.id,
                changes: describeToolUse(block.name, block.input),
            });
        } else if (block.type === 'tool_result') {
            const { content } = block;
            const output = typeof content === 'string' ? content : content.map(({ text }) => text ?? '').join('\n');
            const status = block.is_error ? 'failed' : 'completed';
            this.options.emitEvent({ type: 'tool', toolCallId: block.tool_use_id, changes: { output, status } });
        }
    }

    private handleResult(result: ClaudeOutputOfType<'result'>): void {
        this.isTurnRunning = false;
        const wasInterrupted = result.terminal_reason?.startsWith('aborted');
        if (!result.is_error || wasInterrupted) {
            this.options.emitEvent({ type: 'turnEnded' });
            return;
        }
        const failure = classifyFailure(result.result ?? result.errors?.join('\n') ?? '', 'other');
        const resetsAt = failure.cause === 'quota' ? this.quotaResetsAt : undefined;
        this.options.emitEvent({ type: 'turnFailed', failure: { ...failure, resetsAt } });
    }

    private handleControlRequest({ request, request_id: requestId }: ClaudeOutputOfType<'control_request'>): void {
        if (request.subtype !== 'can_use_tool') {
            // Claude Code would wait indefinitely for a reply.
            const response = { subtype: 'error', request_id: requestId, error: 'Unsupported control request' };
            this.writeLine({ type: 'control_response', response });
            return;
        }
        this.permissionRequests.set(requestId, request);
        const action = describeRequestedAction(request.tool_name, request.input);
        this.options.emitEvent({ type: 'question', requestId, action, options: listPermissionOptions(request) });
    }

    private sendControlRequest(request: object): void {
        this.writeLine({ type: 'control_request', request_id: randomUUID(), request });
    }

    private writeLine(message: object): void {
        this.options.stdin.write(`${JSON.stringify(message)}\n`);
    }
}
