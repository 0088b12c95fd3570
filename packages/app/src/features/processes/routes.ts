export type ProcessRoutes = {
    Processes: undefined;
    DevServer: { devServerId: string };
    AddDevServer: undefined;
};
