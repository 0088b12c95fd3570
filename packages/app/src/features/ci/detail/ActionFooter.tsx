import type { CiUnavailableReason } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button, type ButtonAction } from '@/components/Button';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';

interface ActionFooterProps extends ButtonAction {
    variant: 'primary' | 'secondary';
    unavailableReason: CiUnavailableReason | null;
}

/** The button under a gate or a failed job, with the reason when it is unavailable. */
export function ActionFooter({ unavailableReason, ...buttonProps }: ActionFooterProps): ReactNode {
    const isOffline = useIsOffline();
    return (
        <View style={styles.footer}>
            <Button {...buttonProps} isDisabled={isOffline || unavailableReason !== null} />
            {unavailableReason !== null && (
                <AppText variant="metadata" color="secondaryText">
                    {ciStrings.unavailableReasons[unavailableReason]}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    footer: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
}));
