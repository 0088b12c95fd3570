export type ComputerRoutes = {
    Computers: undefined;
    Computer: { fingerprint: string };
};
