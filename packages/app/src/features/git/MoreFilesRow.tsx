import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { gitStrings } from '@/strings/git';
import type { FileListPaging } from './useFileListQuery';

export function MoreFilesRow({ fileCount, paging }: { fileCount: number; paging: FileListPaging }): ReactNode {
    const isOffline = useIsOffline();
    if (!paging.canShowMore) {
        return <Banner tone="neutral" message={gitStrings.formatUnlistedFiles(fileCount)} />;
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
