import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commonStrings } from '@/strings/common';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
    description: string;
    action: ButtonAction;
    isDestructive?: boolean;
}

export function ConfirmSheet({
    description,
    action,
    isDestructive,
    children,
    ...sheetProps
}: ConfirmSheetProps): ReactNode {
    return (
        <Sheet {...sheetProps}>
            <AppText color="secondaryText">{description}</AppText>
            {children}
            <View style={styles.buttons}>
                <Button
                    label={commonStrings.cancel}
                    variant="secondary"
                    onPress={sheetProps.onClose}
                    style={styles.button}
                />
                <Button {...action} variant={isDestructive ? 'destructive' : 'primary'} style={styles.button} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create((theme) => ({
    buttons: { flexDirection: 'row', gap: theme.spacing.md, paddingTop: theme.spacing.sm },
    button: { flex: 1 },
}));
