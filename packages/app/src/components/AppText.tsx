import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, TextVariant } from '@/theme/appTheme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
}

export function AppText({
    variant = 'body',
    color = 'primaryText',
    isCentered,
    style,
    ...props
}: AppTextProps): ReactNode {
    return <Text {...props} style={[styles.text(variant, color), isCentered && styles.centered, style]} />;
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName) => ({ ...theme.textVariants[variant], color: theme.colors[color] }),
    centered: { textAlign: 'center' },
}));
