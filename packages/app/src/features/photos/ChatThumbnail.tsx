import { useNavigation } from '@react-navigation/native';
import type { ChatImage } from '@sidedesk/protocol';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { photoStrings } from '@/strings/chat';
import { useChatImage } from './useChatImage';

const THUMBNAIL_SIZE = { width: 144, height: 108 };

export function ChatThumbnail({ image }: { image: ChatImage }): ReactNode {
    const navigation = useNavigation();
    const { data: uri, isFetching } = useChatImage(image);
    const placeholder = isFetching ? <Spinner /> : <Icon name="image-outline" size={28} color="tertiaryText" />;
    return (
        <Pressable
            role="button"
            aria-label={photoStrings.openImage}
            onPress={() => navigation.navigate('ChatImage', { image })}
            style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
        >
            {/* The library's disk cache is not encrypted. */}
            {uri ? (
                <Image source={uri} cachePolicy="memory" recyclingKey={image.id} style={THUMBNAIL_SIZE} />
            ) : (
                placeholder
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    frame: {
        ...THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radii.card,
        backgroundColor: theme.colors.cardHeader,
    },
    pressed: { opacity: theme.opacity.pressed },
}));
