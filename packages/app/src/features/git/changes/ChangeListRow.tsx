import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { IconButton } from '@/components/IconButton';
import { SectionCaption } from '@/components/SectionCaption';
import { formatInteger } from '@/formatting/formatCount';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { gitStrings } from '@/strings/git';
import { FileChangeRow } from '../FileChangeRow';
import { MoreFilesRow } from '../MoreFilesRow';
import type { FileListPaging } from '../useFileListQuery';
import type { ChangeRow } from './buildChangeRows';
import type { FileStaging } from './useFileStaging';

interface ChangeListRowProps {
    row: ChangeRow;
    rootPath: string;
    staging: FileStaging;
    paging: FileListPaging;
}

export function ChangeListRow({ row, rootPath, staging, paging }: ChangeListRowProps): ReactNode {
    const isOffline = useIsOffline();

    switch (row.type) {
        case 'caption':
            return (
                <View style={styles.captionRow}>
                    <View style={styles.caption}>
                        <SectionCaption text={`${gitStrings.areas[row.area]} · ${formatInteger(row.fileCount)}`} />
                    </View>
                    <Button
                        variant="link"
                        label={gitStrings.moveAll[row.area]}
                        isPending={staging.isMovingAllFiles(row.area)}
                        isDisabled={isOffline}
                        onPress={() => staging.moveAllFiles(row.area)}
                    />
                </View>
            );
        case 'file': {
            const { area, change } = row;
            // A conflict is marked resolved in its diff, where the user sees the result.
            const action =
                change.status === 'conflicted' ? undefined : (
                    <IconButton
                        icon={area === 'staged' ? 'remove' : 'add'}
                        label={`${gitStrings.moveVerbs[area]} ${change.relativePath}`}
                        isPending={staging.isMovingFile(change.relativePath)}
                        isDisabled={isOffline}
                        onPress={() => staging.moveFile(change.relativePath, area)}
                    />
                );
            return (
                <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
                    <FileChangeRow rootPath={rootPath} change={change} source={area} action={action} />
                </CardSegment>
            );
        }
        case 'more':
            return <MoreFilesRow fileCount={row.fileCount} paging={paging} />;
    }
}

const styles = StyleSheet.create((theme) => ({
    captionRow: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1, paddingTop: theme.spacing.sm },
}));
