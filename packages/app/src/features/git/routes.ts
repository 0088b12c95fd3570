export type GitRoutes = {
    /** An absolute path. The screen finds its repository. */
    Diff: { path: string };
};
