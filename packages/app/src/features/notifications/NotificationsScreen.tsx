import { type AlertKind, alertKindSchema } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button, type ButtonAction } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { useRuntime } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { notificationSettingStrings as strings } from '@/strings/notifications';
import { PushRow } from './PushRow';
import { useNotificationSettings } from './useNotificationSettings';

const KIND_ICONS: Record<AlertKind, IconName> = {
    question: 'help-circle-outline',
    failed: 'alert-circle-outline',
    finished: 'checkmark-circle-outline',
};

export function NotificationsScreen(): ReactNode {
    const { foregroundService, openSystemSettings } = useRuntime().services;
    const { values, isPermissionMissing, permissionRequest, valueChange, pushChange, testNotification } =
        useNotificationSettings();
    const isPushOn = values.pushToken !== undefined;
    const error = permissionRequest.error ?? valueChange.error ?? testNotification.error;
    const permissionAction: ButtonAction = values.hasRequestedNotifications
        ? { label: commonStrings.openSettings, onPress: openSystemSettings }
        : { label: strings.turnOn, onPress: permissionRequest.mutate };

    function changeAlertKind(kind: AlertKind, isOn: boolean): void {
        const otherKinds = values.alertKinds.filter((otherKind) => otherKind !== kind);
        valueChange.mutate({ alertKinds: isOn ? [...otherKinds, kind] : otherKinds });
    }

    return (
        <StackScreen title={strings.title} hasConnectionBanner={false}>
            <ScrollContent>
                {isPermissionMissing && (
                    <Banner
                        tone="neutral"
                        icon="notifications-off-outline"
                        title={strings.permissionMissingTitle}
                        message={strings.permissionMissingDescription}
                        action={permissionAction}
                    />
                )}
                <ListGroup caption={strings.kindsCaption}>
                    {alertKindSchema.options.map((kind) => (
                        <SwitchRow
                            key={kind}
                            {...strings.kinds[kind]}
                            icon={KIND_ICONS[kind]}
                            isOn={values.alertKinds.includes(kind)}
                            onChange={(isOn) => changeAlertKind(kind, isOn)}
                        />
                    ))}
                </ListGroup>
                <Footnote text={strings.privacyNote} />
                <ListGroup caption={strings.backgroundCaption}>
                    <PushRow isOn={isPushOn} change={pushChange} />
                    {foregroundService && (
                        <SwitchRow
                            icon="wifi-outline"
                            title={strings.stayConnected}
                            subtitle={strings.stayConnectedDescription}
                            isOn={values.shouldStayConnected}
                            onChange={(shouldStayConnected) => valueChange.mutate({ shouldStayConnected })}
                        />
                    )}
                </ListGroup>
                {!isPushOn && !values.shouldStayConnected && <Footnote text={strings.backgroundWarning} />}
                {error && <Banner message={describeError(error)} />}
                {testNotification.isSuccess && !isPermissionMissing && (
                    <Banner tone="success" icon="checkmark-circle-outline" message={strings.testSent} />
                )}
                <Button
                    label={strings.sendTest}
                    variant="secondary"
                    icon="notifications-outline"
                    isPending={testNotification.isPending}
                    isDisabled={isPermissionMissing}
                    onPress={testNotification.mutate}
                />
            </ScrollContent>
        </StackScreen>
    );
}
