import type { AgentFailure, Question, ToolInvocation } from '@sidedesk/protocol';

export const chatStrings = {
    messageLabel: 'Message',
    formatPlaceholder: (agentName: string): string => `Message ${agentName}`,
    answerPlaceholders: {
        permission: 'Or reply instead',
        choice: 'Or reply instead',
        plan: 'Or ask for changes',
    } satisfies Record<Question['kind'], string>,
    offlinePlaceholder: 'Read-only while offline',
    answerHints: {
        permission: 'Declines the request and replies',
        choice: 'Replies instead of choosing',
        plan: 'Asks for changes to the plan',
    } satisfies Record<Question['kind'], string>,
    formatOpenOnComputer: (agentName: string): string =>
        `${agentName} takes messages from one place at a time. Quit it there to continue here. ` +
        'Its questions reach this phone once you have run "sidedesk hooks enable".',
    commands: 'Commands',
    formatTooLong: (maxLength: number): string => `Too long. The limit is ${maxLength.toLocaleString()} characters.`,
    send: 'Send',
    stop: 'Stop',
    sending: 'Sending…',
    deliveryStates: { queued: 'Queued', sent: 'Sent', confirmed: undefined, failed: 'Not sent' },
    notSent: 'Not sent',
    notSentYet: 'Not sent yet',
    discard: 'Discard',
    showLatest: 'Show the latest message',
    copy: 'Copy',
    copied: 'Copied',
    copyCode: 'Copy code',
    copyMessage: 'Copy message',
    openFile: 'Open file',
    openDiff: 'Open diff',
    formatOpenDiff: (fileName: string): string => `Open diff of ${fileName}`,
    formatMoreLines: (count: number): string => (count === 1 ? '1 more line' : `${count.toLocaleString()} more lines`),
    formatOutputTruncated: (count: number): string =>
        `Too long to show in full. ${count.toLocaleString()} characters in the middle are left out.`,
    formatToolGroup: (callCount: number, failedCount: number): string =>
        failedCount > 0 ? `${callCount} steps, ${failedCount} not done` : `${callCount} steps`,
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
        signed_out: 'The agent is signed out. Sign in, then retry.',
        quota: 'The agent reached its usage limit.',
        not_installed: 'The agent is no longer installed on your computer.',
        crashed: 'The agent stopped unexpectedly.',
        daemon_stopped: 'Sidedesk on your computer stopped during this turn. Send a message to continue.',
        open_on_computer: 'This conversation is open on your computer. Quit it there, then retry.',
        other: 'The agent could not finish.',
    } satisfies Record<AgentFailure['cause'], string>,
    signIn: 'Sign in from a terminal',
};

export const photoStrings = {
    attach: 'Attach photo',
    takePhoto: 'Take a photo',
    chooseFromLibrary: 'Choose from library',
    remove: 'Remove photo',
    uploading: 'Uploading photo',
    pickFailed: 'That photo could not be opened. Try another one.',
    cameraDenied: 'To take a photo, allow Sidedesk to use the camera.',
    formatPhotoCount: (count: number): string => (count === 1 ? '1 photo' : `${count} photos`),
    imageTitle: 'Image',
    openImage: 'Open image',
};
