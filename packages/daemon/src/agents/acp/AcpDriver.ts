import { Readable, Writable } from 'node:stream';
import * as acp from '@agentclientprotocol/sdk';
import { type Answer, getErrorMessage, type SessionSettings } from '@sidedesk/protocol';
import { z } from 'zod';
import type { AgentDriver, DriverOptions, EncodedImage, Prompt } from '../agentDriver';
import { classifyFailure } from '../classifyFailure';
import { formatAnswerText } from '../formatAnswerText';
import { formatToolInput } from '../formatToolInput';
import { AcpQuestions } from './AcpQuestions';
import { AcpSettings } from './AcpSettings';
import { describeContentUpdate } from './describeContentUpdate';
import { type AcpSession, openAcpSession } from './openAcpSession';

const AUTHENTICATION_REQUIRED_CODE = -32000;
const EXIT_REPORT_TIMEOUT_MS = 3000;
/** Gemini reports a change of mode as agent text. */
const MODE_UPDATE_PATTERN = /^\[MODE_UPDATE\] (\w+)$/;

function createContentBlocks({ text, images }: Prompt): acp.ContentBlock[] {
    const imageBlocks = images.map(({ mimeType, base64 }) => ({ type: 'image' as const, mimeType, data: base64 }));
    return text === '' ? imageBlocks : [{ type: 'text', text }, ...imageBlocks];
}

/** Drives an agent over the Agent Client Protocol. */
export class AcpDriver implements AgentDriver {
    private readonly agent: acp.ClientConnection['agent'];
    private readonly questions: AcpQuestions;
    private readonly settings: AcpSettings;
    private session?: AcpSession;
    /** What the running turn has yet to send. */
    private readonly unsentBlocks: acp.ContentBlock[] = [];
    /** Content that arrives while it is `none` is the history that `session/load` replays. */
    private promptState: 'none' | 'sent' | 'confirmed' = 'none';
    private turnStartedBy?: 'user' | 'agent';

    constructor(private readonly options: DriverOptions) {
        this.questions = new AcpQuestions(options.emitEvent);
        this.agent = acp
            .client({ name: 'sidedesk' })
            .onRequest('session/request_permission', ({ params, signal }) => {
                this.handleContent({ ...params.toolCall, sessionUpdate: 'tool_call_update' });
                return this.questions.askPermission(params, signal);
            })
            .onRequest('elicitation/create', ({ params, signal }) => {
                this.confirmInput();
                return this.questions.askElicitation(params, signal);
            })
            .onNotification('session/update', ({ params }) => this.handleUpdate(params))
            .onNotification('_qwencode/end_turn', z.unknown(), () => this.endTurn('agent'))
            .connect(acp.ndJsonStream(Writable.toWeb(options.stdin), Readable.toWeb(options.stdout))).agent;
        this.settings = new AcpSettings(this.agent, options);
    }

    sendPrompt(prompt: Prompt): void {
        this.unsentBlocks.push(...createContentBlocks(prompt));
        this.turnStartedBy = 'user';
        this.runTurn().then(
            () => this.endTurn('user'),
            (error: unknown) => this.handleTurnError(error),
        );
    }

    answerQuestion(requestId: string, answer: Answer, images: EncodedImage[]): void {
        const pendingQuestion = this.questions.findQuestion(requestId);
        const isReplied = pendingQuestion?.sendReply(answer);
        if (pendingQuestion && !isReplied && answer.type !== 'option') {
            // A reply carries no free text, so the prompt is cancelled and the text is sent as the next one.
            this.cancelPrompt();
            const prompt = { text: formatAnswerText(pendingQuestion.question, answer), images };
            if (this.turnStartedBy === 'user') {
                this.unsentBlocks.push(...createContentBlocks(prompt));
            } else {
                this.sendPrompt(prompt);
            }
        }
    }

    changeSettings(changes: SessionSettings): void {
        this.settings.requestChanges(changes);
        if (this.session) {
            this.settings.sendChanges(this.session.id).catch((error: unknown) => this.handleTurnError(error));
        }
    }

    interruptTurn(): void {
        if (this.unsentBlocks.splice(0).length > 0) {
            this.options.emitEvent({ type: 'inputDiscarded' });
        }
        this.cancelPrompt();
    }

    private async runTurn(): Promise<void> {
        if (!this.session) {
            this.session = await openAcpSession(this.agent, this.options);
            this.settings.readReport(this.session.report);
        }
        const sessionId = this.session.id;
        await this.settings.sendChanges(sessionId);
        while (this.unsentBlocks.length > 0) {
            this.promptState = 'sent';
            await this.agent.request('session/prompt', { sessionId, prompt: this.unsentBlocks.splice(0) });
        }
    }

    private endTurn(startedBy: 'user' | 'agent'): void {
        if (this.turnStartedBy === startedBy) {
            this.turnStartedBy = undefined;
            this.options.emitEvent({ type: 'turnEnded' });
        }
    }

    private cancelPrompt(): void {
        if (this.session) {
            this.agent
                .notify('session/cancel', { sessionId: this.session.id })
                .catch((error: unknown) => this.handleTurnError(error));
        }
        this.questions.cancelQuestions();
    }

    private handleUpdate({ sessionId, update }: acp.SessionNotification): void {
        if (update.sessionUpdate === 'available_commands_update') {
            const commands = update.availableCommands.map(({ name, description }) => ({
                id: name,
                name: `/${name}`,
                description,
            }));
            this.options.emitEvent({ type: 'options', options: { commands } });
        }
        if (sessionId !== this.session?.id || this.promptState === 'none') {
            return;
        }
        if (update.sessionUpdate === 'current_mode_update') {
            this.settings.adoptChanges({ modeId: update.currentModeId });
        } else if (update.sessionUpdate === 'config_option_update') {
            this.settings.adoptChanges(this.settings.readReport(update));
        } else if (update.sessionUpdate === 'session_info_update' && update.title) {
            this.options.emitEvent({ type: 'title', title: update.title });
        } else {
            this.handleContent(update);
        }
    }

    private handleContent(update: acp.SessionUpdate): void {
        if (update._meta?.backgroundTurn && !this.turnStartedBy) {
            this.turnStartedBy = 'agent';
            this.options.emitEvent({ type: 'turnStarted', startedBy: 'agent' });
        }
        for (const event of describeContentUpdate(update)) {
            const modeId = event.type === 'text' && MODE_UPDATE_PATTERN.exec(event.text)?.[1];
            if (modeId) {
                this.settings.adoptChanges({ modeId });
            } else {
                this.confirmInput();
                this.options.emitEvent(event);
            }
        }
    }

    /** ACP does not acknowledge a prompt. Output shows that the agent has it, and has a conversation to resume. */
    private confirmInput(): void {
        if (this.promptState === 'sent' && this.session) {
            this.promptState = 'confirmed';
            this.options.emitEvent({
                type: 'conversationIdentified',
                conversationId: this.session.id,
                isResumable: this.session.isResumable,
            });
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
