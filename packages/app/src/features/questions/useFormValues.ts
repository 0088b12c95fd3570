import type { FieldValue, Question } from '@sidedesk/protocol';
import { create } from 'zustand';

export const EMPTY_FIELD_VALUE: FieldValue = { choiceIndexes: [], text: '' };

/** By question id. Kept outside the card, so that leaving the screen loses nothing, and in memory, since it can be secret. */
const useValuesByQuestion = create<Record<string, FieldValue[] | undefined>>(() => ({}));

export function discardFormValues(questionId: string): void {
    useValuesByQuestion.setState({ [questionId]: undefined });
}

/** One value for each field of a choice question: the submitted ones, or else those entered on this device. */
export function useFormValues(question: Question): [values: FieldValue[], setValues: (values: FieldValue[]) => void] {
    const enteredValues = useValuesByQuestion((valuesByQuestion) => valuesByQuestion[question.id]);
    const answer = question.resolution.state === 'answered' ? question.resolution.answer : undefined;
    const values = answer?.type === 'form' ? answer.values : enteredValues;
    const fields = question.kind === 'choice' ? question.fields : [];
    return [
        values ?? fields.map(() => EMPTY_FIELD_VALUE),
        (newValues) => useValuesByQuestion.setState({ [question.id]: newValues }),
    ];
}
