import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { questionStrings } from '@/strings/questions';
import { QuestionCard } from './QuestionCard';
import type { QuestionSelection } from './useSessionQuestions';

/** The card above the composer. It shows one question at a time, so that typed text has one recipient. */
export function SessionQuestions({ questions, displayedQuestion, showNextQuestion }: QuestionSelection): ReactNode {
    if (!displayedQuestion) {
        return null;
    }
    const label = questionStrings.formatPosition(questions.indexOf(displayedQuestion) + 1, questions.length);
    return (
        <View style={styles.container}>
            <QuestionCard
                key={displayedQuestion.id}
                question={displayedQuestion}
                accessory={questions.length > 1 && <Button variant="link" label={label} onPress={showNextQuestion} />}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flexShrink: 1, paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.xs },
}));
