import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { TextField } from '@/components/TextField';
import { ACTIONS_BY_CATEGORY, type LocalNotification } from '@/features/notifications/notifier';
import { notificationStrings } from '@/strings/notifications';
import { appTheme } from '@/theme/appTheme';
import type { FakeNotifier } from '../createFakeNotifier';

interface NotificationCardProps {
    notifier: FakeNotifier;
    notification: LocalNotification;
}

function NotificationCard({ notifier, notification }: NotificationCardProps): ReactNode {
    const { id, title, subtitle, body, command, category } = notification;
    const [replyText, setReplyText] = useState('');
    return (
        <Card style={styles.card} testID="notification">
            <AppText variant="control">{title}</AppText>
            {subtitle !== undefined && (
                <AppText variant="metadata" color="tertiaryText">
                    {subtitle}
                </AppText>
            )}
            <AppText color="secondaryText">{body}</AppText>
            {command !== undefined && <AppText variant="code">{command}</AppText>}
            {category && <TextField label="Reply text" value={replyText} onChangeText={setReplyText} />}
            <View style={styles.actions}>
                <Button label="Open" variant="link" onPress={() => notifier.pressNotification(id)} />
                {category &&
                    ACTIONS_BY_CATEGORY[category].map((action) => (
                        <Button
                            key={action}
                            label={notificationStrings.actions[action]}
                            variant="link"
                            onPress={() => notifier.pressNotification(id, { action, replyText })}
                        />
                    ))}
            </View>
        </Card>
    );
}

/** Stands in for the system's list of notifications, as an unlocked iPhone shows it. */
export function FakeNotificationTray({ notifier }: { notifier: FakeNotifier }): ReactNode {
    const notifications = useStore(notifier.store, (state) => state.notifications);
    if (notifications.length === 0) {
        return <Footnote text="No notifications" />;
    }
    return notifications.map((notification) => (
        <NotificationCard key={notification.id} notifier={notifier} notification={notification} />
    ));
}

const styles = StyleSheet.create({
    card: { gap: appTheme.spacing.xs, paddingHorizontal: appTheme.spacing.md, paddingTop: appTheme.spacing.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
