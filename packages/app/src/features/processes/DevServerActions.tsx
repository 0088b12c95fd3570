import type { DevServer } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { processStrings } from '@/strings/processes';
import { CommandCard } from './CommandCard';
import { useProcessMutation } from './processHooks';

export function DevServerActions({ devServer }: { devServer: DevServer }): ReactNode {
    const { id: devServerId, name, command, status } = devServer;
    const isOffline = useIsOffline();
    const restartMutation = useProcessMutation('proc.devServer.restart');
    const stopMutation = useProcessMutation('proc.devServer.stop');
    const [pidToStop, setPidToStop] = useState<number>();
    const isFirstStart = status.state === 'stopped' && status.cause === 'never_started';

    function openStopConfirmation(pid: number): void {
        stopMutation.reset();
        setPidToStop(pid);
    }

    function confirmStop(): void {
        if (pidToStop !== undefined) {
            stopMutation.mutate({ devServerId, pid: pidToStop }, { onSuccess: () => setPidToStop(undefined) });
        }
    }

    return (
        <View style={styles.actions}>
            {restartMutation.error && <Banner message={describeError(restartMutation.error)} />}
            <View style={styles.buttons}>
                {status.state === 'running' && (
                    <Button
                        variant="secondary"
                        icon="stop-circle-outline"
                        label={processStrings.stop}
                        isDisabled={isOffline || restartMutation.isPending}
                        onPress={() => openStopConfirmation(status.pid)}
                        style={styles.button}
                    />
                )}
                <Button
                    variant={status.state === 'running' ? 'secondary' : 'primary'}
                    icon={isFirstStart ? 'play-outline' : 'refresh-outline'}
                    label={isFirstStart ? processStrings.start : processStrings.restart}
                    isPending={restartMutation.isPending}
                    isDisabled={isOffline}
                    onPress={() => restartMutation.mutate({ devServerId })}
                    style={styles.button}
                />
            </View>
            <ConfirmSheet
                title={processStrings.formatStopTitle(name)}
                description={processStrings.stopDevServerDescription}
                isOpen={pidToStop !== undefined}
                onClose={() => setPidToStop(undefined)}
                isDestructive
                action={{
                    label: processStrings.stopDevServer,
                    isPending: stopMutation.isPending,
                    isDisabled: isOffline,
                    onPress: confirmStop,
                }}
            >
                <CommandCard command={command} />
                {stopMutation.error && <Banner message={describeError(stopMutation.error)} />}
            </ConfirmSheet>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    actions: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
    buttons: { flexDirection: 'row', gap: theme.spacing.md },
    button: { flex: 1 },
}));
