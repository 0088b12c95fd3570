import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import { useDetailRoute } from '@/navigation/paneHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';
import type { TreeRow } from './buildTreeRows';
import { EntryLabel } from './EntryLabel';
import { IndentedRow } from './IndentedRow';
import { ListingStatusRow } from './ListingStatusRow';
import type { FileTreeState } from './useFileTree';

interface FileTreeRowProps {
    row: TreeRow;
    tree: FileTreeState;
    onOpen: (path: string) => void;
}

export function FileTreeRow({ row, tree, onOpen }: FileTreeRowProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const isSelected = useDetailRoute('File')?.params.path === row.path;
    const toggleRow = (): void => tree.toggleDirectory(row.path);
    const openRow = (): void => onOpen(row.path);
    switch (row.type) {
        case 'root':
            return (
                <ListRow
                    icon={row.isExpanded ? 'folder-open-outline' : 'folder-outline'}
                    title={getBaseName(row.path)}
                    subtitle={abbreviatePath(row.path, homeDirectory)}
                    accessory={
                        <Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="tertiaryText" />
                    }
                    onPress={toggleRow}
                />
            );
        case 'entry': {
            const { entry, depth, isExpanded } = row;
            const actionProps = entry.isDirectory
                ? { isExpanded, onPress: toggleRow, onLongPress: openRow, accessibilityHint: fileStrings.folderHint }
                : { onPress: openRow };
            return (
                <IndentedRow {...actionProps} depth={depth} isSelected={isSelected} aria-label={entry.name}>
                    <EntryLabel entry={entry} isExpanded={isExpanded} />
                </IndentedRow>
            );
        }
        case 'status':
            return (
                <ListingStatusRow
                    status={row.status}
                    depth={row.depth}
                    onLoadMore={() => tree.loadNextPage(row.path)}
                    onRetry={() => void tree.refreshTree()}
                />
            );
    }
}
