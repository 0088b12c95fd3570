import type { ReactNode } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { abbreviateCommitId } from '@/formatting/abbreviateCommitId';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { commitStrings } from '@/strings/git';
import type { GitRoutes } from '../routes';
import { CommitReview } from './CommitReview';

export function CommitScreen({ route }: ScreenProps<GitRoutes['Commit']>): ReactNode {
    const { repositoryPath, commitId } = route.params;
    return (
        <StackScreen
            title={commitStrings.formatTitle(abbreviateCommitId(commitId))}
            subtitle={getBaseName(repositoryPath)}
        >
            <CommitReview key={commitId} repositoryPath={repositoryPath} commitId={commitId} />
        </StackScreen>
    );
}
