import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsOffline, useRuntime } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { notificationSettingStrings as strings } from '@/strings/notifications';
import type { NotificationSettings } from './useNotificationSettings';

export function PushRow({ isOn, change }: { isOn: boolean; change: NotificationSettings['pushChange'] }): ReactNode {
    const { push, serverUrl } = useRuntime().services;
    const [isConfirming, setIsConfirming] = useState(false);
    const isAvailable = push.isAvailable && serverUrl !== undefined;
    const needsConnection = useIsOffline() && !isOn;
    const description = needsConnection ? strings.pushOffline : strings.pushDescription;

    function confirmTurnOn(): void {
        setIsConfirming(false);
        change.mutate(true);
    }

    return (
        <>
            <SwitchRow
                icon="cloud-outline"
                title={strings.push}
                subtitle={isAvailable ? description : strings.pushUnavailable}
                isOn={isOn}
                onChange={(shouldBeOn) => (shouldBeOn ? setIsConfirming(true) : change.mutate(false))}
                isPending={change.isPending}
                isDisabled={!isAvailable || needsConnection}
            />
            {change.error && <Banner message={describeError(change.error)} isFullWidth />}
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={strings.pushConsentTitle}
                description={strings.pushConsentDescription}
                action={{ label: strings.turnOn, onPress: confirmTurnOn }}
            />
        </>
    );
}
