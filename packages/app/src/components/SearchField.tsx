import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commonStrings } from '@/strings/common';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
    /** Also the placeholder. */
    label: string;
    text: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ label, text, onChangeText }: SearchFieldProps): ReactNode {
    return (
        <View style={styles.field}>
            <Icon name="search-outline" size={18} color="tertiaryText" />
            <AppTextInput
                aria-label={label}
                placeholder={label}
                value={text}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            {text !== '' && <IconButton icon="close" label={commonStrings.clear} onPress={() => onChangeText('')} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingLeft: theme.spacing.md,
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    input: { flex: 1, minWidth: 0, minHeight: theme.touchTargetSize },
}));
