import type { SharedDirectory } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { NothingSharedState } from './NothingSharedState';

interface SharedDirectoriesContentProps {
    children: (directories: [SharedDirectory, ...SharedDirectory[]]) => ReactNode;
}

/** Renders `children` when at least one directory is shared, and otherwise says how to share one. */
export function SharedDirectoriesContent({ children }: SharedDirectoriesContentProps): ReactNode {
    const query = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    return (
        <QueryContent query={query}>
            {({ directories: [first, ...others] }) => (first ? children([first, ...others]) : <NothingSharedState />)}
        </QueryContent>
    );
}
