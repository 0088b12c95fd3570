import type { notificationDeviceEvents, notificationMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';
import { AlertDetector } from './AlertDetector';
import { AlertDispatcher } from './AlertDispatcher';
import { PushSubscriptionStore } from './PushSubscriptionStore';

export interface NotificationFeature {
    requestHandlers: RequestHandlers<typeof notificationMethods>;
    eventHandlers: EventHandlers<typeof notificationDeviceEvents>;
    stop: () => void;
}

export function createNotificationFeature(context: DaemonContext): NotificationFeature {
    const subscriptions = new PushSubscriptionStore(context.database);
    const dispatcher = new AlertDispatcher(context, subscriptions);
    const detector = new AlertDetector(context, dispatcher);

    return {
        requestHandlers: {
            'alert.list': (_params, { device }) => ({ alerts: dispatcher.listUndeliveredAlerts(device.id) }),
            'push.enable': (subscription, { device }) => {
                subscriptions.saveSubscription(device.id, subscription);
                return {};
            },
            'push.disable': (_params, { device }) => {
                subscriptions.deleteSubscription(device.id);
                return {};
            },
        },
        eventHandlers: {
            'alert.acknowledge': ({ alertId }, { device }) => dispatcher.acknowledgeAlert(alertId, device.id),
            'presence.confirm': ({ sessionId }) => detector.confirmPresence(sessionId),
        },
        stop: () => detector.stop(),
    };
}
