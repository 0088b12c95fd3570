export const moreStrings = {
    title: 'More',
    toolsCaption: 'On this computer',
    helpCaption: 'Help',
    notifications: 'Notifications',
    notificationsDescription: 'Questions, failures and finished work',
    processes: 'Processes',
    processesDescription: 'Running programs, ports and dev servers',
    pipelines: 'CI/CD',
    pipelinesDescription: 'Pipelines, logs and deploy approvals',
    settingsCaption: 'Settings',
    formatPairedCount: (count: number): string => `${count} paired`,
};
