import { randomUUID } from 'node:crypto';
import { type ComputerConnection, transferInChunks } from '@sidedesk/client';
import { FAKE_AGENT_ID } from '@sidedesk/fakes/agent/createFakeAgent';
import type { AgentSession, Answer, ChatContent, MethodParams, Question, QuestionOption } from '@sidedesk/protocol';
import { type PairedDaemon, waitForStatus } from './testClient';
import { startTestDaemon, type TestDaemonOptions } from './testDaemon';
import { waitUntil } from './waitUntil';

/** One agent session, as a client sees it. */
export class TestSession {
    id = '';
    private readonly sessions = new Map<string, AgentSession>();
    private readonly questions = new Map<string, Question>();

    constructor(private readonly client: ComputerConnection) {
        client.onEvent('session.update', (session) => this.sessions.set(session.id, session));
        client.onEvent('question', (question) => this.questions.set(question.id, question));
        client.onHello(({ sessions, pendingQuestions }) => {
            this.questions.clear();
            sessions.forEach((session) => this.sessions.set(session.id, session));
            pendingQuestions.forEach((question) => this.questions.set(question.id, question));
        });
    }

    /** As last reported by the daemon. */
    get session(): AgentSession | undefined {
        return this.sessions.get(this.id);
    }

    /** Makes this object stand for the first reported session that matches. */
    async adoptSession(isMatch: (session: AgentSession) => boolean = () => true): Promise<void> {
        this.id = (await waitUntil(() => [...this.sessions.values()].find(isMatch))).id;
    }

    waitForState(state: AgentSession['state']): Promise<AgentSession> {
        return waitUntil(() => this.session?.state === state && this.session);
    }

    listQuestions(state: Question['resolution']['state'] = 'pending'): Question[] {
        return [...this.questions.values()].filter(
            ({ sessionId, resolution }) => sessionId === this.id && resolution.state === state,
        );
    }

    waitForQuestion(state?: Question['resolution']['state']): Promise<Question> {
        return waitUntil(() => this.listQuestions(state)[0]);
    }

    /** Waits for a question and answers it. */
    async sendAnswer(answer: Answer, source: MethodParams<'answer'>['source'] = 'phone'): Promise<void> {
        const { id: questionId } = await this.waitForQuestion();
        await this.client.sendRequest('answer', { questionId, answer, source });
    }

    /** Waits for a question and chooses its option of `kind`. */
    async chooseOption(kind: QuestionOption['kind']): Promise<void> {
        const { options } = await this.waitForQuestion();
        await this.sendAnswer({ type: 'option', optionId: options.find((option) => option.kind === kind)?.id ?? kind });
    }

    answerWithText(text: string): Promise<void> {
        return this.sendAnswer({ type: 'text', text });
    }

    async sendMessage(text: string, messageId: string = randomUUID()): Promise<void> {
        await this.client.sendRequest('session.send', { sessionId: this.id, messageId, text });
    }

    /** The contents of the newest page of messages. */
    async readContents(): Promise<ChatContent[]> {
        const { messages } = await this.client.sendRequest('session.history', { sessionId: this.id });
        return messages.map((message) => message.content);
    }
}

/** Trusts the sample repository and starts a session there. */
export async function startSession(
    { daemon, client }: Pick<PairedDaemon, 'daemon' | 'client'>,
    text: string,
    agentId = FAKE_AGENT_ID,
    overrides?: Partial<MethodParams<'session.start'>>,
): Promise<TestSession> {
    const testSession = new TestSession(client);
    const workingDirectory = daemon.home.projectDirectory;
    const { session } = await client.sendRequest('session.start', {
        agentId,
        workingDirectory,
        text,
        shouldTrustDirectory: true,
        ...overrides,
    });
    testSession.id = session.id;
    return testSession;
}

/** Returns the id with which a message refers to the photo. */
export async function uploadPhoto(client: ComputerConnection, bytes: Uint8Array): Promise<string> {
    const upload = { imageId: randomUUID(), totalByteCount: bytes.length };
    await transferInChunks({
        totalByteCount: bytes.length,
        transferChunk: (offset, byteCount) =>
            client.sendRequest('image.upload', {
                ...upload,
                offset,
                bytes: bytes.subarray(offset, offset + byteCount),
            }),
    });
    return upload.imageId;
}

/** Starts a new daemon with the same state and port, and reconnects the client. */
export async function restartDaemon({ daemon, client }: PairedDaemon, options?: TestDaemonOptions): Promise<void> {
    await daemon.stop();
    await startTestDaemon({ ...options, home: daemon.home, port: daemon.address.port });
    client.reconnect();
    await waitForStatus(client, 'connected');
}
