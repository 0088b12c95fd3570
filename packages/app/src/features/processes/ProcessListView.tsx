import type { FlashListRef } from '@shopify/flash-list';
import { MAX_PROCESS_COUNT, type ProcessInfo, type ProcessList } from '@sidedesk/protocol';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { SectionCaption } from '@/components/SectionCaption';
import { processStrings } from '@/strings/processes';
import { buildProcessRows, type ProcessListRow } from './buildProcessRows';
import { DevServerSection } from './DevServerSection';
import { useProcessSearch } from './processHooks';
import { ProcessRow } from './ProcessRow';

interface ProcessListViewProps {
    processList: ProcessList;
    searchText: string;
    onSelectProcess: (processInfo: ProcessInfo) => void;
}

export function ProcessListView({ processList, searchText, onSelectProcess }: ProcessListViewProps): ReactNode {
    const { devServers, processes, isTruncated } = useProcessSearch(processList, searchText);
    const rows = useMemo(() => buildProcessRows(processes), [processes]);
    const hasDevServerSection = devServers.length > 0 || searchText === '';
    const listRef = useRef<FlashListRef<ProcessListRow>>(null);

    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [searchText]);

    function renderRow(row: ProcessListRow): ReactElement {
        if (row.type === 'caption') {
            return <SectionCaption text={row.text} />;
        }
        return (
            <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
                <ProcessRow processInfo={row.processInfo} onPress={() => onSelectProcess(row.processInfo)} />
            </CardSegment>
        );
    }

    if (!hasDevServerSection && rows.length === 0) {
        return (
            <EmptyState
                icon="search-outline"
                title={processStrings.noMatchTitle}
                description={processStrings.noMatchDescription}
            />
        );
    }
    return (
        <CardList
            ref={listRef}
            data={rows}
            renderItem={({ item }) => renderRow(item)}
            // No `keyExtractor`: with one, FlashList can render past the end of a list that reorders and shrinks.
            getItemType={(row) => row.type}
            ListHeaderComponent={hasDevServerSection ? <DevServerSection devServers={devServers} /> : null}
            ListFooterComponent={
                isTruncated ? <Footnote text={processStrings.formatProcessLimit(MAX_PROCESS_COUNT)} /> : null
            }
        />
    );
}
