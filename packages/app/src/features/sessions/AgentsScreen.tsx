import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button, type ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PendingState } from '@/components/PendingState';
import { TabScreen } from '@/components/TabScreen';
import { useComputer, useIsOffline } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { appTheme } from '@/theme/appTheme';
import { AgentListRow } from './AgentListRow';
import { buildAgentRows } from './buildAgentRows';

/** The bottom padding lets the last row scroll clear of the floating button. */
const LIST_CONTENT_STYLE = { padding: appTheme.spacing.lg, paddingBottom: 72 };
/** A new question must push the rows down, not appear above the visible area. */
const NO_SCROLL_ANCHORING = { disabled: true };

function AgentList(): ReactNode {
    const navigation = useNavigation();
    const { isLoaded, sessions, pendingQuestions } = useStore(useComputer().overview);
    const rows = useMemo(() => buildAgentRows(sessions, pendingQuestions), [sessions, pendingQuestions]);
    const newSessionAction: ButtonAction = {
        label: sessionStrings.newSession,
        icon: 'add',
        isDisabled: useIsOffline(),
        onPress: () => navigation.navigate('NewSession'),
    };

    if (!isLoaded) {
        return <PendingState />;
    }
    if (rows.length === 0) {
        return (
            <EmptyState
                icon="chatbubbles-outline"
                title={sessionStrings.emptyTitle}
                description={sessionStrings.emptyDescription}
                action={newSessionAction}
            />
        );
    }
    return (
        <View style={styles.container}>
            <FlashList
                data={rows}
                renderItem={({ item, index }) => <AgentListRow row={item} index={index} />}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
                contentContainerStyle={LIST_CONTENT_STYLE}
            />
            {!newSessionAction.isDisabled && <Button {...newSessionAction} style={styles.floatingButton} />}
        </View>
    );
}

export function AgentsScreen(): ReactNode {
    return (
        <TabScreen title={sessionStrings.tabTitle}>
            <AgentList />
        </TabScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1 },
    floatingButton: { position: 'absolute', right: theme.spacing.lg, bottom: theme.spacing.lg },
}));
