import { useNavigation } from '@react-navigation/native';
import type { AgentSession } from '@sidedesk/protocol';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { AppText } from '@/components/AppText';
import { useDetailRoute } from '@/navigation/paneHooks';
import { describeSessionStatus } from './describeSessionStatus';
import { SessionOptionsButton } from './SessionOptionsButton';
import { SessionStateBadge } from './SessionStateBadge';

/** Memoized, because the list's rows are built again whenever any session changes. */
export const SessionRow = memo(function SessionRow({ session }: { session: AgentSession }): ReactNode {
    const { id: sessionId, topic, agentName, state, updatedAt } = session;
    const navigation = useNavigation();
    const detailRoutes = [useDetailRoute('Chat'), useDetailRoute('SessionDetails')];
    const isSelected = detailRoutes.some((route) => route?.params.sessionId === sessionId);
    const status = describeSessionStatus(session);
    return (
        <View style={[styles.row, isSelected && styles.selected]}>
            <Pressable
                role="button"
                aria-selected={isSelected}
                onPress={() => navigation.navigate('Chat', { sessionId })}
                style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
            >
                <View style={styles.text}>
                    <AppText variant="title" numberOfLines={2}>
                        {topic}
                    </AppText>
                    <AppText variant="metadata" color="tertiaryText" numberOfLines={2}>
                        {status ? `${agentName} · ${status}` : agentName}
                    </AppText>
                </View>
                <View style={styles.state}>
                    <SessionStateBadge state={state} />
                    <AgeText timestamp={updatedAt} />
                </View>
            </Pressable>
            <SessionOptionsButton sessionId={sessionId} />
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    selected: { backgroundColor: theme.tones.accent.fill },
    summary: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingVertical: theme.spacing.md,
        paddingLeft: theme.spacing.md,
    },
    pressed: { backgroundColor: theme.colors.pressed },
    text: { flex: 1, gap: 2 },
    state: { alignItems: 'flex-end', gap: 2 },
}));
