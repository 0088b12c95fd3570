import type { AgentSession } from '@sidedesk/protocol';

export const sessionStrings = {
    tabTitle: 'Agents',
    states: {
        running: 'Running',
        waiting: 'Waiting',
        idle: 'Idle',
        finished: 'Finished',
        failed: 'Failed',
    } satisfies Record<AgentSession['state'], string>,
    needsAnswer: 'Needs your answer',
    sessions: 'Sessions',
    emptyTitle: 'No sessions yet',
    emptyDescription: 'Start an agent in one of your shared folders. Its questions appear here.',
    newSession: 'New session',
    tool: 'Tool',
    chooseTool: 'Choose a tool',
    notInstalled: 'Not installed',
    noAgentTitle: 'No coding agent found',
    formatNoAgentDescription: (names: string[]): string =>
        `Install one of these on your computer: ${names.join(', ')}.`,
    checkAgain: 'Check again',
    promptPlaceholder: 'What should the agent do?',
    trustTitle: 'Trust this folder?',
    formatTrustDescription: (agentName: string, path: string): string =>
        `${agentName} runs the hooks and settings in ${path} without asking, and can reach files outside it. ` +
        'Continue only if you trust where this code came from.',
    trustConfirm: 'Trust and start',
};

export const sessionErrorStrings = {
    agent_not_installed: 'That agent is not installed on your computer.',
    agent_without_chat: 'That agent runs only in a terminal.',
    image_invalid: 'That photo did not arrive intact. Try again.',
    image_too_large: 'That photo is too large. The limit is 2,048 pixels and 10 MB.',
    session_open_on_computer: 'This session is open on your computer. Quit it there first.',
    directory_not_trusted: 'Trust this folder to start an agent in it.',
    shell_timeout: 'The shell on your computer took too long to start. Check its startup files and try again.',
};
