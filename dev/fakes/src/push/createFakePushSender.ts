import type { PushMessage, PushSender } from '@sidedesk/server/push/pushSender';

export interface FakePushSender extends PushSender {
    /** Removes and returns the queued pushes of one device. */
    takePushes(pushToken: string): PushMessage[];
}

/** A push vendor that queues each push until the fake Push fetches it. */
export function createFakePushSender(onPush?: (message: PushMessage) => void): FakePushSender {
    const queuesByToken = new Map<string, PushMessage[]>();
    return {
        isAvailable: true,
        sendPush: async (message) => {
            queuesByToken.set(message.pushToken, [...(queuesByToken.get(message.pushToken) ?? []), message]);
            onPush?.(message);
            return 'sent';
        },
        takePushes: (pushToken) => {
            const messages = queuesByToken.get(pushToken) ?? [];
            queuesByToken.delete(pushToken);
            return messages;
        },
    };
}
