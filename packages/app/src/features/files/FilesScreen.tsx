import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { SharedDirectoriesContent } from '@/features/sharing/SharedDirectoriesContent';
import { fileStrings } from '@/strings/files';
import { FileBrowser } from './tree/FileBrowser';

export function FilesScreen(): ReactNode {
    const navigation = useNavigation();
    return (
        <TabScreen title={fileStrings.title}>
            <SharedDirectoriesContent>
                {(directories) => (
                    <FileBrowser
                        rootPaths={directories.map(({ path }) => path)}
                        onOpen={(path) => navigation.navigate('File', { path })}
                    />
                )}
            </SharedDirectoriesContent>
        </TabScreen>
    );
}
