import type { Readable, Writable } from 'node:stream';
import type { AgentFailure, Answer, QuestionOption, ToolInvocation } from '@sidedesk/protocol';
import type { Logger } from 'pino';

/** What an agent asks permission for. `description` is shown to the user in full. */
export type RequestedAction =
    | { type: 'command'; command: string; shell: 'bash' | 'other' }
    | { type: 'read' | 'write' | 'delete'; paths: string[]; description: string }
    | { type: 'fetch' | 'tool'; description: string };

/** What a driver reports, in terms that are the same for every vendor. */
export type DriverEvent =
    /** The vendor's id, with which a later process resumes the conversation. */
    | { type: 'conversationStarted'; conversationId: string }
    /** The agent began a turn without a prompt. */
    | { type: 'autonomousTurnStarted' }
    /** The agent has received all text sent so far. */
    | { type: 'inputConfirmed' }
    | { type: 'text'; text: string }
    /** The first event for a `toolCallId` adds the call; later ones update it. */
    | { type: 'tool'; toolCallId: string; changes: Partial<ToolInvocation> }
    | { type: 'question'; requestId: string; action: RequestedAction; options: QuestionOption[] }
    | { type: 'questionWithdrawn'; requestId: string }
    | { type: 'turnEnded' }
    | { type: 'turnFailed'; failure: AgentFailure };

/** One conversation with one agent process. Results and failures arrive as events. */
export interface AgentDriver {
    /** Starts a turn. Called only while no turn is running. */
    sendPrompt(text: string): void;
    /** A text answer declines the request and passes the text to the agent. */
    answerQuestion(requestId: string, answer: Answer): void;
    interruptTurn(): void;
}

export interface DriverOptions {
    stdin: Writable;
    stdout: Readable;
    workingDirectory: string;
    /** The conversation to resume. */
    conversationId?: string;
    logger: Logger;
    emitEvent: (event: DriverEvent) => void;
}

export type AgentDriverClass = new (options: DriverOptions) => AgentDriver;

export interface AgentDefinition {
    id: string;
    name: string;
    /** An absolute path, or a name on the login shell's PATH. */
    command: string;
    getArguments: (conversationId?: string) => string[];
    terminalArguments?: { agent?: string[]; signIn?: string[] };
    environment?: NodeJS.ProcessEnv;
    /** Drivers load on first use, which keeps their libraries out of the daemon's start time and idle memory. */
    loadDriver: () => Promise<AgentDriverClass>;
}
