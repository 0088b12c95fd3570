import type { DaemonContext } from '../daemonContext';
import type { AgentDriver, ConversationOptions } from './agentDriver';
import type { History } from './history';

export interface StoredConversation {
    conversationId: string;
    workingDirectory: string;
    firstPrompt: string;
    title?: string;
    branch?: string;
    startedAt: number;
    updatedAt: number;
}

export interface AttachmentOptions extends ConversationOptions {
    historyCursor: number;
}

/** A connection to a conversation that another process runs. Detaching leaves that process running. */
export interface Attachment {
    driver: AgentDriver;
    detach: () => void;
}

export interface LiveConversation {
    conversationId: string;
    workingDirectory: string;
    control: 'shared' | 'exclusive';
    isTurnInProgress: boolean;
    /** Its process has no user interface, so it may be one that the daemon started. */
    isHeadless: boolean;
    attach: (options: AttachmentOptions) => Attachment;
}

/** Finds the conversations that the user had, or is having, with one agent on the computer. */
export interface ConversationSource {
    /** May include conversations outside `directories`. */
    listStoredConversations(directories: string[]): Promise<StoredConversation[]>;
    /** Cheap enough to be called every second. */
    listLiveConversations(): Promise<LiveConversation[]>;
    readHistory(conversationId: string, cursor: number): Promise<History>;
    /** Asks the question of an attached conversation's hook. Resolves with the hook's output, if it has any. */
    answerHook?(inputText: string, signal: AbortSignal): Promise<string | undefined>;
    stop?(): void;
}

export interface ConversationSourceOptions extends Pick<DaemonContext, 'homeDirectory' | 'logger' | 'childProcesses'> {
    /** The login shell's environment. */
    environment: NodeJS.ProcessEnv;
}

export type ConversationSourceClass = new (options: ConversationSourceOptions) => ConversationSource;
