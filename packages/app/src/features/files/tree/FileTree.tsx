import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardSegment } from '@/components/CardSegment';
import { FileTreeRow } from './FileTreeRow';
import { LIST_PROPS } from './listProps';
import type { FileTreeState } from './useFileTree';

/** Each root is one card. */
export function FileTree({ tree, onOpen }: { tree: FileTreeState; onOpen: (path: string) => void }): ReactNode {
    const { rows, refreshTree } = tree;
    const refresh = useMutation({ mutationFn: refreshTree });
    return (
        <FlashList
            {...LIST_PROPS}
            data={rows}
            renderItem={({ item, index }) => (
                <CardSegment
                    isFirst={item.type === 'root'}
                    isLast={index === rows.length - 1 || rows[index + 1]?.type === 'root'}
                >
                    <FileTreeRow row={item} tree={tree} onOpen={onOpen} />
                </CardSegment>
            )}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
        />
    );
}
