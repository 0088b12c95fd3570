import { generateRandomId } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { PreferenceValues } from '@/runtime/Preferences';
import { useRuntime } from '@/runtime/runtimeHooks';
import { notificationSettingStrings } from '@/strings/notifications';

type SettingChanges = Partial<Pick<PreferenceValues, 'alertKinds' | 'shouldStayConnected'>>;

export interface NotificationSettings {
    values: PreferenceValues;
    isPermissionMissing: boolean;
    permissionRequest: UseMutationResult<void, Error, void>;
    valueChange: UseMutationResult<void, Error, SettingChanges>;
    /** Takes whether push is to be on. */
    pushChange: UseMutationResult<void, Error, boolean>;
    testNotification: UseMutationResult<void, Error, void>;
}

export function useNotificationSettings(): NotificationSettings {
    const { notifications, preferences, services } = useRuntime();
    const { permission, pushRegistrations } = notifications;

    async function changeValues(changes: SettingChanges): Promise<void> {
        await preferences.updateValues(changes);
        await pushRegistrations.updateComputers();
    }

    function displayTestNotification(): Promise<void> {
        return services.notifier.displayNotification({
            id: generateRandomId(services.crypto),
            title: notificationSettingStrings.testTitle,
            body: notificationSettingStrings.testBody,
        });
    }

    return {
        values: useStore(preferences.store),
        isPermissionMissing: useStore(permission.store, ({ isGranted }) => isGranted === false),
        permissionRequest: useMutation({ mutationFn: () => permission.requestPermission() }),
        valueChange: useMutation({ mutationFn: changeValues }),
        pushChange: useMutation({
            mutationFn: (isOn: boolean) => (isOn ? pushRegistrations.turnOn() : pushRegistrations.turnOff()),
        }),
        testNotification: useMutation({ mutationFn: displayTestNotification }),
    };
}
