import type { Question } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { questionStrings } from '@/strings/questions';
import { RiskBadge } from './RiskBadge';

function describeResolution({ resolution, options }: Question): string {
    if (resolution.state !== 'answered') {
        return questionStrings.expired;
    }
    const { answer, answeredBy, deviceName } = resolution;
    const chosenOption = options.find(({ id }) => answer?.type === 'option' && id === answer.optionId);
    return `${chosenOption?.label ?? questionStrings.answeredWithText} · ${questionStrings.formatAnsweredOn(answeredBy, deviceName)}`;
}

/** The record of a question in the chat, under the tool call that it was about. */
export function ResolvedQuestion({ question }: { question: Question }): ReactNode {
    return (
        <View style={styles.row}>
            <RiskBadge level={question.risk.level} />
            <AppText variant="metadata" color="tertiaryText" style={styles.text}>
                {describeResolution(question)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    text: { flex: 1 },
}));
