import type { ReactNode } from 'react';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { useDebouncedText } from '@/components/useDebouncedText';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';
import { useFileQuery } from '../useFileQuery';
import { getEntryIcon } from './getEntryIcon';

interface FileSearchResultsProps {
    text: string;
    searchPath?: string;
    onOpen: (path: string) => void;
}

export function FileSearchResults({ text, searchPath, onOpen }: FileSearchResultsProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const query = useFileQuery('fs.search', { text: useDebouncedText(text), path: searchPath });
    return (
        <QueryContent query={query}>
            {(result) =>
                result?.entries.length ? (
                    <CardList
                        data={result.entries}
                        renderItem={({ item, index }) => (
                            <CardSegment isFirst={index === 0} isLast={index === result.entries.length - 1}>
                                <ListRow
                                    icon={getEntryIcon(item, false).name}
                                    title={item.name}
                                    subtitle={abbreviatePath(item.path, homeDirectory)}
                                    onPress={() => onOpen(item.path)}
                                />
                            </CardSegment>
                        )}
                        keyExtractor={(entry) => entry.path}
                        ListFooterComponent={
                            result.isTruncated ? <Footnote text={fileStrings.searchTruncated} /> : null
                        }
                    />
                ) : (
                    <EmptyState
                        icon="search-outline"
                        title={fileStrings.noMatchTitle}
                        description={result?.isTruncated ? fileStrings.searchTruncated : fileStrings.noMatchDescription}
                    />
                )
            }
        </QueryContent>
    );
}
