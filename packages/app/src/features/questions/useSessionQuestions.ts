import type { Question } from '@sidedesk/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SessionOverview } from '@/features/sessions/sessionOverview';
import { useComputer } from '@/runtime/runtimeHooks';

export interface QuestionSelection {
    questions: Question[];
    displayedQuestion?: Question;
    showNextQuestion: () => void;
}

function selectQuestions({ pendingQuestions, answeredQuestions }: SessionOverview, sessionId: string): Question[] {
    const isOfSession = (question: Question): boolean => question.sessionId === sessionId;
    return (pendingQuestions.some(isOfSession) ? pendingQuestions : answeredQuestions).filter(isOfSession);
}

/** A session's pending questions or, without any, the one that was just answered elsewhere. */
export function useSessionQuestions(sessionId: string): QuestionSelection {
    const questions = useStore(
        useComputer().overview,
        useShallow((overview) => selectQuestions(overview, sessionId)),
    );
    const [selectedId, setSelectedId] = useState<string>();
    const index = Math.max(
        0,
        questions.findIndex(({ id }) => id === selectedId),
    );
    return {
        questions,
        displayedQuestion: questions[index],
        showNextQuestion: () => setSelectedId(questions[(index + 1) % questions.length]?.id),
    };
}
