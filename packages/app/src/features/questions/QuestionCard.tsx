import { isFormComplete, type Question } from '@sidedesk/protocol';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { Card } from '@/components/Card';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { questionStrings } from '@/strings/questions';
import { DismissButton } from './DismissButton';
import { OptionButtons } from './OptionButtons';
import { QuestionContent } from './QuestionContent';
import { RiskBadge } from './RiskBadge';
import { useAnswering } from './useAnswering';
import { useFormValues } from './useFormValues';

/** A card that has just appeared or moved ignores taps, which were aimed at whatever was there before. */
const ACTIVATION_DELAY_MS = 500;

interface QuestionCardProps {
    question: Question;
    header?: ReactNode;
    /** A button beside the risk. */
    accessory?: ReactNode;
    /** The card's position in a list of questions. */
    index?: number;
}

/** A question that is pending, or was just answered elsewhere. Render it with `key={question.id}`. */
export function QuestionCard({ question, header, accessory, index = 0 }: QuestionCardProps): ReactNode {
    const { resolution } = question;
    const isAnswered = resolution.state === 'answered';
    const isOffline = useIsOffline();
    const [values, setValues] = useFormValues(question);
    const answering = useAnswering(question.id);
    const pendingAnswer = answering.isPending ? answering.variables : undefined;

    const [activeIndex, setActiveIndex] = useState<number>();
    useEffect(() => {
        const timer = setTimeout(() => setActiveIndex(index), ACTIVATION_DELAY_MS);
        return () => clearTimeout(timer);
    }, [index]);
    const isDisabled = isAnswered || isOffline || answering.isPending || activeIndex !== index;

    const submitAction: ButtonAction | undefined =
        question.kind === 'choice'
            ? {
                  label: questionStrings.submit,
                  isPending: pendingAnswer?.type === 'form',
                  isDisabled: isDisabled || !isFormComplete(question.fields, values),
                  onPress: () => answering.mutate({ type: 'form', values }),
              }
            : undefined;

    return (
        <Card isHighlighted={!isAnswered} style={styles.card} testID="question-card">
            {header}
            <View style={styles.body}>
                <View style={styles.risk}>
                    <RiskBadge level={question.risk.level} />
                    <AppText
                        variant={isAnswered ? 'control' : 'body'}
                        color="secondaryText"
                        aria-live="polite"
                        style={styles.reason}
                    >
                        {isAnswered
                            ? questionStrings.formatAnsweredOn(resolution.answeredBy, resolution.deviceName)
                            : questionStrings.riskReasons[question.risk.reason]}
                    </AppText>
                    <View style={styles.accessory}>
                        {isAnswered ? <DismissButton questionId={question.id} /> : accessory}
                    </View>
                </View>
                <QuestionContent
                    question={question}
                    values={values}
                    isDisabled={isAnswered || answering.isPending}
                    onChangeValues={setValues}
                />
                {answering.error && !isAnswered && <Banner message={describeError(answering.error)} />}
                <OptionButtons
                    options={question.options}
                    submitAction={submitAction}
                    pendingOptionId={pendingAnswer?.type === 'option' ? pendingAnswer.optionId : undefined}
                    isDisabled={isDisabled}
                    onChoose={(optionId) => answering.mutate({ type: 'option', optionId })}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { flexShrink: 1 },
    body: { flexShrink: 1, gap: theme.spacing.sm, padding: theme.spacing.md },
    risk: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    reason: { flex: 1 },
    // The button keeps its touch target without making the row taller.
    accessory: { marginVertical: -theme.spacing.md },
}));
