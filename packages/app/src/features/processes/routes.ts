export type ProcessRoutes = {
    Processes: undefined;
};
