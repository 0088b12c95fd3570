import type { ReactNode } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { GitQueryContent } from '../GitQueryContent';
import type { GitRoutes } from '../routes';
import { useFileListQuery } from '../useFileListQuery';
import { useRefetchOnChange } from '../useRefetchOnChange';
import { ChangeList } from './ChangeList';

function RepositoryContent({ repositoryPath }: GitRoutes['Repository']): ReactNode {
    const { query, paging } = useFileListQuery('git.status', { repositoryPath });
    useRefetchOnChange(repositoryPath, query);
    return (
        <GitQueryContent query={query}>
            {(status) => <ChangeList repositoryPath={repositoryPath} status={status} paging={paging} />}
        </GitQueryContent>
    );
}

export function RepositoryScreen({ route }: ScreenProps<GitRoutes['Repository']>): ReactNode {
    const { repositoryPath } = route.params;
    const { homeDirectory } = useComputerRecord();
    return (
        <StackScreen title={getBaseName(repositoryPath)} subtitle={abbreviatePath(repositoryPath, homeDirectory)}>
            <RepositoryContent key={repositoryPath} repositoryPath={repositoryPath} />
        </StackScreen>
    );
}
