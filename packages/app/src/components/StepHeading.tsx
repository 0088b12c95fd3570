import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';

export function StepHeading({ title, description }: { title: string; description: string }): ReactNode {
    return (
        <View style={styles.heading}>
            <AppText variant="display" role="heading" isCentered>
                {title}
            </AppText>
            <AppText color="secondaryText" isCentered>
                {description}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
}));
