import type { ChatContent, ChatMessage, ChatPage } from '@sidedesk/protocol';
import type { Database, Statement } from 'better-sqlite3';

const MAX_PAGE_MESSAGE_COUNT = 50;
const MAX_PAGE_BYTES = 64 * 1024;

type MessageRow = Omit<ChatMessage, 'content'> & { contentJson: string };

const SELECT_MESSAGES = `
    SELECT id, session_id AS sessionId, sequence, created_at AS createdAt, content_json AS contentJson FROM messages`;

/** The condition of the index `unsettled_messages`. */
const IS_UNSETTLED = "(delivery IN ('queued', 'sent') OR tool_status = 'running')";

function convertRow({ contentJson, ...fields }: MessageRow): ChatMessage {
    return { ...fields, content: JSON.parse(contentJson) as ChatContent };
}

export class MessageStore {
    /** Prepared once, because an imported history runs them for each message. */
    private readonly appendStatement: Statement<[string, string, string, number]>;
    private readonly updateStatement: Statement<[string, number]>;
    private readonly findStatement: Statement<[string, string], MessageRow>;

    constructor(private readonly database: Database) {
        this.appendStatement = database.prepare(
            'REPLACE INTO messages (session_id, id, content_json, created_at) VALUES (?, ?, ?, ?)',
        );
        this.updateStatement = database.prepare('UPDATE messages SET content_json = ? WHERE sequence = ?');
        this.findStatement = database.prepare(`${SELECT_MESSAGES} WHERE session_id = ? AND id = ?`);
    }

    /** A message with the same id moves to the end of the conversation. */
    appendMessage(message: Omit<ChatMessage, 'sequence'>): ChatMessage {
        const { sessionId, id, content, createdAt } = message;
        const { lastInsertRowid } = this.appendStatement.run(sessionId, id, JSON.stringify(content), createdAt);
        return { ...message, sequence: Number(lastInsertRowid) };
    }

    /** Returns the updated message. */
    saveContent(message: ChatMessage, content: ChatContent): ChatMessage {
        this.updateStatement.run(JSON.stringify(content), message.sequence);
        return { ...message, content };
    }

    findMessage(sessionId: string, messageId: string): ChatMessage | undefined {
        const row = this.findStatement.get(sessionId, messageId);
        return row && convertRow(row);
    }

    /** User messages that the agent has not confirmed and tool calls that are still running, oldest first. */
    listUnsettledMessages(sessionId: string): ChatMessage[] {
        return this.database
            .prepare<[string], MessageRow>(
                `${SELECT_MESSAGES} INDEXED BY unsettled_messages
                WHERE session_id = ? AND ${IS_UNSETTLED} ORDER BY sequence`,
            )
            .all(sessionId)
            .map(convertRow);
    }

    listSessionIdsWithUnconfirmedMessages(): string[] {
        return this.database
            .prepare<[], string>(
                `SELECT DISTINCT session_id FROM messages INDEXED BY unsettled_messages
                WHERE ${IS_UNSETTLED} AND delivery IS NOT NULL`,
            )
            .pluck()
            .all();
    }

    /** The newest messages before `beforeSequence` that fit the page limits, and always at least one. */
    readPage(sessionId: string, beforeSequence = Number.MAX_SAFE_INTEGER): ChatPage {
        const rows = this.database
            .prepare<[string, number], MessageRow>(
                `${SELECT_MESSAGES} WHERE session_id = ? AND sequence < ? ORDER BY sequence DESC`,
            )
            .iterate(sessionId, beforeSequence);
        const messages: ChatMessage[] = [];
        let byteCount = 0;
        for (const row of rows) {
            byteCount += Buffer.byteLength(row.contentJson);
            if (messages.length === MAX_PAGE_MESSAGE_COUNT || (messages.length > 0 && byteCount > MAX_PAGE_BYTES)) {
                return { messages, hasOlderMessages: true };
            }
            messages.unshift(convertRow(row));
        }
        return { messages, hasOlderMessages: false };
    }
}
