import type { Readable, Writable } from 'node:stream';
import type {
    AgentFailure,
    AgentOptions,
    Answer,
    ChoiceField,
    FileEdit,
    QuestionOption,
    SessionSettings,
    ToolInvocation,
} from '@sidedesk/protocol';
import type { Logger } from 'pino';
import type { History } from './history';

/** What an agent asks about. `description` is shown to the user in full. */
export type RequestedAction =
    | { type: 'command'; command: string; shell: 'bash' | 'other'; workingDirectory?: string }
    | { type: 'read' | 'write' | 'delete'; paths: string[]; description: string; edits?: FileEdit[] }
    | { type: 'fetch' | 'tool' | 'privilege' | 'plan'; description: string }
    | { type: 'choice'; fields: ChoiceField[] };

export interface AgentQuestion {
    action: RequestedAction;
    options: QuestionOption[];
}

export interface EncodedImage {
    mimeType: string;
    base64: string;
}

export interface Prompt {
    text: string;
    images: EncodedImage[];
}

/** What a driver reports, in terms that are the same for every vendor. */
export type DriverEvent =
    /** The vendor's id. It is known before the agent has saved anything that a later process could resume. */
    | { type: 'conversationIdentified'; conversationId: string; isResumable: boolean }
    /** A turn began without a prompt from the daemon. */
    | { type: 'turnStarted'; startedBy: 'agent' | 'user' }
    /** The agent has received all text sent so far. */
    | { type: 'inputConfirmed' }
    /** An interrupt came before the driver had written the unconfirmed text to the agent. */
    | { type: 'inputDiscarded' }
    | { type: 'text'; text: string; isMessageEnd?: boolean }
    | { type: 'image'; image: EncodedImage }
    /** The first event for a `toolCallId` adds the call; later ones update it. */
    | { type: 'tool'; toolCallId: string; changes: Partial<ToolInvocation> }
    /** The user typed a message on the computer. */
    | { type: 'userMessage'; text: string }
    /** Messages that did not pass through the daemon. */
    | { type: 'history'; history: History }
    | ({ type: 'question'; requestId: string } & AgentQuestion)
    | { type: 'questionWithdrawn' | 'questionAnsweredOnComputer'; requestId: string }
    | { type: 'title'; title: string }
    | { type: 'options'; options: Partial<AgentOptions> }
    | { type: 'settings'; settings: SessionSettings }
    | { type: 'turnEnded' }
    | { type: 'turnFailed'; failure: AgentFailure };

/** One conversation with one agent process. Results and failures arrive as events. */
export interface AgentDriver {
    /** Starts a turn. Called only while no turn is running. */
    sendPrompt(prompt: Prompt): void;
    /** A text answer declines the request and passes the text, with `images`, to the agent. */
    answerQuestion(requestId: string, answer: Answer, images: EncodedImage[]): void;
    /** Takes effect no later than the next turn. */
    changeSettings(changes: SessionSettings): void;
    interruptTurn(): void;
}

export interface ConversationOptions {
    workingDirectory: string;
    /** The conversation to resume. */
    conversationId?: string;
    settings: SessionSettings;
    logger: Logger;
    emitEvent: (event: DriverEvent) => void;
}

export interface DriverOptions extends ConversationOptions {
    stdin: Writable;
    stdout: Readable;
}

export type AgentDriverClass = new (options: DriverOptions) => AgentDriver;
