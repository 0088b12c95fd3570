import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ErrorState } from '@/components/ErrorState';
import { LIST_PROPS } from '@/components/listProps';
import { PendingState } from '@/components/PendingState';
import { Spinner } from '@/components/Spinner';
import { useComputer } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { appTheme } from '@/theme/appTheme';
import { AgentTextRow } from './AgentTextRow';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';
import { ScrollToEndButton } from './ScrollToEndButton';
import { ToolGroupRow } from './tools/ToolGroupRow';
import { useChatHistory } from './useChatHistory';
import { type ChatRow, useChatRows } from './useChatRows';
import { useOutputFollowing } from './useOutputFollowing';

/** With fewer rows the list may not scroll, and would then never reach its start. */
const MIN_ROW_COUNT = 20;
const SCROLL_ANCHORING = { startRenderingFromBottom: true };
const LIST_CONTENT_STYLE = { paddingVertical: appTheme.spacing.sm };

interface MessageListProps {
    sessionId: string;
    isTurnInProgress: boolean;
}

export function MessageList({ sessionId, isTurnInProgress }: MessageListProps): ReactNode {
    const { outbox } = useComputer();
    const history = useChatHistory(sessionId);
    const { page, loadError, isSubscribing, isLoadingOlder } = useStore(history.store);
    const { rows, toggleGroup } = useChatRows(sessionId, page?.messages, isTurnInProgress);
    useEffect(() => {
        if (rows.length < MIN_ROW_COUNT) {
            void history.loadOlderMessages();
        }
    }, [history, rows]);

    const listRef = useRef<FlashListRef<ChatRow>>(null);
    const { isFollowing, resumeFollowing, handleScroll, followOutput } = useOutputFollowing(listRef);
    useEffect(() => outbox.store.subscribe(resumeFollowing), [outbox, resumeFollowing]);

    const renderRow = useCallback(
        ({ item }: ListRenderItemInfo<ChatRow>) => (
            <View style={styles.row}>
                {'content' in item && <MessageRow message={item} />}
                {'block' in item && <AgentTextRow key={item.id} {...item} />}
                {'callCount' in item && <ToolGroupRow {...item} onToggle={toggleGroup} />}
                {'isSending' in item && <OutgoingRow message={item} />}
            </View>
        ),
        [toggleGroup],
    );

    if (loadError) {
        return <ErrorState error={loadError} onRetry={() => void history.requestSnapshot()} />;
    }
    if (!page || (rows.length === 0 && isSubscribing)) {
        return <PendingState />;
    }
    return (
        <View style={styles.list} onLayout={followOutput}>
            <FlashList
                {...LIST_PROPS}
                ref={listRef}
                testID="message-list"
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => row.id}
                getItemType={(row) => ('content' in row ? row.content.role : 'other')}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                onStartReached={() => void history.loadOlderMessages()}
                onScroll={(event) => handleScroll(event.nativeEvent)}
                onContentSizeChange={followOutput}
                contentContainerStyle={LIST_CONTENT_STYLE}
            />
            {isLoadingOlder && (
                <View style={styles.olderSpinner}>
                    <Spinner />
                </View>
            )}
            {!isFollowing && <ScrollToEndButton label={chatStrings.showLatest} onPress={resumeFollowing} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { flex: 1, overflow: 'hidden' },
    row: { paddingHorizontal: theme.spacing.lg, paddingVertical: 5 },
    olderSpinner: { position: 'absolute', top: theme.spacing.sm, alignSelf: 'center' },
}));
