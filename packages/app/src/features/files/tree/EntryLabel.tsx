import type { DirectoryEntry } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatByteCount } from '../formatByteCount';
import { getEntryIcon } from './getEntryIcon';

export function EntryLabel({ entry, isExpanded }: { entry: DirectoryEntry; isExpanded: boolean }): ReactNode {
    return (
        <>
            <Icon {...getEntryIcon(entry, isExpanded)} size={18} />
            <View style={styles.name}>
                <AppText variant={entry.isDirectory ? 'control' : 'body'} numberOfLines={1} ellipsizeMode="middle">
                    {entry.name}
                </AppText>
            </View>
            {entry.isSymbolicLink && <Icon name="link-outline" size={14} color="tertiaryText" />}
            {entry.byteCount !== undefined && (
                <AppText variant="metadata" color="tertiaryText">
                    {formatByteCount(entry.byteCount)}
                </AppText>
            )}
        </>
    );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
