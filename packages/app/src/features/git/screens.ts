import type { ScreenTable } from '@/navigation/screenTable';
import { RepositoryScreen } from './changes/RepositoryScreen';
import { CommitScreen } from './commit/CommitScreen';
import { NewCommitScreen } from './commit/NewCommitScreen';
import { DiffScreen } from './diff/DiffScreen';
import { PushScreen } from './push/PushScreen';
import type { GitRoutes } from './routes';

export const gitScreens: ScreenTable<GitRoutes> = {
    Repository: RepositoryScreen,
    Diff: DiffScreen,
    NewCommit: NewCommitScreen,
    Commit: CommitScreen,
    Push: PushScreen,
};
