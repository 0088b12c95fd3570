import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { PendingState } from '@/components/PendingState';
import { StackScreen } from '@/components/StackScreen';
import { useConnectionStatus } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { SearchableSessions } from './SearchableSessions';

export function ArchivedSessionsScreen(): ReactNode {
    // Archived sessions are not cached, so only the computer can say that there are none.
    const emptyState =
        useConnectionStatus() === 'connected' ? (
            <EmptyState
                icon="archive-outline"
                title={sessionStrings.noArchivedTitle}
                description={sessionStrings.noArchivedDescription}
            />
        ) : (
            <PendingState />
        );
    return (
        <StackScreen title={sessionStrings.archivedSessions}>
            <SearchableSessions isArchived emptyState={emptyState} />
        </StackScreen>
    );
}
