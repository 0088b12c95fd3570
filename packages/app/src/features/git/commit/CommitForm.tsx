import { MAX_COMMIT_MESSAGE_LENGTH, type RepositoryStatus } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionBar } from '@/components/ActionBar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { commitStrings, gitErrorStrings } from '@/strings/git';
import { CommandOutcome } from '../CommandOutcome';
import { FileChangeRow } from '../FileChangeRow';
import { GitErrorBanner } from '../GitErrorBanner';
import { canCommit, CommitBlockers } from './CommitBlockers';
import type { CommitDraft } from './useCommitDraft';

const MAX_LISTED_FILE_COUNT = 20;

function StagedFiles({ status: { rootPath, staged } }: { status: RepositoryStatus }): ReactNode {
    if (staged.totalCount === 0) {
        return <Banner tone="neutral" message={gitErrorStrings.git_nothing_staged} />;
    }
    return (
        <>
            <ListGroup caption={commitStrings.stagedFiles}>
                {staged.files.slice(0, MAX_LISTED_FILE_COUNT).map((change) => (
                    <FileChangeRow key={change.relativePath} rootPath={rootPath} change={change} source="staged" />
                ))}
            </ListGroup>
            {staged.totalCount > MAX_LISTED_FILE_COUNT && (
                <Footnote text={commitStrings.formatMoreFiles(staged.totalCount - MAX_LISTED_FILE_COUNT)} />
            )}
        </>
    );
}

export function CommitForm({ status, draft }: { status: RepositoryStatus; draft: CommitDraft }): ReactNode {
    const isOffline = useIsOffline();
    const { message, result, isPending } = draft;

    function handleCommitPress(): void {
        Keyboard.dismiss();
        draft.submitCommit();
    }

    return (
        <>
            {/* The key returns the scroll position to the top, where a failure appears. */}
            <ScrollContent key={result?.outcome}>
                {result && result.outcome !== 'committed' && (
                    <CommandOutcome
                        tone="error"
                        title={commitStrings.failureTitles[result.outcome]}
                        description={commitStrings.failureDescriptions[result.outcome]}
                        output={result.output}
                    />
                )}
                <CommitBlockers status={status} />
                {status.branch.name === null && <Banner tone="information" message={commitStrings.detachedNotice} />}
                <TextField
                    label={commitStrings.messageLabel}
                    placeholder={commitStrings.messagePlaceholder}
                    value={message}
                    onChangeText={draft.setMessage}
                    maxLength={MAX_COMMIT_MESSAGE_LENGTH}
                    readOnly={isPending}
                    multiline
                    style={styles.messageInput}
                />
                <StagedFiles status={status} />
            </ScrollContent>
            <ActionBar notice={<GitErrorBanner error={draft.error} />}>
                <Button
                    icon="git-commit-outline"
                    label={commitStrings.formatCommitFiles(status.staged.totalCount, status.branch.name)}
                    isPending={isPending}
                    isDisabled={isOffline || !canCommit(status) || message.trim() === ''}
                    onPress={handleCommitPress}
                />
            </ActionBar>
        </>
    );
}

const styles = StyleSheet.create({
    messageInput: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
