/** Writes the files by which Claude Code records its conversations and its running processes. */
import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { encodeProjectName } from '@sidedesk/daemon/agents/claude/ClaudeConversations';

export interface FakeClaudeMessage {
    type: 'user' | 'assistant';
    content: string | object[];
}

export interface FakeClaudeConversation {
    id: string;
    transcriptPath: string;
    appendMessages: (messages: FakeClaudeMessage[]) => void;
    /** Records this process as a terminal that has the conversation open. Without `status`, removes the record. */
    setTerminalStatus: (status?: 'idle' | 'busy' | 'waiting') => void;
}

export function createFakeClaudeConversation(
    { homeDirectory, projectDirectory: cwd }: { homeDirectory: string; projectDirectory: string },
    firstPrompt: string,
): FakeClaudeConversation {
    const id = randomUUID();
    const transcriptPath = join(homeDirectory, '.claude/projects', encodeProjectName(cwd), `${id}.jsonl`);
    const processRecordPath = join(homeDirectory, '.claude/sessions', `${id}.json`);
    [transcriptPath, processRecordPath].forEach((path) => mkdirSync(dirname(path), { recursive: true }));

    function appendMessages(messages: FakeClaudeMessage[]): void {
        const timestamp = new Date().toISOString();
        const records = messages.map(({ type, content }) => ({
            type,
            uuid: randomUUID(),
            timestamp,
            cwd,
            gitBranch: 'main',
            message: { content },
        }));
        appendFileSync(transcriptPath, records.map((record) => `${JSON.stringify(record)}\n`).join(''));
    }

    appendMessages([{ type: 'user', content: firstPrompt }]);
    return {
        id,
        transcriptPath,
        appendMessages,
        setTerminalStatus: (status) => {
            if (status) {
                writeFileSync(
                    processRecordPath,
                    JSON.stringify({ pid: process.pid, sessionId: id, cwd, status, statusUpdatedAt: Date.now() }),
                );
            } else {
                rmSync(processRecordPath);
            }
        },
    };
}
