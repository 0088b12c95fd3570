import type { AgentSummary, SharedDirectory } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { isWithinDirectory } from '@/features/chat/chatPaths';
import { NothingSharedState } from '@/features/sharing/NothingSharedState';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { NewSessionForm } from './NewSessionForm';

export function NewSessionScreen(): ReactNode {
    const { overview } = useComputer();
    const agentQuery = useDaemonQuery('agent.list', {}, { isCachedOffline: true });
    const directoryQuery = useDaemonQuery('share.list', {}, { isCachedOffline: true });

    /** The defaults are those of the most recent session, where they are still available. */
    function renderForm(agents: AgentSummary[], directories: SharedDirectory[]): ReactNode {
        const [lastSession] = overview.getState().sessions;
        const installedAgents = agents.filter((agent) => agent.isInstalled);
        const defaultAgent = installedAgents.find(({ id }) => id === lastSession?.agentId) ?? installedAgents[0];
        const isLastPathShared =
            lastSession && directories.some(({ path }) => isWithinDirectory(lastSession.workingDirectory, path));
        const defaultPath = isLastPathShared ? lastSession.workingDirectory : directories[0]?.path;

        if (!defaultAgent) {
            return (
                <EmptyState
                    icon="sparkles-outline"
                    title={sessionStrings.noAgentTitle}
                    description={sessionStrings.formatNoAgentDescription(agents.map(({ name }) => name))}
                    action={{
                        label: sessionStrings.checkAgain,
                        isPending: agentQuery.isFetching,
                        onPress: () => void agentQuery.refetch(),
                    }}
                />
            );
        }
        if (defaultPath === undefined) {
            return <NothingSharedState />;
        }
        return (
            <NewSessionForm
                agents={agents}
                directories={directories}
                defaultAgent={defaultAgent}
                defaultPath={defaultPath}
            />
        );
    }

    return (
        <StackScreen title={sessionStrings.newSession}>
            <QueryContent query={agentQuery}>
                {({ agents }) => (
                    <QueryContent query={directoryQuery}>
                        {({ directories }) => renderForm(agents, directories)}
                    </QueryContent>
                )}
            </QueryContent>
        </StackScreen>
    );
}
