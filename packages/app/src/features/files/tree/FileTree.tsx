import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { appTheme } from '@/theme/appTheme';
import { FileTreeRow } from './FileTreeRow';
import type { FileTreeState } from './useFileTree';

/** Android's default is a white disc. */
const REFRESH_COLORS = { colors: [appTheme.colors.primaryText], progressBackgroundColor: appTheme.colors.cardHeader };

/** Each root is one card. */
export function FileTree({ tree, onOpen }: { tree: FileTreeState; onOpen: (path: string) => void }): ReactNode {
    const { rows, refreshTree } = tree;
    const refresh = useMutation({ mutationFn: refreshTree });
    return (
        <CardList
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
            refreshControl={
                <RefreshControl {...REFRESH_COLORS} refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
            }
        />
    );
}
