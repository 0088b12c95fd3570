import { MAX_SUBDIRECTORY_COUNT, type SharedDirectory } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { sharingStrings } from '@/strings/sharing';
import { DirectoryChoices } from './DirectoryChoices';

interface DirectoryPickerProps {
    sharedDirectories: SharedDirectory[];
    selectedPath: string;
    onSelect: (path: string) => void;
}

/** Shows the selected directory, and opens a sheet to choose a shared directory or one inside it. */
export function DirectoryPicker({ sharedDirectories, selectedPath, onSelect }: DirectoryPickerProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const [isOpen, setIsOpen] = useState(false);
    const [openedPaths, setOpenedPaths] = useState<string[]>([]);
    const parentPath = openedPaths.at(-1);
    const subdirectories = useDaemonQuery(
        'share.subdirectories',
        { path: parentPath ?? '' },
        { isEnabled: parentPath !== undefined },
    );

    function renderChoices(directories: SharedDirectory[]): ReactNode {
        return (
            <DirectoryChoices
                directories={directories}
                selectedPath={selectedPath}
                onOpen={(path) => setOpenedPaths([...openedPaths, path])}
                onSelect={(path) => {
                    onSelect(path);
                    setIsOpen(false);
                }}
            />
        );
    }

    return (
        <>
            <ListGroup caption={sharingStrings.folder}>
                <ListRow
                    icon="folder-outline"
                    title={getBaseName(selectedPath)}
                    subtitle={abbreviatePath(selectedPath, homeDirectory)}
                    onPress={() => setIsOpen(true)}
                />
            </ListGroup>
            <Sheet title={sharingStrings.chooseFolder} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                {parentPath === undefined ? (
                    renderChoices(sharedDirectories)
                ) : (
                    <>
                        <Button
                            variant="secondary"
                            icon="arrow-up"
                            label={sharingStrings.parentFolder}
                            onPress={() => setOpenedPaths(openedPaths.slice(0, -1))}
                        />
                        <QueryContent query={subdirectories}>
                            {({ directories }) => renderChoices(directories)}
                        </QueryContent>
                        {subdirectories.data?.isTruncated && (
                            <Footnote text={sharingStrings.formatFolderLimit(MAX_SUBDIRECTORY_COUNT)} />
                        )}
                    </>
                )}
            </Sheet>
        </>
    );
}
