import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Spinner } from '@/components/Spinner';
import { RiskBadge } from '@/features/questions/RiskBadge';
import type { WatchQuestion } from '@/features/watch/watchMessages';
import { appTheme } from '@/theme/appTheme';
import type { FakeWatchBridge } from '../createFakeWatchBridge';
import { StatusMessage } from './StatusMessage';

interface QuestionListProps {
    bridge: FakeWatchBridge;
    onOpen: (question: WatchQuestion) => void;
}

export function QuestionList({ bridge, onOpen }: QuestionListProps): ReactNode {
    const { snapshot, isPhoneReachable } = useStore(bridge.store);
    if (!isPhoneReachable) {
        return (
            <StatusMessage icon="phone-portrait-outline" title="Phone unreachable" detail="Keep your phone nearby." />
        );
    }
    if (!snapshot) {
        return <Spinner />;
    }
    if (snapshot.status === 'unpaired') {
        return (
            <StatusMessage icon="desktop-outline" title="No computer" detail="Pair one in Sidedesk on your phone." />
        );
    }
    if (snapshot.status === 'unreachable') {
        return (
            <StatusMessage
                icon="cloud-offline-outline"
                title="Unreachable"
                detail="Your phone cannot reach your computer."
            >
                <Button label="Retry" variant="link" onPress={() => void bridge.sendRequest({})} />
            </StatusMessage>
        );
    }
    if (snapshot.questions.length === 0) {
        const detail = snapshot.notice ?? 'No agent is waiting for you.';
        return <StatusMessage icon="checkmark-circle-outline" title="No questions" detail={detail} />;
    }
    return (
        <>
            {snapshot.questions.map((question) => (
                <Pressable key={question.id} role="button" onPress={() => onOpen(question)}>
                    <Card style={styles.row}>
                        <RiskBadge level={question.riskLevel} />
                        <AppText variant="code" numberOfLines={2} style={styles.text}>
                            {question.filePath ?? question.command}
                        </AppText>
                        <AppText variant="metadata" color="tertiaryText" numberOfLines={1} style={styles.text}>
                            {question.topic}
                        </AppText>
                    </Card>
                </Pressable>
            ))}
            {snapshot.notice !== undefined && <Footnote text={snapshot.notice} />}
        </>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', gap: appTheme.spacing.xs, padding: appTheme.spacing.sm },
    text: { alignSelf: 'stretch' },
});
