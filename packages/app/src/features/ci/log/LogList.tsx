import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { appTheme } from '@/theme/appTheme';
import { LogLine } from './LogLine';
import type { LogReader } from './LogReader';
import { listLogRows, type LogRow, type LogWindow } from './logWindow';
import { useLogScrolling } from './useLogScrolling';

const MIN_SCROLLABLE_ROW_COUNT = 100;
const CONTENT_STYLE = { paddingVertical: appTheme.spacing.sm };

function renderRow({ item }: ListRenderItemInfo<LogRow>): React.JSX.Element {
    return <LogLine spans={item.spans} />;
}

export function LogList({ reader, logWindow }: { reader: LogReader; logWindow: LogWindow }): ReactNode {
    const { pages, anchor } = logWindow;
    const rows = useMemo(() => listLogRows(pages), [pages]);
    const hasNewerPage = pages.at(-1)?.continuation === 'stored';
    const { listRef, scrollHandlers, scrollToNewOutput } = useLogScrolling(reader, hasNewerPage);

    // A page that a progress bar fills has too few rows to scroll, so scrolling cannot request the next.
    useEffect(() => {
        if (rows.length < MIN_SCROLLABLE_ROW_COUNT && hasNewerPage) {
            reader.loadNewerPage();
        } else if (rows.length < MIN_SCROLLABLE_ROW_COUNT) {
            reader.loadOlderPage();
        }
    }, [reader, rows, hasNewerPage]);

    return (
        <View style={styles.container} onLayout={scrollToNewOutput}>
            <FlashList
                ref={listRef}
                testID="job-log"
                data={rows}
                renderItem={renderRow}
                keyExtractor={({ key }) => key}
                initialScrollIndex={anchor === 'end' && rows.length > 0 ? rows.length - 1 : undefined}
                {...scrollHandlers}
                onContentSizeChange={scrollToNewOutput}
                contentContainerStyle={CONTENT_STYLE}
                indicatorStyle="white"
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1, backgroundColor: theme.colors.code },
}));
