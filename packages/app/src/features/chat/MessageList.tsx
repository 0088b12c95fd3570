import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ChatMessage } from '@sidedesk/protocol';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ErrorState } from '@/components/ErrorState';
import { PendingState } from '@/components/PendingState';
import { Spinner } from '@/components/Spinner';
import { useComputer } from '@/runtime/runtimeHooks';
import { appTheme } from '@/theme/appTheme';
import { ChatHistory } from './ChatHistory';
import { MessageRow } from './MessageRow';
import type { OutgoingMessage } from './Outbox';
import { OutgoingRow } from './OutgoingRow';

type ChatRow = ChatMessage | OutgoingMessage;

/** Within this distance of the end, the list follows new output. */
const FOLLOW_DISTANCE = 80;
const SCROLL_ANCHORING = { startRenderingFromBottom: true };
const LIST_CONTENT_STYLE = { paddingVertical: appTheme.spacing.sm };

function renderRow({ item }: ListRenderItemInfo<ChatRow>): React.JSX.Element {
    return (
        <View style={styles.row}>
            {'content' in item ? <MessageRow message={item} /> : <OutgoingRow message={item} />}
        </View>
    );
}

export function MessageList({ sessionId }: { sessionId: string }): ReactNode {
    const { connection, cache, outbox } = useComputer();
    const [history] = useState(() => new ChatHistory(sessionId, connection, cache));
    useEffect(() => history.followSession(), [history]);
    const { page, loadError, isLoadingOlder } = useStore(history.store);
    const outgoingMessages = useStore(outbox.store, (state) => state.messages);

    const rows = useMemo((): ChatRow[] => {
        const messages = page?.messages ?? [];
        const isUnstored = (outgoing: OutgoingMessage): boolean =>
            outgoing.sessionId === sessionId && !messages.some(({ id }) => id === outgoing.id);
        return [...messages, ...outgoingMessages.filter(isUnstored)];
    }, [page, outgoingMessages, sessionId]);

    const listRef = useRef<FlashListRef<ChatRow>>(null);
    const scrollRef = useRef({ isFollowing: true, offset: 0 });

    /** Growing content moves the end away without any scrolling, so only an upward scroll stops following. */
    function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
        const { isFollowing, offset } = scrollRef.current;
        scrollRef.current = {
            isFollowing: isNearEnd || (isFollowing && contentOffset.y >= offset),
            offset: contentOffset.y,
        };
    }

    function followOutput(): void {
        if (scrollRef.current.isFollowing) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    }

    if (loadError) {
        return <ErrorState error={loadError} onRetry={() => void history.requestSnapshot()} />;
    }
    if (!page) {
        return <PendingState />;
    }
    return (
        <View style={styles.list} onLayout={followOutput}>
            <FlashList
                ref={listRef}
                testID="message-list"
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => row.id}
                getItemType={(row) => ('content' in row ? row.content.role : 'outgoing')}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                onStartReached={() => void history.loadOlderMessages()}
                onScroll={(event) => handleScroll(event.nativeEvent)}
                onContentSizeChange={followOutput}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={LIST_CONTENT_STYLE}
            />
            {isLoadingOlder && (
                <View style={styles.olderSpinner}>
                    <Spinner />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { flex: 1 },
    row: { paddingHorizontal: theme.spacing.lg, paddingVertical: 6 },
    olderSpinner: { position: 'absolute', top: theme.spacing.sm, alignSelf: 'center' },
}));
