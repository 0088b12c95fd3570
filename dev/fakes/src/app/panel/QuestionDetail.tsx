import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { RiskBadge } from '@/features/questions/RiskBadge';
import type { WatchAction, WatchQuestion } from '@/features/watch/watchMessages';
import { appTheme } from '@/theme/appTheme';
import { StatusMessage } from './StatusMessage';

interface QuestionDetailProps {
    question: WatchQuestion;
    onChoose: (action: WatchAction) => void;
}

export function QuestionDetail({ question, onChoose }: QuestionDetailProps): ReactNode {
    return (
        <>
            <View style={styles.risk}>
                <RiskBadge level={question.riskLevel} />
                <AppText variant="metadata" color="secondaryText" style={styles.reason}>
                    {question.riskReason}
                </AppText>
            </View>
            <Card style={styles.command}>
                {question.filePath !== undefined && <AppText variant="caption">{question.filePath}</AppText>}
                <AppText variant="code">{question.command}</AppText>
            </Card>
            {question.actions.map((action) => (
                <Button
                    key={action.id}
                    label={action.label}
                    icon={action.gesture === 'crown' ? 'sync-outline' : undefined}
                    variant={action.isPrimary ? 'primary' : 'secondary'}
                    onPress={() => onChoose(action)}
                />
            ))}
            {question.actions.length === 0 && (
                <StatusMessage
                    icon="phone-portrait-outline"
                    color="accent"
                    title="Answer on phone"
                    detail={question.isTruncated ? 'Too long to show here.' : undefined}
                />
            )}
            <Footnote text={`${question.topic} · ${question.computerName}`} />
        </>
    );
}

const styles = StyleSheet.create({
    risk: { flexDirection: 'row', alignItems: 'center', gap: appTheme.spacing.sm },
    reason: { flex: 1 },
    command: { gap: appTheme.spacing.xs, padding: appTheme.spacing.sm },
});
