import type { Question } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MarkdownBlocks } from '@/features/chat/markdown/MarkdownBlocks';
import { questionStrings } from '@/strings/questions';
import { describeResolution } from './describeResolution';
import { RiskBadge } from './RiskBadge';

/** The record of a question in the chat, under the tool call that it was about. */
export function ResolvedQuestion({ question }: { question: Question }): ReactNode {
    const [isPlanShown, setIsPlanShown] = useState(false);
    return (
        <View style={styles.record}>
            {question.kind === 'choice' && <AppText color="secondaryText">{question.command}</AppText>}
            <View style={styles.row}>
                <RiskBadge level={question.risk.level} />
                <AppText variant="metadata" color="tertiaryText" style={styles.text}>
                    {describeResolution(question)}
                </AppText>
                {question.kind === 'plan' && (
                    <Button
                        variant="link"
                        label={isPlanShown ? questionStrings.hidePlan : questionStrings.showPlan}
                        onPress={() => setIsPlanShown(!isPlanShown)}
                    />
                )}
            </View>
            {question.kind === 'plan' && isPlanShown && <MarkdownBlocks blocks={question.blocks} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    record: { gap: theme.spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    text: { flex: 1 },
}));
