import type { SharedDirectory } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { sharingStrings } from '@/strings/sharing';

/** A sheet sizes itself to its content and cannot virtualize it, so rows are added a page at a time. */
const PAGE_ROW_COUNT = 40;

interface DirectoryChoicesProps {
    directories: SharedDirectory[];
    selectedPath: string;
    onSelect: (path: string) => void;
    onOpen: (path: string) => void;
}

export function DirectoryChoices({ directories, selectedPath, onSelect, onOpen }: DirectoryChoicesProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
    return (
        <ListGroup>
            {directories.slice(0, rowCount).map(({ path, label }) => (
                <View key={path} style={styles.row}>
                    <View style={styles.choice}>
                        <ListRow
                            icon="folder-outline"
                            title={label}
                            subtitle={abbreviatePath(path, homeDirectory)}
                            isSelected={path === selectedPath}
                            onPress={() => onSelect(path)}
                        />
                    </View>
                    <IconButton
                        icon="chevron-forward"
                        label={sharingStrings.formatOpenFolder(label)}
                        onPress={() => onOpen(path)}
                    />
                </View>
            ))}
            {directories.length === 0 && <ListRow title={sharingStrings.noSubfolders} />}
            {directories.length > rowCount && (
                <Button
                    variant="link"
                    label={sharingStrings.showMore}
                    onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
                />
            )}
        </ListGroup>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    choice: { flex: 1, borderRightWidth: 1, borderColor: theme.colors.border },
}));
