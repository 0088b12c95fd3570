export const tourStrings = {
    tipLabel: 'Tip',
    next: 'Next',
    done: 'Got it',
    skip: 'Skip',
    repeatTitle: 'Show tips again',
    repeatDescription: 'Short hints on each screen',
    repeatConfirmation: 'Tips will appear as you visit each screen',
};

/** In the order in which a screen shows them. The keys are stored in `toursSeen`, so they must not change. */
export const tourHints = {
    computerSwitcher: 'This is the computer you are working on. Tap it to switch or manage computers.',
    agentOptions: 'The mode sets how much the agent may do without asking you first.',
    composerTools: 'Attach a photo, pick one of the agent’s commands, or change its mode and model.',
    sessionMenu: 'Rename, archive or end this session, or continue it on your computer.',
    terminalKeys: 'Ctrl and Alt apply to the next key. Pinch the text to resize it, and hold it to copy.',
    changeFilter: 'Only staged changes are committed. Tap a file to stage single lines.',
    diffSelection: 'Tap lines to select them, or the header of a block for all of its lines.',
    fileSearch: 'Finds files by name in all of your shared folders.',
    copyPath: 'Copies this file’s path, ready to paste into a chat or a terminal.',
    addDevServer: 'Save a dev server here, and restart it from your phone when it dies.',
    pipelineJobs: 'Tap a job to read its log. Reruns and deploys always ask first.',
    remoteAccess: 'Turn this on to reach the computer when you are away from its network.',
};
export type TourHintId = keyof typeof tourHints;
