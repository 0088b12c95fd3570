export type FileRoutes = {
    File: { path: string };
};
