import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PendingState } from '@/components/PendingState';
import { QueryContent } from '@/components/QueryContent';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import type { ScreenProps } from '@/navigation/screenTable';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { processStrings } from '@/strings/processes';
import { DevServerActions } from './DevServerActions';
import { DevServerOutput } from './DevServerOutput';
import { DevServerSummary } from './DevServerSummary';
import { REFRESH_INTERVAL_MS } from './processHooks';
import { RemoveDevServerButton } from './RemoveDevServerButton';
import type { ProcessRoutes } from './routes';

export function DevServerScreen({ route }: ScreenProps<ProcessRoutes['DevServer']>): ReactNode {
    const { devServerId } = route.params;
    const { homeDirectory } = useComputerRecord();
    const listQuery = usePolledQuery('proc.list', {}, REFRESH_INTERVAL_MS);
    const devServer = listQuery.data?.devServers.find(({ id }) => id === devServerId);

    function renderContent(): ReactNode {
        // A dev server that was just added is not in the cached list.
        if (!devServer && !listQuery.isFetchedAfterMount) {
            return <PendingState />;
        }
        if (!devServer) {
            return (
                <EmptyState
                    icon="server-outline"
                    title={processStrings.removedTitle}
                    description={processStrings.removedDescription}
                />
            );
        }
        return (
            <ScrollContent>
                <Card>
                    <DevServerSummary devServer={devServer} />
                    <DevServerActions devServer={devServer} />
                </Card>
                <DevServerOutput devServerId={devServerId} />
            </ScrollContent>
        );
    }

    return (
        <StackScreen
            title={processStrings.devServer}
            subtitle={devServer && abbreviatePath(devServer.workingDirectory, homeDirectory)}
            headerActions={devServer && <RemoveDevServerButton devServer={devServer} />}
        >
            <QueryContent query={listQuery}>{renderContent}</QueryContent>
        </StackScreen>
    );
}
