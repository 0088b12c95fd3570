import type { AgentSession } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionCaption } from '@/components/SectionCaption';
import { StackScreen } from '@/components/StackScreen';
import { FencedCode } from '@/features/chat/markdown/FencedCode';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { describeSessionStatus } from './describeSessionStatus';
import type { SessionRoutes } from './routes';
import { SessionActions } from './SessionActions';
import { SessionLoader } from './SessionLoader';
import { SessionStateBadge } from './SessionStateBadge';
import { TopicForm } from './TopicForm';

function SessionDetails({ session }: { session: AgentSession }): ReactNode {
    const { agentName, workingDirectory, state, externalControl, resumeCommand } = session;
    const path = abbreviatePath(workingDirectory, useComputerRecord().homeDirectory);
    return (
        <StackScreen title={sessionStrings.session}>
            <ScrollContent>
                <TopicForm session={session} />
                <ListGroup>
                    <ListRow
                        icon="sparkles-outline"
                        title={agentName}
                        subtitle={describeSessionStatus(session)}
                        accessory={<SessionStateBadge state={state} />}
                    />
                    <ListRow icon="folder-outline" title={getBaseName(workingDirectory)} subtitle={path} />
                </ListGroup>
                {resumeCommand !== undefined && !externalControl && (
                    <View>
                        <SectionCaption text={sessionStrings.continueOnComputer} />
                        <FencedCode text={resumeCommand} language="" title={sessionStrings.formatRunIn(path)} />
                        {state !== 'finished' && (
                            <AppText variant="metadata" color="tertiaryText" style={styles.note}>
                                {sessionStrings.endBeforeContinuing}
                            </AppText>
                        )}
                    </View>
                )}
                <SessionActions session={session} />
            </ScrollContent>
        </StackScreen>
    );
}

export function SessionDetailsScreen({ route }: ScreenProps<SessionRoutes['SessionDetails']>): ReactNode {
    const { sessionId } = route.params;
    return (
        <SessionLoader key={sessionId} sessionId={sessionId}>
            {(session) => <SessionDetails session={session} />}
        </SessionLoader>
    );
}

const styles = StyleSheet.create((theme) => ({
    note: { paddingTop: theme.spacing.sm },
}));
