export type FileRoutes = {
    /** `path` is absolute. It may also be a directory, missing or not shared. */
    File: { path: string };
};
