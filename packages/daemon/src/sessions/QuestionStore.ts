import { ProtocolError, type Question } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

export class QuestionStore {
    constructor(private readonly database: Database) {}

    saveQuestion(question: Question): void {
        this.database
            .prepare('REPLACE INTO questions (id, session_id, question_json) VALUES (?, ?, ?)')
            .run(question.id, question.sessionId, JSON.stringify(question));
    }

    getQuestion(questionId: string): Question {
        const statement = this.database.prepare<[string], string>('SELECT question_json FROM questions WHERE id = ?');
        const questionJson = statement.pluck().get(questionId);
        if (!questionJson) {
            throw new ProtocolError('not_found', `No question has questionId "${questionId}"`);
        }
        return JSON.parse(questionJson) as Question;
    }

    /** Oldest first. */
    listPendingQuestions(): Question[] {
        return this.database
            .prepare<[], string>("SELECT question_json FROM questions WHERE state = 'pending' ORDER BY rowid")
            .pluck()
            .all()
            .map((questionJson) => JSON.parse(questionJson) as Question);
    }
}
