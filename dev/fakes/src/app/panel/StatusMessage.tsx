import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { appTheme, type ColorName } from '@/theme/appTheme';

interface StatusMessageProps {
    icon: IconName;
    color?: ColorName;
    title: string;
    detail?: string;
    children?: ReactNode;
}

export function StatusMessage({ icon, color, title, detail, children }: StatusMessageProps): ReactNode {
    return (
        <View style={styles.message}>
            <Icon name={icon} size={28} color={color} />
            <AppText variant="title" isCentered>
                {title}
            </AppText>
            {detail !== undefined && (
                <AppText variant="metadata" color="secondaryText" isCentered>
                    {detail}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: appTheme.spacing.xs },
});
