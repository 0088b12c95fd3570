import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { StackScreen } from '@/components/StackScreen';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { commitStrings, gitStrings } from '@/strings/git';
import { CommandOutcome } from '../CommandOutcome';
import { GitQueryContent } from '../GitQueryContent';
import type { GitRoutes } from '../routes';
import { useFileListQuery } from '../useFileListQuery';
import { useRefetchOnChange } from '../useRefetchOnChange';
import { CommitForm } from './CommitForm';
import { CommitReview } from './CommitReview';
import { useCommitDraft } from './useCommitDraft';

function NewCommitContent({ repositoryPath }: GitRoutes['NewCommit']): ReactNode {
    const navigation = useNavigation();
    const { query } = useFileListQuery('git.status', { repositoryPath });
    useRefetchOnChange(repositoryPath, query);
    const draft = useCommitDraft(repositoryPath);

    if (draft.result?.outcome !== 'committed') {
        return (
            <GitQueryContent query={query}>{(status) => <CommitForm status={status} draft={draft} />}</GitQueryContent>
        );
    }
    const { commitId, output, wasAltered } = draft.result;
    const notice = (
        <CommandOutcome
            tone={wasAltered ? 'information' : 'success'}
            title={commitStrings.committedTitle}
            description={wasAltered ? commitStrings.alteredDescription : commitStrings.committedDescription}
            output={output}
        />
    );
    return (
        <>
            <CommitReview repositoryPath={repositoryPath} commitId={commitId} notice={notice} />
            <ActionBar>
                <Button label={gitStrings.done} onPress={() => navigation.goBack()} />
            </ActionBar>
        </>
    );
}

export function NewCommitScreen({ route }: ScreenProps<GitRoutes['NewCommit']>): ReactNode {
    const { repositoryPath } = route.params;
    return (
        <StackScreen title={commitStrings.commit} subtitle={getBaseName(repositoryPath)}>
            <NewCommitContent key={repositoryPath} repositoryPath={repositoryPath} />
        </StackScreen>
    );
}
