import { randomUUID } from 'node:crypto';
import type { ComputerConnection } from '@sidedesk/client';
import { FAKE_AGENT_ID } from '@sidedesk/fakes/agent/createFakeAgent';
import type { AgentSession, ChatContent, Question, QuestionOption } from '@sidedesk/protocol';
import type { PairedDaemon } from './testClient';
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

    waitForState(state: AgentSession['state']): Promise<AgentSession> {
        return waitUntil(() => this.sessions.get(this.id)?.state === state && this.sessions.get(this.id));
    }

    waitForQuestion(): Promise<Question> {
        return waitUntil(() =>
            [...this.questions.values()].find(
                ({ sessionId, resolution }) => sessionId === this.id && resolution.state === 'pending',
            ),
        );
    }

    /** Waits for a question and chooses its option of `kind`. */
    async chooseOption(kind: QuestionOption['kind']): Promise<void> {
        const { id: questionId, options } = await this.waitForQuestion();
        const optionId = options.find((option) => option.kind === kind)?.id ?? kind;
        await this.client.sendRequest('answer', { questionId, answer: { type: 'option', optionId }, source: 'phone' });
    }

    async answerWithText(text: string): Promise<void> {
        const { id: questionId } = await this.waitForQuestion();
        await this.client.sendRequest('answer', { questionId, answer: { type: 'text', text }, source: 'phone' });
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
): Promise<TestSession> {
    const testSession = new TestSession(client);
    const workingDirectory = daemon.home.projectDirectory;
    const { session } = await client.sendRequest('session.start', {
        agentId,
        workingDirectory,
        text,
        shouldTrustDirectory: true,
    });
    testSession.id = session.id;
    return testSession;
}
