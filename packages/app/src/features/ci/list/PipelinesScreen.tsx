import type { CiConnection } from '@sidedesk/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { useQueryReloader } from '@/runtime/reloadingHooks';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import { CardNote } from '../CardNote';
import { ProjectCard } from './ProjectCard';
import { ProviderCard } from './ProviderCard';

interface ProjectEntry {
    connection: CiConnection;
    /** Undefined for a connection that has no project. */
    project?: string;
}

function listProjectEntries(connection: CiConnection): ProjectEntry[] {
    return connection.projects.length > 0
        ? connection.projects.map((project) => ({ connection, project }))
        : [{ connection }];
}

function ProjectEntryCard({ connection: { name, provider }, project }: ProjectEntry): ReactNode {
    if (project !== undefined) {
        return <ProjectCard provider={provider} reference={{ connectionName: name, project }} />;
    }
    return (
        <ProviderCard provider={provider} title={name} subtitle={ciStrings.providers[provider]}>
            <CardNote text={ciStrings.noProjectDescription} />
        </ProviderCard>
    );
}

export function PipelinesScreen(): ReactNode {
    const query = useDaemonQuery('ci.connections', {}, { isCachedOffline: true });
    const reloadQueries = useQueryReloader();
    const refresh = useMutation({ mutationFn: () => reloadQueries('ci.connections', 'ci.pipelines') });
    const refreshAction = {
        onPress: (): void => refresh.mutate(),
        isPending: refresh.isPending,
        isDisabled: useIsOffline(),
    };

    return (
        <StackScreen
            title={ciStrings.title}
            headerActions={<IconButton icon="refresh-outline" label={ciStrings.refresh} {...refreshAction} />}
        >
            <QueryContent query={query}>
                {({ connections }) =>
                    connections.length === 0 ? (
                        <EmptyState
                            icon="git-network-outline"
                            title={ciStrings.noProviderTitle}
                            description={ciStrings.noProviderDescription}
                            action={{ label: ciStrings.checkAgain, ...refreshAction }}
                        />
                    ) : (
                        <CardList
                            data={connections.flatMap(listProjectEntries)}
                            renderItem={({ item }) => <ProjectEntryCard {...item} />}
                            keyExtractor={({ connection, project }) => `${connection.name} ${project}`}
                        />
                    )
                }
            </QueryContent>
        </StackScreen>
    );
}
