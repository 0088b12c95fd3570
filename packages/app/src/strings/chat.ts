import type { AgentFailure, ToolInvocation } from '@sidedesk/protocol';

export const chatStrings = {
    messageLabel: 'Message',
    formatPlaceholder: (agentName: string): string => `Message ${agentName}`,
    answerPlaceholder: 'Or say what to do instead',
    offlinePlaceholder: 'Read-only while offline',
    answerHint: 'Declines the request and replies',
    formatTooLong: (maxLength: number): string => `Too long. The limit is ${maxLength.toLocaleString()} characters.`,
    send: 'Send',
    stop: 'Stop',
    sending: 'Sending…',
    queued: 'Queued',
    notSent: 'Not sent',
    notSentYet: 'Not sent yet',
    discard: 'Discard',
    missingSessionTitle: 'Session not found',
    toolKinds: {
        execute: 'Command',
        read: 'Read',
        edit: 'Edit',
        search: 'Search',
        fetch: 'Web',
        other: 'Tool',
    } satisfies Record<ToolInvocation['toolKind'], string>,
    toolStatuses: { running: 'Pending', completed: 'Done', failed: 'Not done' } satisfies Record<
        ToolInvocation['status'],
        string
    >,
    failureTitles: {
        signed_out: 'The agent is signed out. Sign in on your computer, then retry.',
        quota: 'The agent reached its usage limit.',
        not_installed: 'The agent is no longer installed on your computer.',
        crashed: 'The agent stopped unexpectedly.',
        daemon_stopped: 'Sidedesk on your computer stopped during this turn. Send a message to continue.',
        open_on_computer: 'This conversation is open on your computer. Quit it there, then retry.',
        other: 'The agent could not finish.',
    } satisfies Record<AgentFailure['cause'], string>,
    formatResetTime: (time: string): string => `Resets ${time}.`,
};
