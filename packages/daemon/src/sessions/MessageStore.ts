import type { ChatContent, ChatMessage, ChatPage } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

const MAX_PAGE_MESSAGE_COUNT = 50;
const MAX_PAGE_BYTES = 64 * 1024;

type MessageRow = Omit<ChatMessage, 'content'> & { contentJson: string };

const SELECT_MESSAGES = `
    SELECT id, session_id AS sessionId, sequence, created_at AS createdAt, content_json AS contentJson FROM messages`;

function convertRow({ contentJson, ...fields }: MessageRow): ChatMessage {
    return { ...fields, content: JSON.parse(contentJson) as ChatContent };
}

export class MessageStore {
    constructor(private readonly database: Database) {}

    /** A message with the same id moves to the end of the conversation. */
    appendMessage(message: Omit<ChatMessage, 'sequence'>): ChatMessage {
        const { lastInsertRowid } = this.database
            .prepare('REPLACE INTO messages (session_id, id, content_json, created_at) VALUES (?, ?, ?, ?)')
            .run(message.sessionId, message.id, JSON.stringify(message.content), message.createdAt);
        return { ...message, sequence: Number(lastInsertRowid) };
    }

    saveContent({ sequence, content }: ChatMessage): void {
        this.database
            .prepare('UPDATE messages SET content_json = ? WHERE sequence = ?')
            .run(JSON.stringify(content), sequence);
    }

    findMessage(sessionId: string, messageId: string): ChatMessage | undefined {
        const row = this.database
            .prepare<string[], MessageRow>(`${SELECT_MESSAGES} WHERE session_id = ? AND id = ?`)
            .get(sessionId, messageId);
        return row && convertRow(row);
    }

    /** User messages that the agent has not confirmed and tool calls that are still running, oldest first. */
    listUnsettledMessages(sessionId: string): ChatMessage[] {
        return this.database
            .prepare<[string], MessageRow>(
                `${SELECT_MESSAGES} INDEXED BY unsettled_messages
                WHERE session_id = ? AND (delivery IN ('queued', 'sent') OR tool_status = 'running') ORDER BY sequence`,
            )
            .all(sessionId)
            .map(convertRow);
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
