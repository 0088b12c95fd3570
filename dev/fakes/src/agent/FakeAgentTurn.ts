import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type * as acp from '@agentclientprotocol/sdk';

const WORD_INTERVAL_MS = 15;

const PERMISSION_OPTIONS: acp.PermissionOption[] = [
    { optionId: 'always', kind: 'allow_always', name: 'Always allow' },
    { optionId: 'allow', kind: 'allow_once', name: 'Allow' },
    { optionId: 'deny', kind: 'reject_once', name: 'Deny' },
];

function createTextContent(text: string): acp.ToolCallContent[] {
    return [{ type: 'content', content: { type: 'text', text } }];
}

/** The steps that a scenario is written with. After a cancellation each step returns at once. */
export class FakeAgentTurn {
    private readonly cancellation = new AbortController();

    constructor(
        private readonly client: acp.AgentContext,
        private readonly sessionId: string,
        private readonly recordInput: (line: string) => void,
    ) {}

    get isCancelled(): boolean {
        return this.cancellation.signal.aborted;
    }

    cancelTurn(): void {
        this.cancellation.abort();
    }

    async waitForMs(durationMs: number): Promise<void> {
        await delay(durationMs, undefined, { signal: this.cancellation.signal }).catch(() => undefined);
    }

    async streamText(text: string): Promise<void> {
        for (const word of text.split(/(?<= )/)) {
            await this.sendUpdate({ sessionUpdate: 'agent_message_chunk', content: { type: 'text', text: word } });
            await this.waitForMs(WORD_INTERVAL_MS);
        }
    }

    /** Asks for permission and reports `output`. The command itself never runs. */
    simulateCommand(command: string, output: string): Promise<boolean> {
        return this.requestToolCall({ kind: 'execute', title: command }, async () => createTextContent(output));
    }

    /** Asks for permission and then writes the file. */
    async editFile(relativePath: string, changeText: (oldText: string) => string): Promise<boolean> {
        const path = resolve(relativePath);
        const oldText = await readFile(path, 'utf8').catch(() => '');
        const newText = changeText(oldText);
        const content: acp.ToolCallContent[] = [{ type: 'diff', path, oldText, newText }];
        return this.requestToolCall({ kind: 'edit', title: relativePath, content }, async () => {
            await mkdir(dirname(path), { recursive: true });
            await writeFile(path, newText);
            return content;
        });
    }

    /** Reports a tool call that needs no permission. */
    reportToolCall(toolCall: Omit<acp.ToolCall, 'toolCallId'>, output: string): Promise<void> {
        const content = createTextContent(output);
        return this.sendUpdate({
            ...toolCall,
            sessionUpdate: 'tool_call',
            toolCallId: randomUUID(),
            status: 'completed',
            content,
        });
    }

    /** Sends an `elicitation/create` request with `params`, and records the reply. */
    async requestInput(params: object): Promise<void> {
        const reply = await this.client.request<unknown>('elicitation/create', {
            ...params,
            sessionId: this.sessionId,
        });
        this.recordInput(`input: ${JSON.stringify(reply)}`);
    }

    async requestToolCall(
        description: Omit<acp.ToolCallUpdate, 'toolCallId'>,
        runTool: () => Promise<acp.ToolCallContent[]>,
    ): Promise<boolean> {
        if (this.isCancelled) {
            return false;
        }
        const toolCallId = randomUUID();
        const { outcome } = await this.client.request('session/request_permission', {
            sessionId: this.sessionId,
            toolCall: { ...description, toolCallId },
            options: PERMISSION_OPTIONS,
        });
        const optionId = outcome.outcome === 'selected' ? outcome.optionId : 'cancelled';
        this.recordInput(`${optionId}: ${description.title}`);
        const isAllowed = optionId === 'allow' || optionId === 'always';
        await this.sendUpdate({
            sessionUpdate: 'tool_call_update',
            toolCallId,
            status: isAllowed ? 'completed' : 'failed',
            content: isAllowed ? await runTool() : undefined,
        });
        return isAllowed;
    }

    async sendUpdate(update: acp.SessionUpdate): Promise<void> {
        if (!this.isCancelled) {
            await this.client.notify('session/update', { sessionId: this.sessionId, update });
        }
    }
}
