import type { Question } from '@sidedesk/protocol';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CodeBox } from '@/components/CodeBox';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useComputerRecord, useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { questionStrings } from '@/strings/questions';
import { OptionButtons } from './OptionButtons';
import { RiskBadge } from './RiskBadge';

/** A card that has just appeared or moved ignores taps, which were aimed at whatever was there before. */
const ACTIVATION_DELAY_MS = 500;

interface QuestionCardProps {
    question: Question;
    header?: ReactNode;
    /** The card's position in a list of questions. */
    index?: number;
}

/** A pending question. Render it with `key={question.id}`. */
export function QuestionCard({ question, header, index = 0 }: QuestionCardProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const isOffline = useIsOffline();
    const answering = useDaemonMutation('answer');
    const pendingAnswer = answering.isPending ? answering.variables.answer : undefined;

    const [activeIndex, setActiveIndex] = useState<number>();
    useEffect(() => {
        const timer = setTimeout(() => setActiveIndex(index), ACTIVATION_DELAY_MS);
        return () => clearTimeout(timer);
    }, [index]);

    return (
        <Card isHighlighted style={styles.card} testID="question-card">
            {header}
            <View style={styles.body}>
                <View style={styles.risk}>
                    <RiskBadge level={question.risk.level} />
                    <AppText color="secondaryText" style={styles.reason}>
                        {questionStrings.riskReasons[question.risk.reason]}
                    </AppText>
                </View>
                <CodeBox>
                    {question.filePath !== undefined && (
                        <AppText variant="code" color="tertiaryText">
                            {`${revealHiddenCharacters(abbreviatePath(question.filePath, homeDirectory))}\n`}
                        </AppText>
                    )}
                    {revealHiddenCharacters(question.command)}
                </CodeBox>
                {answering.error && <Banner message={describeError(answering.error)} />}
                <OptionButtons
                    options={question.options}
                    pendingOptionId={pendingAnswer?.type === 'option' ? pendingAnswer.optionId : undefined}
                    isDisabled={isOffline || answering.isPending || activeIndex !== index}
                    onChoose={(optionId) =>
                        answering.mutate({
                            questionId: question.id,
                            answer: { type: 'option', optionId },
                            source: 'phone',
                        })
                    }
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
}));
