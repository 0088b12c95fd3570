import type { AlertKind } from '@sidedesk/protocol';

export const notificationStrings = {
    formatQuestion: (agentName: string, riskText: string): string => `${agentName} is asking. ${riskText}`,
    formatChoice: (agentName: string): string => `${agentName} has a question for you.`,
    formatFailed: (agentName: string): string => `${agentName} failed and needs your attention.`,
    formatFinished: (agentName: string): string => `${agentName} finished.`,
    actions: { allow: 'Allow', deny: 'Deny', reply: 'Reply' },
    replyPlaceholder: 'Your answer',
    send: 'Send',
    agentChannel: 'Agents',
    connectionChannel: 'Background connection',
    foregroundServiceTitle: 'Staying connected while an agent works',
    unlockPrompts: { allow: 'Unlock to allow this', deny: 'Unlock to deny this', reply: 'Unlock to send your reply' },

    answerFailedTitle: 'Answer not delivered',
    replyKept: 'Your reply is kept in the chat.',
    acknowledge: 'OK',
};

export const notificationSettingStrings = {
    title: 'Notifications',
    permissionMissingTitle: 'Notifications are off',
    permissionMissingDescription: 'Waiting questions show only as a badge on the Agents tab.',
    turnOn: 'Turn on',
    kindsCaption: 'Notify me about',
    kinds: {
        question: { title: 'Questions', subtitle: 'An agent waits for your answer' },
        failed: { title: 'Failures', subtitle: 'An agent stops with an error' },
        finished: { title: 'Finished work', subtitle: 'An agent finishes while you are away' },
    } satisfies Record<AlertKind, { title: string; subtitle: string }>,
    backgroundCaption: 'When the app is not open',
    push: 'Push notifications',
    pushDescription: 'Sent through the Sidedesk server',
    pushOffline: 'Connect to your computer to turn this on',
    pushUnavailable: 'Not available in this version of the app',
    pushConsentTitle: 'Turn on push notifications?',
    pushConsentDescription:
        'Only a push can reach this device while the app is asleep, so your computer will contact the Sidedesk ' +
        'server, even on your own network. The server learns when an agent asks, fails or finishes. It never sees a ' +
        'topic, a command or a file. You need no account.',
    stayConnected: 'Stay connected',
    stayConnectedDescription: 'While an agent works. Needs no server, but uses more battery',
    backgroundWarning: 'With these settings, notifications stop a few seconds after you leave the app.',
    sendTest: 'Send a test notification',
    testSent: 'Sent. If nothing appeared, check Focus or Do Not Disturb.',
    testTitle: 'Notifications work',
    testBody: 'This is how you will hear from your agents.',
    privacyNote: 'A locked screen never shows a command, and answering needs an unlock.',
};

export const notificationErrorStrings = {
    push_unavailable: 'Push notifications are not available right now.',
    unknown_push_handle: 'Push notifications have expired. Turn them off and on again.',
    unlock_failed: 'Answering from a notification needs your passcode, face or fingerprint.',
};
