import type { ServerClient } from '@sidedesk/client';
import type { CoreRuntime } from '@/runtime/coreRuntime';
import { AlertPresenter } from './AlertPresenter';
import { controlForegroundService } from './controlForegroundService';
import { NotificationPermission } from './NotificationPermission';
import { NotificationResponses } from './NotificationResponses';
import { PushRegistrations } from './PushRegistrations';

export interface Notifications {
    presenter: AlertPresenter;
    permission: NotificationPermission;
    responses: NotificationResponses;
    pushRegistrations: PushRegistrations;
}

/** Call it before the computers are loaded. */
export function createNotifications(runtime: CoreRuntime, server: ServerClient): Notifications {
    if (runtime.services.foregroundService) {
        controlForegroundService(runtime, runtime.services.foregroundService);
    }
    return {
        presenter: new AlertPresenter(runtime),
        permission: new NotificationPermission(runtime),
        responses: new NotificationResponses(runtime),
        pushRegistrations: new PushRegistrations(runtime, server),
    };
}
