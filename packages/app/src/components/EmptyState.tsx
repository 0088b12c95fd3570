import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    description?: string;
    action?: ButtonAction;
}

const CONTENT_STYLE = { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } as const;

/** Takes the place of content that is empty, failed to load or is unavailable, and says what to do next. */
export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactNode {
    return (
        <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
                <IconTile name={icon} size={56} />
                <AppText variant="header" role="heading" isCentered>
                    {title}
                </AppText>
                {description !== undefined && (
                    <AppText color="secondaryText" isCentered>
                        {description}
                    </AppText>
                )}
                {action && <Button {...action} style={styles.action} />}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: { maxWidth: 360, alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.xl },
    action: { marginTop: theme.spacing.sm },
}));
