import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LIST_PROPS } from '@/components/listProps';
import { PendingState } from '@/components/PendingState';
import { SearchField } from '@/components/SearchField';
import { Spinner } from '@/components/Spinner';
import { useIsScreenVisible } from '@/navigation/paneHooks';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';
import { appTheme } from '@/theme/appTheme';
import { AgentListRow } from './AgentListRow';
import { type AgentRow, buildSessionRows } from './buildAgentRows';
import { useFilteredSessions } from './useFilteredSessions';

/** A button and the space around it. */
const BUTTON_ROW_HEIGHT = 72;
/** The bottom padding lets the last row scroll clear of the floating button. */
const LIST_CONTENT_STYLE = { paddingHorizontal: appTheme.spacing.lg, paddingBottom: BUTTON_ROW_HEIGHT };

interface SearchableSessionsProps {
    isArchived: boolean;
    /** Shown above the sessions, except during a search. */
    pinnedRows?: AgentRow[];
    emptyState: ReactNode;
    floatingButton?: ReactNode;
}

function renderRow({ item, index }: ListRenderItemInfo<AgentRow>): React.JSX.Element {
    return <AgentListRow row={item} index={index} />;
}

/** Keeps the field of a pinned question, and the buttons under it, above the keyboard. */
function renderScrollView(props: ScrollViewProps): React.JSX.Element {
    return <KeyboardAwareScrollView {...props} bottomOffset={BUTTON_ROW_HEIGHT} />;
}

export function SearchableSessions({
    isArchived,
    pinnedRows,
    emptyState,
    floatingButton,
}: SearchableSessionsProps): ReactNode {
    const isScreenVisible = useIsScreenVisible();
    const [typedText, setTypedText] = useState('');
    const searchText = useDeferredValue(typedText.trim());
    const { sessions, isLoading, loadError, loadMoreSessions, retryLoading } = useFilteredSessions({
        searchText,
        isArchived,
    });
    const rows = useMemo(
        () => [...(pinnedRows && searchText === '' ? pinnedRows : []), ...buildSessionRows(sessions)],
        [pinnedRows, searchText, sessions],
    );

    function renderPlaceholder(): ReactNode {
        if (loadError) {
            return <ErrorState error={loadError} onRetry={retryLoading} isRetrying={isLoading} />;
        }
        if (isLoading) {
            return <PendingState />;
        }
        return searchText === '' ? (
            emptyState
        ) : (
            <EmptyState
                icon="search-outline"
                title={sessionStrings.noMatchTitle}
                description={sessionStrings.noMatchDescription}
            />
        );
    }

    function renderFooter(): React.JSX.Element | null {
        if (loadError) {
            return (
                <Banner
                    message={describeError(loadError)}
                    action={{ label: commonStrings.retry, onPress: retryLoading }}
                />
            );
        }
        return isLoading ? <Spinner /> : null;
    }

    if (rows.length === 0 && searchText === '') {
        return renderPlaceholder();
    }
    return (
        <View style={styles.container}>
            <View style={styles.search}>
                <SearchField label={sessionStrings.search} text={typedText} onChangeText={setTypedText} />
            </View>
            {rows.length === 0 ? (
                renderPlaceholder()
            ) : (
                <FlashList
                    {...LIST_PROPS}
                    testID="session-list"
                    data={rows}
                    renderItem={renderRow}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.type}
                    renderScrollComponent={renderScrollView}
                    onEndReached={isScreenVisible ? loadMoreSessions : undefined}
                    ListFooterComponent={renderFooter()}
                    contentContainerStyle={LIST_CONTENT_STYLE}
                />
            )}
            {/* Floating over a pinned question, the button could cover Allow. */}
            {floatingButton && (
                <View style={pinnedRows?.length ? styles.dockedButton : styles.floatingButton}>{floatingButton}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1 },
    search: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
    dockedButton: { alignItems: 'flex-end', paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
    floatingButton: { position: 'absolute', right: theme.spacing.lg, bottom: theme.spacing.lg },
}));
