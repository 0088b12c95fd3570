import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { NothingSharedState } from '@/features/sharing/NothingSharedState';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { processStrings } from '@/strings/processes';
import { AddDevServerForm } from './AddDevServerForm';

export function AddDevServerScreen(): ReactNode {
    const directoryQuery = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    return (
        <StackScreen title={processStrings.addDevServer}>
            <QueryContent query={directoryQuery}>
                {({ directories }) =>
                    directories[0] ? (
                        <AddDevServerForm directories={directories} defaultPath={directories[0].path} />
                    ) : (
                        <NothingSharedState />
                    )
                }
            </QueryContent>
        </StackScreen>
    );
}
