import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { Button, type ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PendingState } from '@/components/PendingState';
import { TabScreen } from '@/components/TabScreen';
import { useAgentTerminals } from '@/features/terminal/useTerminalList';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { buildPinnedRows } from './buildAgentRows';
import { SearchableSessions } from './SearchableSessions';

function AgentList(): ReactNode {
    const navigation = useNavigation();
    const overview = useStore(useComputer().overview);
    const hasAgentTerminals = useAgentTerminals().length > 0;
    const pinnedRows = useMemo(() => buildPinnedRows(overview, hasAgentTerminals), [overview, hasAgentTerminals]);
    const newSessionAction: ButtonAction = {
        label: sessionStrings.newSession,
        icon: 'add',
        isDisabled: useIsOffline(),
        onPress: () => navigation.navigate('NewSession'),
    };

    if (!overview.isLoaded) {
        return <PendingState />;
    }
    return (
        <SearchableSessions
            isArchived={false}
            pinnedRows={pinnedRows}
            emptyState={
                <EmptyState
                    icon="chatbubbles-outline"
                    title={sessionStrings.emptyTitle}
                    description={sessionStrings.emptyDescription}
                    action={newSessionAction}
                />
            }
            floatingButton={!newSessionAction.isDisabled && <Button {...newSessionAction} />}
        />
    );
}

export function AgentsScreen(): ReactNode {
    const navigation = useNavigation();
    return (
        <TabScreen
            title={sessionStrings.tabTitle}
            headerAction={
                <IconButton
                    icon="archive-outline"
                    label={sessionStrings.archivedSessions}
                    onPress={() => navigation.navigate('ArchivedSessions')}
                />
            }
        >
            <AgentList />
        </TabScreen>
    );
}
