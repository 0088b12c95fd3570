import type { ToolInvocation } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CodeBox } from '@/components/CodeBox';
import { Icon, type IconName } from '@/components/Icon';
import { chatStrings } from '@/strings/chat';
import type { Tone } from '@/theme/appTheme';

const ICONS: Record<ToolInvocation['toolKind'], IconName> = {
    execute: 'terminal-outline',
    read: 'document-text-outline',
    edit: 'create-outline',
    search: 'search-outline',
    fetch: 'globe-outline',
    other: 'construct-outline',
};
const TONES: Record<ToolInvocation['status'], Tone> = { running: 'information', completed: 'success', failed: 'error' };

export function ToolCallCard({
    invocation: { toolKind, text, output, status },
}: {
    invocation: ToolInvocation;
}): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);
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
                        {text}
                    </AppText>
                </View>
                <Badge tone={TONES[status]} label={chatStrings.toolStatuses[status]} />
            </Pressable>
            {isExpanded && output !== '' && (
                <View style={styles.output}>
                    <CodeBox>{output}</CodeBox>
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
    output: { padding: theme.spacing.sm, paddingTop: 0 },
}));
