import { useNavigation } from '@react-navigation/native';
import type { ToolInvocation } from '@sidedesk/protocol';
import { type ReactNode, use, useState } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeBox } from '@/components/CodeBox';
import { Icon, type IconName } from '@/components/Icon';
import { chatStrings } from '@/strings/chat';
import type { Tone } from '@/theme/appTheme';
import { ChatContext } from '../chatContext';
import { toAbsolutePath, toRelativePath } from '../chatPaths';
import { FileEditPreview } from './FileEditPreview';

const ICONS: Record<ToolInvocation['toolKind'], IconName> = {
    execute: 'terminal-outline',
    read: 'document-text-outline',
    edit: 'create-outline',
    search: 'search-outline',
    fetch: 'globe-outline',
    other: 'construct-outline',
};
const TONES: Record<ToolInvocation['status'], Tone> = { running: 'information', completed: 'success', failed: 'error' };

export function ToolCallCard({ invocation }: { invocation: ToolInvocation }): ReactNode {
    const { toolKind, text, filePath, edits = [], output, omittedOutputLength = 0, status } = invocation;
    const navigation = useNavigation();
    const workingDirectory = use(ChatContext)?.workingDirectory ?? '';
    const [isExpanded, setIsExpanded] = useState(false);
    // A pending edit is usually on display in its question.
    const shownEdits = isExpanded || status === 'completed' ? edits : [];
    return (
        <Card>
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={({ pressed }) => [styles.header, pressed && styles.pressed]}
            >
                <Icon name={ICONS[toolKind]} />
                <View style={styles.titles}>
                    <AppText variant="caption" color="tertiaryText">
                        {chatStrings.toolKinds[toolKind]}
                    </AppText>
                    <AppText variant="code" numberOfLines={isExpanded ? undefined : 1}>
                        {filePath && edits.length <= 1 ? toRelativePath(filePath, workingDirectory) : text}
                    </AppText>
                </View>
                <Badge tone={TONES[status]} label={chatStrings.toolStatuses[status]} />
            </Pressable>
            {shownEdits.map((edit, index) => (
                <FileEditPreview key={index} edit={edit} workingDirectory={workingDirectory} isExpanded={isExpanded} />
            ))}
            {isExpanded && (
                <View style={styles.output}>
                    {output !== '' && <CodeBox>{output.trimEnd()}</CodeBox>}
                    {omittedOutputLength > 0 && (
                        <AppText variant="metadata" color="tertiaryText">
                            {chatStrings.formatOutputTruncated(omittedOutputLength)}
                        </AppText>
                    )}
                    {filePath !== undefined && (
                        <Button
                            variant="secondary"
                            icon="document-text-outline"
                            label={chatStrings.openFile}
                            onPress={() =>
                                navigation.navigate('File', { path: toAbsolutePath(filePath, workingDirectory) })
                            }
                        />
                    )}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
    },
    pressed: { backgroundColor: theme.colors.pressed },
    titles: { flex: 1 },
    output: { gap: theme.spacing.sm, padding: theme.spacing.sm, paddingTop: 0 },
}));
