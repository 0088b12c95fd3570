import type { FakeServices } from '@sidedesk/fakes/app/createFakeServices';
import { FakeNotificationTray, FakeWatch } from '@sidedesk/fakes/app/panel/index';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { appTheme } from '@/theme/appTheme';

interface SidePanelLayoutProps {
    services: FakeServices;
    serverUrl?: string;
    children: ReactNode;
}

/** The app, with the fake watch and the fake notifications beside it. */
export function SidePanelLayout({ services, serverUrl, children }: SidePanelLayoutProps): ReactNode {
    return (
        <View style={styles.layout}>
            <View style={styles.app}>{children}</View>
            <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
                <FakeWatch bridge={services.watchBridge} />
                <FakeNotificationTray notifier={services.notifier} />
                {serverUrl !== undefined && (
                    <Button
                        label="Deliver queued pushes"
                        variant="secondary"
                        onPress={() => void services.push.deliverPushes(serverUrl)}
                    />
                )}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row' },
    app: { flex: 1 },
    panel: {
        flexGrow: 0,
        width: 300,
        borderLeftWidth: 1,
        borderColor: appTheme.colors.border,
        backgroundColor: appTheme.colors.bar,
    },
    panelContent: { gap: appTheme.spacing.lg, padding: appTheme.spacing.lg },
});
