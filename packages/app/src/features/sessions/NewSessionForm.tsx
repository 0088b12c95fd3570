import { StackActions, useNavigation } from '@react-navigation/native';
import { type AgentSummary, hasErrorCode, type SessionSettings, type SharedDirectory } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScrollContent } from '@/components/ScrollContent';
import { CommandButton } from '@/features/chat/composer/CommandButton';
import { Composer } from '@/features/chat/composer/Composer';
import { AttachPhotoButton } from '@/features/photos/AttachPhotoButton';
import { usePhotoAttachments } from '@/features/photos/usePhotoAttachments';
import { DirectoryPicker } from '@/features/sharing/DirectoryPicker';
import { useOpenTerminal } from '@/features/terminal/useOpenTerminal';
import { TourTarget } from '@/features/tours/TourTarget';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useComputerRecord, useIsOffline } from '@/runtime/runtimeHooks';
import { useSavedText } from '@/runtime/useSavedText';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';
import { AgentOptionPicker } from './AgentOptionPicker';
import { AgentPicker } from './AgentPicker';
import { useAgentOptions } from './useAgentOptions';

const DRAFT_KEY = 'draft/newSession';

interface NewSessionFormProps {
    agents: AgentSummary[];
    directories: SharedDirectory[];
    defaultAgent: AgentSummary;
    defaultPath: string;
}

export function NewSessionForm({ agents, directories, defaultAgent, defaultPath }: NewSessionFormProps): ReactNode {
    const navigation = useNavigation();
    const { homeDirectory } = useComputerRecord();
    const isOffline = useIsOffline();
    const openTerminal = useOpenTerminal();
    const [agentId, setAgentId] = useState(defaultAgent.id);
    const [workingDirectory, setWorkingDirectory] = useState(defaultPath);
    const [text, setText] = useSavedText(DRAFT_KEY);
    const attachments = usePhotoAttachments(DRAFT_KEY);
    const [settings, setSettings] = useState<SessionSettings>({});
    const starting = useDaemonMutation('session.start');
    const agent = agents.find(({ id }) => id === agentId) ?? defaultAgent;
    const { modes, models, commands } = useAgentOptions(agent.id, workingDirectory);
    const { modeId = modes[0]?.id, modelId } = settings;
    const needsTrust = hasErrorCode(starting.error, 'directory_not_trusted');

    function selectAgent(newAgentId: string): void {
        setAgentId(newAgentId);
        setSettings({});
    }

    function startSession(shouldTrustDirectory: boolean): void {
        starting.mutate(
            {
                agentId: agent.id,
                workingDirectory,
                modeId,
                modelId,
                text,
                imageIds: attachments.listPhotoIds(),
                shouldTrustDirectory,
            },
            {
                onSuccess: ({ session }) => {
                    setText('');
                    attachments.removeAllPhotos();
                    navigation.dispatch(StackActions.replace('Chat', { sessionId: session.id }));
                },
            },
        );
    }

    return (
        <>
            <ScrollContent>
                <AgentPicker agents={agents} selectedAgent={agent} onSelect={selectAgent} />
                <DirectoryPicker
                    sharedDirectories={directories}
                    selectedPath={workingDirectory}
                    onSelect={setWorkingDirectory}
                />
                {agent.hasChat ? (
                    <>
                        <AgentOptionPicker
                            caption={sessionStrings.model}
                            icon="hardware-chip-outline"
                            options={models}
                            selectedId={modelId}
                            onSelect={(id) => setSettings({ ...settings, modelId: id })}
                        />
                        <TourTarget hintId="agentOptions" style={styles.tourTarget}>
                            <AgentOptionPicker
                                caption={sessionStrings.mode}
                                icon="shield-outline"
                                options={modes}
                                selectedId={modeId}
                                onSelect={(id) => setSettings({ ...settings, modeId: id })}
                            />
                        </TourTarget>
                    </>
                ) : (
                    <Button
                        icon="terminal-outline"
                        label={sessionStrings.openInTerminal}
                        isDisabled={isOffline}
                        onPress={() => openTerminal({ type: 'agent', agentId: agent.id, workingDirectory })}
                    />
                )}
            </ScrollContent>
            {agent.hasChat && (
                <Composer
                    text={text}
                    placeholder={sessionStrings.promptPlaceholder}
                    attachments={attachments}
                    commands={commands}
                    errorText={starting.error && !needsTrust ? describeError(starting.error) : undefined}
                    isSending={starting.isPending}
                    onChangeText={setText}
                    onSend={() => startSession(false)}
                    tools={
                        <>
                            <AttachPhotoButton attachments={attachments} />
                            <CommandButton text={text} commands={commands} onChangeText={setText} />
                        </>
                    }
                />
            )}
            <ConfirmSheet
                isOpen={needsTrust}
                onClose={starting.reset}
                title={sessionStrings.trustTitle}
                description={sessionStrings.formatTrustDescription(
                    agent.name,
                    abbreviatePath(workingDirectory, homeDirectory),
                )}
                action={{
                    label: sessionStrings.trustConfirm,
                    isDisabled: !needsTrust,
                    onPress: () => startSession(true),
                }}
            />
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    // Keeps the tour's ring clear of the caption.
    tourTarget: { margin: -theme.spacing.sm, padding: theme.spacing.sm },
}));
