import type { Answer } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { dismissAnsweredQuestion } from '@/features/sessions/sessionOverview';
import { useComputer } from '@/runtime/runtimeHooks';
import { discardFormValues } from './useFormValues';

export function useAnswering(questionId: string): UseMutationResult<void, Error, Answer> {
    const { connection, overview } = useComputer();
    return useMutation({
        mutationFn: async (answer: Answer) => {
            await connection.sendRequest('answer', { questionId, answer, source: 'phone' });
            dismissAnsweredQuestion(overview, questionId);
            discardFormValues(questionId);
        },
    });
}
