export type CiRoutes = {
    Pipelines: undefined;
};
