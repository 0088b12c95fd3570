import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TourTarget } from '@/features/tours/TourTarget';
import type { TourHintId } from '@/strings/tours';
import { AppText } from './AppText';

interface ScreenHeaderProps {
    title: string;
    subtitle?: ReactNode;
    leading: ReactNode;
    trailing?: ReactNode;
    titleHintId?: TourHintId;
    isCentered?: boolean;
}

export function ScreenHeader({
    title,
    subtitle,
    leading,
    trailing,
    titleHintId,
    isCentered,
}: ScreenHeaderProps): ReactNode {
    return (
        <View style={styles.bar}>
            <View style={styles.row}>
                <View style={styles.side}>{leading}</View>
                <TourTarget hintId={titleHintId} style={styles.titles}>
                    <AppText
                        variant="header"
                        role="heading"
                        numberOfLines={1}
                        isCentered={isCentered}
                        maxFontSizeMultiplier={1.5}
                    >
                        {title}
                    </AppText>
                    {subtitle}
                </TourTarget>
                <View style={styles.side}>{trailing}</View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        paddingTop: runtime.insets.top,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.bar,
    },
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        paddingHorizontal: theme.spacing.sm,
    },
    side: { minWidth: theme.touchTargetSize, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    titles: { flex: 1 },
}));
