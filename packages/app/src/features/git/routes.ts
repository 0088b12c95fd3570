import type { DiffSource } from '@sidedesk/protocol';

export type GitRoutes = {
    Repository: { repositoryPath: string };
    /** An absolute path. The screen finds its repository and, without `source`, the area in which it has changes. */
    Diff: { path: string; source?: DiffSource };
    NewCommit: { repositoryPath: string };
    Commit: { repositoryPath: string; commitId: string };
    Push: { repositoryPath: string };
};
