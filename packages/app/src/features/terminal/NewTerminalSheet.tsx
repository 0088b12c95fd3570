import type { ReactNode } from 'react';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { terminalStrings } from '@/strings/terminal';

interface NewTerminalSheetProps {
    isOpen: boolean;
    onClose: () => void;
    /** `workingDirectory` is undefined for the home directory. */
    onSelect: (workingDirectory?: string) => void;
}

export function NewTerminalSheet({ isOpen, onClose, onSelect }: NewTerminalSheetProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const sharing = useDaemonQuery('share.list', {});

    function selectDirectory(workingDirectory?: string): void {
        // A second tap can land while the sheet is closing.
        if (isOpen) {
            onClose();
            onSelect(workingDirectory);
        }
    }

    return (
        <Sheet title={terminalStrings.newTerminal} isOpen={isOpen} onClose={onClose}>
            <ListGroup>
                <ListRow icon="home-outline" title={terminalStrings.homeFolder} onPress={() => selectDirectory()} />
            </ListGroup>
            <QueryContent query={sharing}>
                {({ directories }) =>
                    directories.length > 0 && (
                        <ListGroup caption={terminalStrings.sharedFolders}>
                            {directories.map(({ path, label }) => (
                                <ListRow
                                    key={path}
                                    icon="folder-outline"
                                    title={label}
                                    subtitle={abbreviatePath(path, homeDirectory)}
                                    onPress={() => selectDirectory(path)}
                                />
                            ))}
                        </ListGroup>
                    )
                }
            </QueryContent>
            <Footnote text={terminalStrings.notConfined} />
        </Sheet>
    );
}
