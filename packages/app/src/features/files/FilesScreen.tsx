import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { TabScreen } from '@/components/TabScreen';
import { NothingSharedState } from '@/features/sharing/NothingSharedState';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { fileStrings } from '@/strings/files';
import { FileBrowser } from './tree/FileBrowser';

export function FilesScreen(): ReactNode {
    const navigation = useNavigation();
    const query = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    return (
        <TabScreen title={fileStrings.title}>
            <QueryContent query={query}>
                {({ directories }) =>
                    directories.length === 0 ? (
                        <NothingSharedState />
                    ) : (
                        <FileBrowser
                            rootPaths={directories.map(({ path }) => path)}
                            onOpen={(path) => navigation.navigate('File', { path })}
                        />
                    )
                }
            </QueryContent>
        </TabScreen>
    );
}
