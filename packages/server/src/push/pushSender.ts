import { ProtocolError, type PushData } from '@sidedesk/protocol';

export interface PushMessage {
    pushToken: string;
    title: string;
    body: string;
    data: PushData;
}

/** The adapter for a push vendor, such as APNs or FCM. */
export interface PushSender {
    /** While this is false, the server stores no push token. */
    isAvailable: boolean;
    /** `token_rejected` means that the token will never work again. Rejects when the vendor cannot be reached. */
    sendPush(message: PushMessage): Promise<'sent' | 'token_rejected'>;
}

/** For a server with no push vendor. */
export const unavailablePushSender: PushSender = {
    isAvailable: false,
    sendPush: () => Promise.reject(new ProtocolError('push_unavailable', 'This server has no push sender')),
};
