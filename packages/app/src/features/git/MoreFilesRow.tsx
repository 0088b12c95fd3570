import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { gitStrings } from '@/strings/git';
import type { FileListPaging } from './useFileListQuery';

export function MoreFilesRow({ fileCount, paging }: { fileCount: number; paging: FileListPaging }): ReactNode {
    const isOffline = useIsOffline();
    if (!paging.canShowMore) {
        return <Footnote text={gitStrings.formatUnlistedFiles(fileCount)} />;
    }
    return (
        <Button
            variant="secondary"
            label={gitStrings.formatShowMore(fileCount)}
            isPending={paging.isLoadingMore}
            isDisabled={isOffline}
            onPress={paging.showMore}
        />
    );
}
