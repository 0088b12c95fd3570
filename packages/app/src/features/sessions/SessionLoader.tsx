import { type AgentSession, hasErrorCode } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';

interface SessionLoaderProps {
    sessionId: string;
    children: (session: AgentSession) => ReactNode;
}

/** Renders the screen of one session. The overview has only the recent sessions, so an older one is requested. */
export function SessionLoader({ sessionId, children }: SessionLoaderProps): ReactNode {
    const recentSession = useStore(useComputer().overview, ({ sessions }) =>
        sessions.find(({ id }) => id === sessionId),
    );
    const query = useDaemonQuery('session.get', { sessionId }, { isEnabled: !recentSession, isCachedOffline: true });
    const session = recentSession ?? (hasErrorCode(query.error, 'not_found') ? undefined : query.data?.session);
    if (session) {
        return children(session);
    }
    return (
        <StackScreen title={sessionStrings.session}>
            <QueryContent query={query}>{() => null}</QueryContent>
        </StackScreen>
    );
}
