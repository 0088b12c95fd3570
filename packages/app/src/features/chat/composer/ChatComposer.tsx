import { type AgentSession, isTurnInProgress, type Question } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { AttachPhotoButton } from '@/features/photos/AttachPhotoButton';
import { useAgentOptions } from '@/features/sessions/useAgentOptions';
import { TourTarget } from '@/features/tours/TourTarget';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';
import { CommandButton } from './CommandButton';
import { Composer } from './Composer';
import { SessionSettingsButton } from './SessionSettingsButton';
import { useChatDraft } from './useChatDraft';

interface ChatComposerProps {
    session: AgentSession;
    /** The pending question that is displayed above the composer. */
    question?: Question;
}

export function ChatComposer({ session, question }: ChatComposerProps): ReactNode {
    const isOffline = useIsOffline();
    const interruption = useDaemonMutation('session.interrupt');
    const options = useAgentOptions(session.agentId, session.workingDirectory);
    const { text, attachments, changeText, sendDraft } = useChatDraft(session.id, question?.id);
    const takesOnlyAnswers = session.externalControl === 'exclusive';

    if (takesOnlyAnswers && !question) {
        return (
            <View style={styles.notice}>
                <Banner
                    tone="neutral"
                    icon="desktop-outline"
                    title={sessionStrings.openOnComputer}
                    message={chatStrings.formatOpenOnComputer(session.agentName)}
                />
            </View>
        );
    }
    return (
        <Composer
            text={text}
            placeholder={
                question
                    ? chatStrings.answerPlaceholders[question.kind]
                    : chatStrings.formatPlaceholder(session.agentName)
            }
            attachments={attachments}
            commands={options.commands}
            hint={question && text ? chatStrings.answerHints[question.kind] : undefined}
            errorText={interruption.error && isTurnInProgress(session) ? describeError(interruption.error) : undefined}
            isAnswering={question !== undefined}
            onChangeText={changeText}
            onSend={sendDraft}
            tools={
                <TourTarget hintId="composerTools" style={styles.tools}>
                    {!takesOnlyAnswers && <AttachPhotoButton attachments={attachments} />}
                    {!question && <CommandButton text={text} commands={options.commands} onChangeText={changeText} />}
                    {!question && !session.externalControl && (
                        <SessionSettingsButton session={session} options={options} />
                    )}
                </TourTarget>
            }
            actions={
                isTurnInProgress(session) &&
                !takesOnlyAnswers && (
                    <IconButton
                        icon="stop-circle-outline"
                        label={chatStrings.stop}
                        isPending={interruption.isPending}
                        isDisabled={isOffline}
                        onPress={() => interruption.mutate({ sessionId: session.id })}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    tools: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
    notice: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
}));
