import type { CommitResult } from '@sidedesk/protocol';
import { useSavedText } from '@/runtime/useSavedText';
import { useReloadingMutation } from '@/runtime/reloadingHooks';

export interface CommitDraft {
    message: string;
    setMessage: (message: string) => void;
    submitCommit: () => void;
    isPending: boolean;
    result?: CommitResult;
    error: Error | null;
}

/** The message is stored on this device until a commit with it succeeds. */
export function useCommitDraft(repositoryPath: string): CommitDraft {
    const [message, setMessage] = useSavedText(`commitMessage/${repositoryPath}`);
    const { mutate, isPending, data, error } = useReloadingMutation('git.commit', {
        backgroundQueries: ['git.status', 'git.repositories'],
        onSuccess: ({ outcome }) => {
            if (outcome === 'committed') {
                setMessage('');
            }
        },
    });
    const submitCommit = (): void => mutate({ repositoryPath, message });
    return { message, setMessage, submitCommit, isPending, result: data, error };
}
