import { useNavigation } from '@react-navigation/native';
import type { FileEdit } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getBaseName } from '@/formatting/getBaseName';
import { chatStrings } from '@/strings/chat';
import { toAbsolutePath } from '../chatPaths';
import { FileEditLines } from './FileEditLines';

const COLLAPSED_LINE_COUNT = 12;

interface FileEditPreviewProps {
    edit: FileEdit;
    workingDirectory: string;
    isExpanded: boolean;
}

export function FileEditPreview({ edit, workingDirectory, isExpanded }: FileEditPreviewProps): ReactNode {
    const navigation = useNavigation();
    const fileName = getBaseName(edit.path);
    const collapsedCount = isExpanded ? 0 : Math.max(0, edit.hunks.flat().length - COLLAPSED_LINE_COUNT);
    const hiddenLineCount = collapsedCount + edit.omittedLineCount;
    return (
        <View>
            <FileEditLines edit={edit} maxLineCount={isExpanded ? undefined : COLLAPSED_LINE_COUNT} />
            <Pressable
                role="button"
                aria-label={chatStrings.formatOpenDiff(fileName)}
                onPress={() => navigation.navigate('Diff', { path: toAbsolutePath(edit.path, workingDirectory) })}
                style={({ pressed }) => [styles.footer, pressed && styles.pressed]}
            >
                <AppText variant="caption" color="success">{`+${edit.addedCount}`}</AppText>
                <AppText variant="caption" color="error">{`−${edit.removedCount}`}</AppText>
                <AppText
                    variant="metadata"
                    color="tertiaryText"
                    numberOfLines={1}
                    ellipsizeMode="head"
                    style={styles.fileName}
                >
                    {hiddenLineCount > 0 ? `${fileName} · ${chatStrings.formatMoreLines(hiddenLineCount)}` : fileName}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {chatStrings.openDiff}
                </AppText>
                <Icon name="chevron-forward" size={16} color="tertiaryText" />
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    footer: {
        minHeight: theme.touchTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.md,
    },
    pressed: { backgroundColor: theme.colors.pressed },
    fileName: { flex: 1 },
}));
