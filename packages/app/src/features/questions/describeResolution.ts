import { type Answer, listFieldAnswers, type Question } from '@sidedesk/protocol';
import { questionStrings } from '@/strings/questions';

function describeAnswer(question: Question, answer: Answer): string | undefined {
    switch (answer.type) {
        case 'option':
            return question.options.find(({ id }) => id === answer.optionId)?.label;
        case 'text':
            return questionStrings.answeredWithText;
        case 'form':
            return (question.kind === 'choice' ? question.fields : [])
                .map((field, index) => listFieldAnswers(field, answer.values[index]).join(', '))
                .filter(Boolean)
                .join('; ');
    }
}

/** Such as "Allow · Answered on watch". */
export function describeResolution(question: Question): string {
    const { resolution } = question;
    if (resolution.state !== 'answered') {
        return questionStrings.expired;
    }
    const answerText = resolution.answer && describeAnswer(question, resolution.answer);
    const sourceText = questionStrings.formatAnsweredOn(resolution.answeredBy, resolution.deviceName);
    return answerText ? `${answerText} · ${sourceText}` : sourceText;
}
