import type { ChangeArea } from '@sidedesk/protocol';
import { useReloadingMutation } from '@/runtime/reloadingHooks';

export interface FileStaging {
    moveFile: (relativePath: string, from: ChangeArea) => void;
    moveAllFiles: (from: ChangeArea) => void;
    isMovingFile: (relativePath: string) => boolean;
    isMovingAllFiles: (from: ChangeArea) => boolean;
    /** Of the most recent action. */
    error: Error | null;
}

export function useFileStaging(repositoryPath: string, rootPath: string): FileStaging {
    const fileMove = useReloadingMutation('git.moveFile', { displayedQuery: 'git.status' });
    const allFilesMove = useReloadingMutation('git.moveAllFiles', { displayedQuery: 'git.status' });
    const getPath = (relativePath: string): string => `${rootPath}/${relativePath}`;
    return {
        moveFile: (relativePath, from) => fileMove.mutate({ path: getPath(relativePath), from }),
        moveAllFiles: (from) => allFilesMove.mutate({ repositoryPath, from }),
        isMovingFile: (relativePath) => fileMove.isPending && fileMove.variables.path === getPath(relativePath),
        isMovingAllFiles: (from) => allFilesMove.isPending && allFilesMove.variables.from === from,
        error: fileMove.submittedAt > allFilesMove.submittedAt ? fileMove.error : allFilesMove.error,
    };
}
