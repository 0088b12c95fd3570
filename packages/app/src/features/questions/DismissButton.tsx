import { type ReactNode, useEffect } from 'react';
import { IconButton } from '@/components/IconButton';
import { dismissAnsweredQuestion } from '@/features/sessions/sessionOverview';
import { useComputer } from '@/runtime/runtimeHooks';
import { questionStrings } from '@/strings/questions';

const ANSWER_DISPLAY_TIME_MS = 30_000;

/** Removes the card of a question that was answered elsewhere, on a tap or after a while. The chat keeps its record. */
export function DismissButton({ questionId }: { questionId: string }): ReactNode {
    const { overview } = useComputer();
    useEffect(() => {
        const timer = setTimeout(() => dismissAnsweredQuestion(overview, questionId), ANSWER_DISPLAY_TIME_MS);
        return () => clearTimeout(timer);
    }, [overview, questionId]);
    return (
        <IconButton
            icon="close"
            label={questionStrings.dismiss}
            onPress={() => dismissAnsweredQuestion(overview, questionId)}
        />
    );
}
