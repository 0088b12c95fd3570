import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { CardSegment } from '@/components/CardSegment';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { QuestionCard } from '@/features/questions/QuestionCard';
import { getBaseName } from '@/formatting/getBaseName';
import type { AgentRow } from './buildAgentRows';
import { describeSessionStatus } from './describeSessionStatus';
import { DirectoryHeader } from './DirectoryHeader';
import { SessionOptionsButton } from './SessionOptionsButton';
import { SessionStateBadge } from './SessionStateBadge';

export function AgentListRow({ row, index }: { row: AgentRow; index: number }): ReactNode {
    const navigation = useNavigation();
    const openChat = (sessionId: string): void => navigation.navigate('Chat', { sessionId });

    switch (row.type) {
        case 'caption':
            return <SectionCaption text={row.text} />;
        case 'question': {
            const { id, topic, agentName, workingDirectory } = row.session;
            const header = (
                <View style={styles.questionHeader}>
                    <ListRow
                        title={topic}
                        subtitle={`${agentName} · ${getBaseName(workingDirectory)}`}
                        onPress={() => openChat(id)}
                    />
                </View>
            );
            return (
                <View style={styles.question}>
                    <QuestionCard key={row.question.id} question={row.question} header={header} index={index} />
                </View>
            );
        }
        case 'directory':
            return (
                <CardSegment isFirst isLast={false}>
                    <DirectoryHeader path={row.path} branch={row.branch} />
                </CardSegment>
            );
        case 'session': {
            const { id, topic, agentName, state, updatedAt } = row.session;
            const status = describeSessionStatus(row.session);
            const accessory = (
                <View style={styles.sessionState}>
                    <SessionStateBadge state={state} />
                    <AgeText timestamp={updatedAt} />
                </View>
            );
            return (
                <CardSegment isFirst={false} isLast={row.isLast}>
                    <View style={styles.session}>
                        <View style={styles.sessionSummary}>
                            <ListRow
                                title={topic}
                                subtitle={status ? `${agentName} · ${status}` : agentName}
                                accessory={accessory}
                                onPress={() => openChat(id)}
                            />
                        </View>
                        <SessionOptionsButton sessionId={id} />
                    </View>
                </CardSegment>
            );
        }
    }
}

const styles = StyleSheet.create((theme) => ({
    question: { paddingBottom: theme.spacing.lg },
    questionHeader: { borderBottomWidth: 1, borderColor: theme.colors.border },
    session: { flexDirection: 'row', alignItems: 'center' },
    sessionSummary: { flex: 1 },
    sessionState: { alignItems: 'flex-end', gap: 2, marginRight: -theme.spacing.md },
}));
