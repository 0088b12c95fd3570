export const moreStrings = {
    title: 'More',
    toolsCaption: 'On this computer',
    processes: 'Processes',
    processesDescription: 'Running programs, ports and dev servers',
    pipelines: 'CI/CD',
    pipelinesDescription: 'Pipelines, logs and deploy approvals',
    settingsCaption: 'Settings',
    formatPairedCount: (count: number): string => `${count} paired`,
};
