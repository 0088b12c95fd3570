import { ProtocolError } from '@sidedesk/protocol';
import type { DisplayedNotification } from './notifier';

/** The adapter for a push vendor, such as APNs or FCM. The system displays a push without running the app. */
export interface Push {
    isAvailable: boolean;
    /** Resolves with this device's current push token. */
    registerDevice(): Promise<string>;
    /** Reports a push that arrives while the app is in the foreground. */
    onReceive(listener: (notification: DisplayedNotification) => void): void;
    /** Subscribe at startup. Also reports the tap that launched the app. */
    onTap(listener: (notification: DisplayedNotification) => void): void;
}

/** For a build with no push vendor. */
export const unavailablePush: Push = {
    isAvailable: false,
    registerDevice: () => Promise.reject(new ProtocolError('push_unavailable', 'This build has no push adapter')),
    onReceive: () => undefined,
    onTap: () => undefined,
};
