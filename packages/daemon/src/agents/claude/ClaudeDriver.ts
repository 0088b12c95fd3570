import { randomUUID } from 'node:crypto';
import type { Answer, SessionSettings } from '@sidedesk/protocol';
import type { AgentDriver, DriverOptions, EncodedImage, Prompt } from '../agentDriver';
import { classifyFailure } from '../classifyFailure';
import { describeUnknownPrompt } from '../questionOptions';
import { readJsonLines } from '../readJsonLines';
import {
    type ClaudeContentBlock,
    type ClaudeOutput,
    type ClaudeOutputOfType,
    claudeOutputSchema,
    type ClaudePermissionRequest,
    createUserMessage,
    permissionRequestSchema,
} from './claudeMessages';
import { createPermissionDecision, describeQuestion } from './claudePermissions';
import { describeToolBlock } from './claudeTools';

/** Drives Claude Code over its stream-json protocol. */
export class ClaudeDriver implements AgentDriver {
    /** A request of an unknown kind has no entry. */
    private readonly permissionRequests = new Map<string, ClaudePermissionRequest>();
    private isTurnRunning = false;
    private streamedMessageId?: string;
    private quotaResetsAt?: number;

    constructor(private readonly options: DriverOptions) {
        readJsonLines(options.stdout, claudeOutputSchema, options.logger, (output) => this.handleOutput(output));
        this.sendControlRequest({ subtype: 'initialize' });
    }

    sendPrompt(prompt: Prompt): void {
        this.isTurnRunning = true;
        this.writeLine(createUserMessage(prompt));
    }

    answerQuestion(requestId: string, answer: Answer, images: EncodedImage[]): void {
        const request = this.permissionRequests.get(requestId);
        this.permissionRequests.delete(requestId);
        if (answer.type === 'text') {
            // Sent before the denial, the text reaches the model in this turn and as the user's own message.
            this.sendPrompt({ text: answer.text, images });
        }
        const result = request
            ? { subtype: 'success', response: createPermissionDecision(request, answer) }
            : { subtype: 'error', error: 'The user declined this request.' };
        this.writeLine({ type: 'control_response', response: { ...result, request_id: requestId } });
    }

    changeSettings({ modeId, modelId }: SessionSettings): void {
        if (modeId) {
            this.sendControlRequest({ subtype: 'set_permission_mode', mode: modeId });
        }
        if (modelId) {
            this.sendControlRequest({ subtype: 'set_model', model: modelId });
        }
    }

    interruptTurn(): void {
        this.sendControlRequest({ subtype: 'interrupt' });
    }

    private handleOutput(output: ClaudeOutput): void {
        switch (output.type) {
            case 'system':
                this.handleSystemMessage(output);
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
                if (output.response.response) {
                    this.options.emitEvent({ type: 'options', options: output.response.response });
                }
                break;
        }
    }

    private handleSystemMessage({ subtype, session_id, permissionMode }: ClaudeOutputOfType<'system'>): void {
        if (permissionMode) {
            this.options.emitEvent({ type: 'settings', settings: { modeId: permissionMode } });
        }
        if (subtype === 'init' && session_id) {
            this.options.emitEvent({ type: 'conversationIdentified', conversationId: session_id, isResumable: false });
            if (!this.isTurnRunning) {
                this.isTurnRunning = true;
                this.options.emitEvent({ type: 'turnStarted', startedBy: 'agent' });
            }
        }
    }

    private handleStreamEvent({ event, session_id, parent_tool_use_id }: ClaudeOutputOfType<'stream_event'>): void {
        if (parent_tool_use_id) {
            return;
        }
        if (event.type === 'message_start') {
            this.streamedMessageId = event.message?.id;
            this.options.emitEvent({ type: 'conversationIdentified', conversationId: session_id, isResumable: true });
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
        const toolUpdate = describeToolBlock(block);
        if (toolUpdate) {
            this.options.emitEvent({ type: 'tool', ...toolUpdate });
        }
        for (const part of block.type === 'tool_result' ? block.content : []) {
            if (part.type === 'image') {
                const { media_type: mimeType, data: base64 } = part.source;
                this.options.emitEvent({ type: 'image', image: { mimeType, base64 } });
            }
        }
    }

    private handleResult(result: ClaudeOutputOfType<'result'>): void {
        this.isTurnRunning = false;
        const wasInterrupted = result.terminal_reason?.startsWith('aborted');
        if (!result.is_error || wasInterrupted) {
            this.options.emitEvent({ type: 'turnEnded' });
            return;
        }
        const failure = classifyFailure(result.result ?? result.errors?.join('\n') ?? '', 'other', this.quotaResetsAt);
        this.options.emitEvent({ type: 'turnFailed', failure });
    }

    private handleControlRequest({ request, request_id: requestId }: ClaudeOutputOfType<'control_request'>): void {
        const permissionRequest = request.subtype === 'can_use_tool' && permissionRequestSchema.safeParse(request).data;
        if (permissionRequest) {
            this.permissionRequests.set(requestId, permissionRequest);
        }
        const { subtype, ...params } = request;
        const question = permissionRequest
            ? describeQuestion(permissionRequest)
            : describeUnknownPrompt(subtype, params);
        this.options.emitEvent({ type: 'question', requestId, ...question });
    }

    private sendControlRequest(request: object): void {
        this.writeLine({ type: 'control_request', request_id: randomUUID(), request });
    }

    private writeLine(message: object): void {
        this.options.stdin.write(`${JSON.stringify(message)}\n`);
    }
}
