import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 36 }: { name: IconName; size?: number }): ReactNode {
    return (
        <View style={styles.tile(size)}>
            <Icon name={name} size={size / 2} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: (size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 4,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.cardHeader,
    }),
}));
