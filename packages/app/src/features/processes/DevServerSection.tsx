import { useNavigation } from '@react-navigation/native';
import type { DevServerInfo } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { processStrings } from '@/strings/processes';
import { DevServerActions } from './DevServerActions';
import { DevServerSummary } from './DevServerSummary';

export function DevServerSection({ devServers }: { devServers: DevServerInfo[] }): ReactNode {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    return (
        <View>
            <SectionCaption text={processStrings.devServersCaption} />
            {devServers.map((devServer) => (
                <Card key={devServer.id} style={styles.card}>
                    <Pressable
                        role="button"
                        onPress={() => navigation.navigate('DevServer', { devServerId: devServer.id })}
                        style={({ pressed }) => [pressed && styles.pressed]}
                    >
                        <DevServerSummary devServer={devServer} isListItem />
                    </Pressable>
                    <DevServerActions devServer={devServer} />
                </Card>
            ))}
            {devServers.length === 0 && (
                <Card style={styles.card}>
                    <ListRow
                        icon="server-outline"
                        title={processStrings.noDevServersTitle}
                        subtitle={processStrings.noDevServersDescription}
                        isDisabled={isOffline}
                        onPress={() => navigation.navigate('AddDevServer')}
                    />
                </Card>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { marginBottom: theme.spacing.md },
    pressed: { backgroundColor: theme.colors.pressed },
}));
