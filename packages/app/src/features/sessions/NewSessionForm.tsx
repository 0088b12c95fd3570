import { StackActions, useNavigation } from '@react-navigation/native';
import { type AgentSummary, hasErrorCode, type SharedDirectory } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScrollContent } from '@/components/ScrollContent';
import { Composer } from '@/features/chat/Composer';
import { DirectoryPicker } from '@/features/sharing/DirectoryPicker';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { useSavedText } from '@/runtime/useSavedText';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';
import { AgentPicker } from './AgentPicker';

interface NewSessionFormProps {
    agents: AgentSummary[];
    directories: SharedDirectory[];
    defaultAgent: AgentSummary;
    defaultPath: string;
}

export function NewSessionForm({ agents, directories, defaultAgent, defaultPath }: NewSessionFormProps): ReactNode {
    const navigation = useNavigation();
    const { homeDirectory } = useComputerRecord();
    const [agentId, setAgentId] = useState(defaultAgent.id);
    const [workingDirectory, setWorkingDirectory] = useState(defaultPath);
    const [text, setText] = useSavedText('draft/newSession');
    const starting = useDaemonMutation('session.start');
    const agent = agents.find(({ id }) => id === agentId) ?? defaultAgent;
    const needsTrust = hasErrorCode(starting.error, 'directory_not_trusted');

    function startSession(shouldTrustDirectory: boolean): void {
        starting.mutate(
            { agentId: agent.id, workingDirectory, text, shouldTrustDirectory },
            {
                onSuccess: ({ session }) => {
                    setText('');
                    navigation.dispatch(StackActions.replace('Chat', { sessionId: session.id }));
                },
            },
        );
    }

    return (
        <>
            <ScrollContent>
                {starting.error && !needsTrust && <Banner message={describeError(starting.error)} />}
                <AgentPicker agents={agents} selectedAgent={agent} onSelect={setAgentId} />
                <DirectoryPicker
                    sharedDirectories={directories}
                    selectedPath={workingDirectory}
                    onSelect={setWorkingDirectory}
                />
            </ScrollContent>
            <Composer
                text={text}
                placeholder={sessionStrings.promptPlaceholder}
                isSending={starting.isPending}
                onChangeText={setText}
                onSend={() => startSession(false)}
            />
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
