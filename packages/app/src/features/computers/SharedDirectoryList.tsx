import type { ReactNode } from 'react';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { sharingStrings } from '@/strings/sharing';

/** Read-only: sharing is changed only on the computer. */
export function SharedDirectoryList(): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const query = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    const directories = query.data?.directories ?? [];
    return (
        <>
            <ListGroup caption={computerStrings.sharedCaption}>
                {directories.map(({ path, label }) => (
                    <ListRow
                        key={path}
                        icon="folder-outline"
                        title={label}
                        subtitle={abbreviatePath(path, homeDirectory)}
                    />
                ))}
                {directories.length === 0 && (
                    <QueryContent query={query}>
                        {() => <ListRow icon="folder-open-outline" title={sharingStrings.noFolderTitle} />}
                    </QueryContent>
                )}
            </ListGroup>
            <Footnote text={computerStrings.sharedNote} />
        </>
    );
}
